import { randomBytes } from "node:crypto";

/** `targetId` is not part of the API's response. The fake routes filter by it. */
export const buildShareLink = (overrides) => {
  const token = randomBytes(16).toString("hex");
  return {
    token,
    url: `https://porchnote.test/share/${token}`,
    targetType: "review",
    targetId: undefined,
    title: "731 Ashbury St",
    showsPhotosAndScores: false,
    showsListingAttributes: false,
    showsNotes: false,
    createdAt: "2026-01-04T12:00:00Z",
    expiresAt: null,
    ...overrides,
  };
};
