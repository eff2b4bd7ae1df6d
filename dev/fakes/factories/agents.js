import { buildAgentByline } from "./reviews";

export const buildAgent = (overrides) => ({
  ...buildAgentByline(),
  licenceNumber: "DRE 01234567",
  region: "CA",
  followerCount: 0,
  reviewCount: 0,
  ...overrides,
});

/** `readCounts` holds one count a day, starting on March 10, 2025. */
export const buildAgentStats = ({
  readCounts = [0, 0],
  ...overrides
} = {}) => ({
  totalReadCount: 0,
  followerCount: 0,
  dailyReads: readCounts.map((readCount, index) => ({
    day: `2025-03-${10 + index}`,
    readCount,
  })),
  ...overrides,
});
