import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import textSharing from "./textSharing";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const LINK_URL = "https://porchnote.test/share/abc";

it("copies text to the clipboard", async () => {
  await textSharing.copyText(LINK_URL);

  expect(setStringAsync).toHaveBeenCalledWith(LINK_URL);
});

it("sends text as the message of the system share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await textSharing.shareText(LINK_URL);

  expect(Share.share).toHaveBeenCalledWith({ message: LINK_URL });
});
