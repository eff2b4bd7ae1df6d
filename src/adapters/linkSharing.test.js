import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import linkSharing from "./linkSharing";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const LINK_URL = "https://porchnote.test/share/abc";

it("copies the URL to the clipboard", async () => {
  await linkSharing.copyLink(LINK_URL);

  expect(setStringAsync).toHaveBeenCalledWith(LINK_URL);
});

it("sends the URL as the message of the system share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await linkSharing.sendLink(LINK_URL);

  expect(Share.share).toHaveBeenCalledWith({ message: LINK_URL });
});
