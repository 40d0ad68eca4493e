import { setTimeout as sleep } from "node:timers/promises";

import { errorReply } from "@rivalry/backend/errors";
import type { Server } from "@rivalry/backend/server";
import { ERROR_STATUS, RELAY_PATH, type ErrorCode } from "@rivalry/core/api";

export type ApiFault = {
  /** Such as "POST /challenges/:id/accept". Without it, every route of the API. */
  route?: string;
  /** How many requests meet the fault. Without it, all until `mend`. */
  times?: number;
  delayMs?: number;
  /** Answers with this error: "signedOut" is a 401, "challengeUsed" 409, "challengeExpired" 410. */
  refuse?: ErrorCode;
  /** Cuts the connection: before the server has acted, or after. */
  lose?: "request" | "reply";
};

/** Stands in front of the real routes. The browser build and its relay are left alone. */
export class FaultSwitch {
  /** Each call that reached the API, as "GET /me/shared". */
  readonly calls: string[] = [];
  /** Called when a fault makes a request wait. */
  onDelay?: () => void;
  private faults: ApiFault[] = [];

  constructor(app: Server["app"]) {
    const repliesToLose = new WeakSet<object>();
    app.addHook("onRequest", async (request, reply) => {
      const path = request.routeOptions.url ?? "*";
      if (path.endsWith("*") || path.startsWith(RELAY_PATH)) return;

      const fault = this.meet(`${request.method} ${path}`);
      if (fault?.delayMs) {
        this.onDelay?.();
        await sleep(fault.delayMs, null, { ref: false });
      }
      if (fault?.lose === "reply") repliesToLose.add(request);
      if (fault?.lose === "request") reply.hijack().raw.destroy();
      if (fault?.refuse)
        return reply.code(ERROR_STATUS[fault.refuse]).send(errorReply(fault.refuse));
    });
    app.addHook("onSend", async (request, reply) => {
      if (repliesToLose.has(request)) reply.raw.destroy();
    });
  }

  /** The newest fault that fits a request is the one that it meets. */
  set(fault: ApiFault): void {
    this.faults.unshift({ ...fault });
  }

  mend(): void {
    this.faults = [];
  }

  private meet(call: string): ApiFault | undefined {
    this.calls.push(call);
    const fault = this.faults.find(({ route = call, times }) => route === call && times !== 0);
    if (fault?.times) fault.times--;
    return fault;
  }
}
