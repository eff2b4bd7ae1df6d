import { createBuyer, signInDemoUser } from "../../e2e/support/accounts";
import { openTab, pressButton, pressRow } from "../../e2e/support/controls";
import { test } from "../../e2e/support/device";
import {
  createInvitationCode,
  createPartner,
  enterInvitationCode,
  openCombinedRanking,
} from "../../e2e/support/partnership";
import { createVisit } from "../../e2e/support/visits";
import { createVisitAt, getVisitRows } from "../../e2e/support/visitScreens";

import { captureScreen } from "./capture";
import {
  captureAfterText,
  captureLoadingAndError,
  captureWhenVisible,
} from "./captureStates";

const LONG_ADDRESS = "12845 Martin Luther King Junior Memorial Blvd";

const openComparison = async (page) => {
  await openTab(page, "My homes");
  await getVisitRows(page).nth(2).waitFor();
  await pressButton(page, "Compare");
};

test("visit comparison", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await openComparison(page);
  await captureAfterText(page, "differ on", "compare-default");

  await page.getByText("The best in each row").scrollIntoViewIfNeeded();
  await captureScreen(page, "compare-rooms");

  await pressButton(page, "Choose homes");
  await captureAfterText(page, "Pick 2 to 3", "compare-picker");

  await page.getByRole("checkbox", { checked: true }).first().click();
  await page.getByRole("checkbox", { checked: true }).first().click();
  await pressButton(page, "Done");
  await captureAfterText(page, "It takes two", "compare-empty");
});

test("combined ranking", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await captureLoadingAndError(page, {
    name: "combined-ranking",
    apiPath: "/partnership",
    openScreen: () => openCombinedRanking(page),
  });
  await captureAfterText(page, "Differ on", "combined-ranking-default");

  await page.getByRole("button", { name: "Differ on" }).click();
  await captureAfterText(page, "Sam's notes", "combined-ranking-visit");

  await pressRow(page, "Photo 1");
  await captureWhenVisible(
    page.getByRole("button", { name: "Close" }),
    "combined-ranking-photo",
  );
  await pressButton(page, "Close");

  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Sam's score covered" }).click();
  await captureAfterText(
    page,
    "Look anyway",
    "combined-ranking-visit-hidden-score",
  );

  await pressButton(page, "Back");
  await pressButton(page, "Partner");
  await captureAfterText(page, "You and Sam Okafor", "partner-linked");

  await pressButton(page, "Unlink");
  await captureAfterText(page, "Yes, unlink", "partner-unlink");
});

test("linking", async ({ openDevice }) => {
  const code = await createInvitationCode(
    await createBuyer({ displayName: "Sam Okafor" }),
  );
  const buyer = await createBuyer({ displayName: "Jamie Park" });
  await createVisitAt(buyer, "12 Alder St");
  const page = await openDevice(buyer);
  await openCombinedRanking(page);
  await captureAfterText(
    page,
    "Buying with someone?",
    "combined-ranking-no-partner",
  );

  await pressButton(page, "Add a partner");
  await captureAfterText(page, "Choose a home together", "partner-default");

  await pressButton(page, "Invite");
  await captureAfterText(page, "Your invitation code", "partner-invitation");

  await enterInvitationCode(page, "AAAA-AAAA");
  await captureAfterText(page, "wrong, used or expired", "partner-wrong-code");

  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await enterInvitationCode(page, code);
  await captureAfterText(page, "Accept and link", "partner-accept");
});

test("longest content", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const partner = await createPartner(
    buyer,
    "Maximiliana-Wilhelmina Featherstonehaugh",
  );
  const { property } = await createVisitAt(buyer, LONG_ADDRESS, {
    scores: { layout: 5, condition: 5, light: 5, location: 5, value: 5 },
    listingAttributes: {
      price: 12_950_000,
      squareFeet: 11_200,
      monthlyHoaDues: 4800,
    },
  });
  await createVisit(partner, property, {
    scores: { layout: 1, condition: 1, light: 1, location: 1, value: 1 },
  });
  await createVisitAt(buyer, "12 Alder St", {
    listingAttributes: { price: 1_150_000 },
  });
  await createVisitAt(buyer, "34 Birch St");
  const page = await openDevice(buyer);
  await openComparison(page);
  await captureAfterText(page, "differ on", "compare-longest");

  await pressButton(page, "Back");
  await pressButton(page, "Ours");
  await captureAfterText(page, "Differ on", "combined-ranking-longest");

  await page.getByRole("button", { name: "Differ on" }).click();
  await captureAfterText(page, "'s notes", "combined-ranking-visit-longest");
});
