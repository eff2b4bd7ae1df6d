import { AxiosError } from "axios";
import { match } from "path-to-regexp";

import { createAgentRoutes } from "./agentRoutes";
import { createAuthRoutes } from "./authRoutes";
import { createListingRoutes } from "./listingRoutes";
import { createOpinionRequestRoutes } from "./opinionRequestRoutes";
import { createPartnershipRoutes } from "./partnershipRoutes";
import { createPropertyRoutes } from "./propertyRoutes";
import { Refusal } from "./responses";
import { createReviewRoutes } from "./reviewRoutes";
import { createSellerReportRoutes } from "./sellerReportRoutes";
import { createShareLinkRoutes } from "./shareLinkRoutes";
import { createVisitRoutes } from "./visitRoutes";

/** Each takes the fake's `data` and returns handlers keyed like "GET /reviews/:id". */
const ROUTE_FACTORIES = [
  createAgentRoutes,
  createAuthRoutes,
  createListingRoutes,
  createOpinionRequestRoutes,
  createPartnershipRoutes,
  createPropertyRoutes,
  createReviewRoutes,
  createSellerReportRoutes,
  createShareLinkRoutes,
  createVisitRoutes,
];

const findRoute = (handlers, method, path) => {
  // A literal route, such as /visits/manifest, wins over /visits/:id.
  const literalRoute = `${method} ${path}`;
  if (handlers[literalRoute]) return { route: literalRoute, params: {} };
  for (const route of Object.keys(handlers)) {
    const [routeMethod, pattern] = route.split(" ");
    const result = routeMethod === method && match(pattern)(path);
    if (result) return { route, params: result.params };
  }
  console.error(`The fake api has no route for ${literalRoute}.`);
  throw new Refusal(404, "not_found");
};

/**
 * An in-memory server behind axios, so its responses pass through the real api module and the
 * generated schemas. It stores and returns `data`, and enforces none of the server's rules.
 */
export const createFakeApi = (data = {}) => {
  const handlers = Object.assign(
    {},
    ...ROUTE_FACTORIES.map((createRoutes) => createRoutes(data)),
  );
  const requests = [];

  const httpAdapter = async (config) => {
    try {
      const { route, params } = findRoute(
        handlers,
        config.method.toUpperCase(),
        config.url,
      );
      const body =
        typeof config.data === "string" ? JSON.parse(config.data) : config.data;
      const request = {
        route,
        params,
        query: config.params ?? {},
        body,
        headers: config.headers,
        signal: config.signal,
        timeoutMs: config.timeout,
      };
      requests.push(request);
      const result = await handlers[route](request);
      return {
        status: result === undefined ? 204 : 200,
        data:
          config.responseType === "arraybuffer"
            ? result
            : JSON.stringify(result),
        config,
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new AxiosError(
        error.message,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        error.response,
      );
    }
  };

  return {
    data,
    httpAdapter,
    /** Replaces the handlers of the routes in `overrides`. */
    setHandlers: (overrides) => Object.assign(handlers, overrides),
    /** Keeps requests to `route` pending. Each call of the returned function answers one. */
    holdRequests: (route) => {
      const handleRequest = handlers[route];
      const resolvers = [];
      handlers[route] = async (request) => {
        await new Promise((resolve) => resolvers.push(resolve));
        return handleRequest(request);
      };
      return () => resolvers.shift()();
    },
    getRequests: (route) =>
      requests.filter((request) => request.route === route),
  };
};
