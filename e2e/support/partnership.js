import { createBuyer } from "./accounts";
import { callApi } from "./api";
import { openTab, pressButton } from "./controls";

export const createInvitationCode = async (inviter) =>
  (await callApi(inviter, "POST /partnership/invitation")).code;

export const createPartner = async (buyer, displayName = "Sam Okafor") => {
  const partner = await createBuyer({ displayName });
  await callApi(partner, "POST /partnership/invitation/accept", {
    code: await createInvitationCode(buyer),
  });
  return partner;
};

export const openCombinedRanking = async (page) => {
  await openTab(page, "My homes");
  await pressButton(page, "Ours");
};

export const openPartnership = async (page) => {
  await openTab(page, "Account");
  await pressButton(page, "Partner");
};

export const enterInvitationCode = async (page, code) => {
  await pressButton(page, "Enter a code");
  await page.getByRole("textbox", { name: "Invitation code" }).fill(code);
  await pressButton(page, "Continue");
};
