import { z } from "zod";

import { ApiError } from "../errors.ts";
import { FAILURES, type Router } from "./router.ts";

const HEALTHY = { status: "ok" } as const;
const response = { 200: z.object({ status: z.literal("ok") }), ...FAILURES };

export const healthRouter: Router = async (app, { context }) => {
  app.get("/health/live", { schema: { summary: "The process answers", response } }, () => HEALTHY);

  app.get("/health/ready", { schema: { summary: "The database answers", response } }, async () => {
    try {
      await context.db.selectFrom("accounts").select("id").limit(1).execute();
      return HEALTHY;
    } catch (cause) {
      throw new ApiError("unavailable", { cause });
    }
  });
};
