import { Agent } from "node:http";
import { join } from "node:path";

// The presets have no XMLHttpRequest, so calls go through Node's own HTTP.
export const axios = jest.requireActual(
  join(require.resolve("axios/package.json"), "../dist/node/axios.cjs"),
);

// A connection that was kept alive would be closed by a real timer.
const httpAgent = new Agent({ keepAlive: false });
Object.assign(axios.defaults, { adapter: "http", proxy: false, httpAgent });
