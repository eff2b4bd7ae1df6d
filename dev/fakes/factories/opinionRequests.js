import { randomUUID } from "node:crypto";

import { buildProperty } from "./properties";
import { buildAgentByline } from "./reviews";

const buildSharedFields = () => ({
  id: randomUUID(),
  property: buildProperty(),
  question: "Is the price fair?",
  answer: null,
  status: "open",
  isDirect: false,
});

export const buildReceivedRequest = (overrides) => ({
  ...buildSharedFields(),
  createdOn: new Date().toISOString().split("T")[0],
  ...overrides,
});

export const buildSentRequest = (overrides) => ({
  ...buildSharedFields(),
  agent: null,
  hasUnreadReply: false,
  createdAt: new Date().toISOString(),
  answeredAt: null,
  ...overrides,
});

export const buildAnsweredRequest = (overrides) =>
  buildSentRequest({
    status: "answered",
    agent: buildAgentByline(),
    answer: "Get the foundation inspected.",
    answeredAt: new Date().toISOString(),
    ...overrides,
  });
