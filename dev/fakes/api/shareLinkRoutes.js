import { buildShareLink } from "../factories/shareLinks";

import { buildPage } from "./responses";

export const createShareLinkRoutes = (data) => {
  data.shareLinks ??= [];
  return {
    "GET /shares": ({ query: { targetType, targetId } }) =>
      buildPage(
        data.shareLinks
          .filter((link) => !targetType || link.targetType === targetType)
          .filter((link) => !targetId || link.targetId === targetId),
      ),
    "POST /shares": ({ body }) => {
      const link = buildShareLink(body);
      data.shareLinks = [link, ...data.shareLinks];
      return link;
    },
    "DELETE /shares/:token": ({ params }) => {
      data.shareLinks = data.shareLinks.filter(
        ({ token }) => token !== params.token,
      );
    },
  };
};
