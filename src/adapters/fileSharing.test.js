import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import fileSharing from "./fileSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("shares a named file with the CSV type of each platform", async () => {
  await fileSharing.shareCsvFile("homes.csv", "Rank");

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/homes\.csv$/),
    {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    },
  );
});

it("replaces an earlier export of the same name", async () => {
  await fileSharing.shareCsvFile("homes.csv", "Rank,Address");

  await fileSharing.shareCsvFile("homes.csv", "Rank");

  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe("Rank");
});
