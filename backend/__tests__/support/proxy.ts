import { once } from "node:events";
import { connect, createServer } from "node:net";

/** Passes connections on to a database, until `silence` makes the open ones drop all that they get. */
export async function startProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const server = createServer({ allowHalfOpen: true }, (client) => {
    const database = connect(target);
    client.pipe(database).pipe(client);
    for (const socket of [client, database]) sockets.push(socket.on("error", () => undefined));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    silence: () => sockets.forEach((socket) => socket.unpipe().resume()),
    close() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
