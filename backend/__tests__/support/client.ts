let clients = 0;

/** One phone. Each has an address of its own, which counts where the server trusts loopback. */
export function phone(url, token?) {
  const address = `10.${(++clients >> 16) & 255}.${(clients >> 8) & 255}.${clients & 255}`;
  async function call(route, body?, headers = {}) {
    const [method, path] = route.split(" ");
    const reply = await fetch(url + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        "X-Forwarded-For": address,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    const text = await reply.text();
    const isJson = text && reply.headers.get("Content-Type")?.includes("json");
    const content = isJson ? JSON.parse(text) : text;
    return {
      status: reply.status,
      headers: reply.headers,
      body: content,
      /** Such as "200" or "409 challengeUsed". */
      outcome: [reply.status, content?.error?.code].filter(Boolean).join(" "),
    };
  }
  /** The body of a call that has to succeed. */
  async function ok(route, body?) {
    const reply = await call(route, body);
    if (reply.status >= 300) throw new Error(`${route} gave ${reply.outcome}`);
    return reply.body;
  }
  return { call, ok, token, address };
}

export async function outcomeOf(caller, route, body?) {
  return (await caller.call(route, body)).outcome;
}

export function tally(outcomes) {
  const counts = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function times(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

export async function allPages(caller, route) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await caller.ok(cursor ? `${route}&cursor=${cursor}` : route);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export async function partnerUp(challenger, challengerName, acceptor, acceptorName) {
  const { id } = await challenger.ok("POST /challenges", { playerName: challengerName });
  return acceptor.ok(`POST /challenges/${id}/accept`, { playerName: acceptorName });
}

export const TERMS = { skillKey: "mining", targetXp: 10_000, durationDays: 2 };

export function levelUp(playerName, value, occurredAt) {
  const id = `${playerName.replace(/\W/g, "")}-${value}`;
  return { id, playerName, type: "levelUp", skillKey: "fishing", value, occurredAt };
}
