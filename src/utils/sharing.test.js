import {
  describeLinkContents,
  describePendingSync,
  suggestShortlistIds,
} from "./sharing";

describe("describeLinkContents", () => {
  it.each([
    [{ targetType: "review" }, null],
    [{ targetType: "visit" }, "Shows address and date only"],
    [
      {
        targetType: "shortlist",
        showsListingAttributes: true,
        showsNotes: true,
      },
      "Shows price, notes",
    ],
  ])("describes %j as %p", (link, expected) => {
    expect(describeLinkContents(link)).toBe(expected);
  });
});

describe("describePendingSync", () => {
  const visit = { syncState: "syncing", photos: [] };

  it("waits for a connection when offline", () => {
    expect(describePendingSync(visit, false)).toBe("Waiting for a connection.");
  });

  it("waits for changes when no photo is pending", () => {
    expect(describePendingSync(visit, true)).toBe(
      "Waiting for your latest changes to upload.",
    );
  });

  it("counts only the photos that are not uploaded", () => {
    const photos = [{ uploadState: "uploaded" }, { uploadState: "pending" }];

    expect(describePendingSync({ ...visit, photos }, true)).toBe(
      "Waiting for 1 photo to upload.",
    );
  });

  it("gives the cause of a failed sync", () => {
    const failedVisit = { syncState: "failed", syncErrorCode: "timeout" };

    expect(describePendingSync(failedVisit, true)).toMatch(
      /^That took too long/,
    );
  });
});

describe("suggestShortlistIds", () => {
  const buildVisits = (statuses) =>
    statuses.map((status, index) => ({ id: index, status }));

  it("prefers shortlisted visits and offers", () => {
    const visits = buildVisits(["visited", "offer_made", "shortlisted"]);

    expect(suggestShortlistIds(visits)).toEqual([1, 2]);
  });

  it("falls back to the top three", () => {
    const visits = buildVisits(Array(4).fill("visited"));

    expect(suggestShortlistIds(visits)).toEqual([0, 1, 2]);
  });

  it("suggests at most 20 visits", () => {
    const visits = buildVisits(Array(21).fill("shortlisted"));

    expect(suggestShortlistIds(visits)).toHaveLength(20);
  });
});
