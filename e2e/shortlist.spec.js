import { expect } from "@playwright/test";

import { createBuyer } from "./support/accounts";
import { pressButton } from "./support/controls";
import { test } from "./support/device";
import {
  copyLinkFromSheet,
  createShareLink,
  openShortlistShareSheet,
  revokeLinkFromSheet,
} from "./support/sharing";
import { createVisitAt } from "./support/visitScreens";

test("one link shows the chosen visits in rank order", async ({
  openDevice,
  page: recipientPage,
}) => {
  const buyer = await createBuyer();
  await createVisitAt(buyer, "30 Cedar St");
  await createVisitAt(buyer, "40 Birch St");
  await createVisitAt(buyer, "50 Aspen St", { rank: 1 });
  const device = await openDevice(buyer);
  await openShortlistShareSheet(device);

  await device.getByRole("button", { name: "Choose homes" }).click();
  await device.getByRole("checkbox", { name: "40 Birch St" }).click();
  await pressButton(device, "Done");
  await recipientPage.goto(await copyLinkFromSheet(device));

  await expect(recipientPage.getByRole("heading", { level: 2 })).toHaveText([
    "50 Aspen St",
    "30 Cedar St",
  ]);
});

test("revoking a shortlist ends the pages of its visits", async ({
  openDevice,
  page: recipientPage,
}) => {
  const buyer = await createBuyer();
  const firstVisit = await createVisitAt(buyer, "50 Aspen St");
  const secondVisit = await createVisitAt(buyer, "40 Birch St");
  const link = await createShareLink(buyer, "shortlist", {
    visitIds: [firstVisit.id, secondVisit.id],
  });
  await recipientPage.goto(link.url);
  await recipientPage
    .getByRole("link", { name: "See details" })
    .first()
    .click();
  await expect(recipientPage).toHaveTitle("50 Aspen St · Porchnote");
  const device = await openDevice(buyer);
  await openShortlistShareSheet(device);

  await revokeLinkFromSheet(device);
  await recipientPage.reload();

  await expect(recipientPage).toHaveTitle("Link unavailable · Porchnote");
});
