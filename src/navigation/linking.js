import { Linking } from "react-native";

import { selectUserId } from "../redux/sessionSlice";

const LINKING_CONFIG = {
  // Tabs stays beneath a linked screen, so Back has a destination.
  initialRouteName: "Tabs",
  screens: {
    Property: "properties/:propertyId",
    ReviewDetail: "reviews/:reviewId",
    AgentProfile: "agents/:agentId",
  },
};

// Any app can open a link, and its id becomes part of an API path, so only a UUID is accepted.
const DEEP_LINK_PATTERN = /^porchnote:\/\/[a-z]+\/[0-9a-f-]{36}$/;

/**
 * Returns React Navigation's `linking` options. A link that arrives while signed out is held until
 * the navigator remounts for a user, and each link opens only once.
 */
export const createLinkingOptions = (store) => {
  const isSignedIn = () => selectUserId(store.getState()) !== undefined;
  let pendingUrl = Linking.getInitialURL();

  return {
    prefixes: ["porchnote://"],
    config: LINKING_CONFIG,
    filter: (url) => DEEP_LINK_PATTERN.test(url),

    getInitialURL: () => {
      if (!isSignedIn()) return null;
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },

    subscribe: (openUrl) => {
      const subscription = Linking.addEventListener("url", ({ url }) => {
        if (isSignedIn()) openUrl(url);
        else pendingUrl = url;
      });
      return () => subscription.remove();
    },
  };
};
