import { expect } from "@playwright/test";

import { createBuyer } from "./support/accounts";
import { callApi } from "./support/api";
import { pressButton } from "./support/controls";
import { test } from "./support/device";
import {
  createInvitationCode,
  createPartner,
  enterInvitationCode,
  openCombinedRanking,
  openPartnership,
} from "./support/partnership";
import { createVisit } from "./support/visits";
import { createVisitAt } from "./support/visitScreens";

test("accepting a code links two buyers", async ({ openDevice }) => {
  const code = await createInvitationCode(
    await createBuyer({ displayName: "Sam Okafor" }),
  );
  const page = await openDevice(await createBuyer());
  await openPartnership(page);

  await enterInvitationCode(page, code);
  await pressButton(page, "Accept and link");

  await expect(
    page.getByRole("heading", { name: "You and Sam Okafor" }),
  ).toBeVisible();
});

test("the combined ranking updates when the partner saves a visit", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  const partner = await createPartner(buyer);
  const { property } = await createVisitAt(buyer, "12 Alder St", {
    scores: { layout: 5 },
  });
  const page = await openDevice(buyer);
  await openCombinedRanking(page);
  await page.getByText("Only you").waitFor();

  await createVisit(partner, property, { scores: { layout: 2 } });

  await expect(
    page.getByRole("button", {
      name: "You 5.0 · Sam 2.0 Differ on layout 3.5",
    }),
  ).toBeVisible();
});

test("a hidden score shows after the buyer chooses to look", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  await createVisitAt(await createPartner(buyer), "12 Alder St", {
    scores: { layout: 2 },
  });
  const page = await openDevice(buyer);
  await openPartnership(page);
  await pressButton(page, "See Ours");

  await page.getByRole("button", { name: "Sam's score covered" }).click();
  await pressButton(page, "Look anyway");

  await expect(
    page.getByRole("group", { name: "Layout, Sam: 2" }),
  ).toBeVisible();
});

test("unlinking removes the partner's visits from an open screen", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  const partner = await createPartner(buyer);
  await createVisitAt(buyer, "12 Alder St");
  await createVisitAt(partner, "34 Birch St");
  const page = await openDevice(buyer);
  await openCombinedRanking(page);
  await page.getByText("34 Birch St").waitFor();

  await callApi(partner, "DELETE /partnership");

  await expect(page.getByText("34 Birch St")).toBeHidden();
});
