import { once } from "node:events";
import { createServer } from "node:http";

export const LOOPBACK_HOST = "127.0.0.1";

/** Serves `handleRequest` on a free loopback port. */
export const startHttpServer = async (handleRequest) => {
  const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
};
