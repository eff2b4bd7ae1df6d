import { screen, waitFor } from "@testing-library/react-native";

import { buildVisit } from "../../../dev/fakes/factories/visits";
import {
  fillField,
  pressButton,
  pressRadio,
} from "../../../dev/jest/interactions";
import { selectDate } from "../../../dev/jest/selectDate";
import {
  failStorageWrites,
  renderNewVisit,
  renderVisitRoute,
} from "../../../dev/jest/visitScreens";

const saveAndGetSentVisit = async (fakeApi) => {
  await pressButton("Save visit");
  return waitFor(() => fakeApi.getRequests("POST /visits")[0].body);
};

const writeDraft = async (note) => {
  await fillField("Notes", note);
  await screen.findByText("Draft saved on this phone");
};

describe("scores", () => {
  it("shows the computed score live", async () => {
    await renderNewVisit();

    await pressRadio("Layout 4");
    await pressRadio("Light 5");

    expect(screen.getByText("4.5")).toBeOnTheScreen();
  });

  it("replaces the average with the buyer's own overall", async () => {
    await renderVisitRoute(
      "VisitEditor",
      buildVisit({ scores: { layout: 4 } }),
    );

    await pressButton(/Set my own overall/);
    await pressRadio("Overall 2");

    expect(screen.getByText("2.0")).toBeOnTheScreen();
  });
});

describe("saving", () => {
  it("saves offline and opens the visit", async () => {
    await renderNewVisit({ isOnline: false });

    await fillField("Notes", "Morning sun");
    await pressButton("Save visit");

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
    expect(screen.getByText("Morning sun")).toBeOnTheScreen();
  });

  it("keeps the editor open and explains a failed write", async () => {
    const { adapters } = await renderNewVisit();
    await writeDraft("Morning sun");
    failStorageWrites(adapters);

    await pressButton("Save visit");

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Morning sun");
  });

  it("refuses a note over 5,000 characters", async () => {
    await renderNewVisit();

    await fillField("Notes", "a".repeat(5001));
    await pressButton("Save visit");

    expect(
      screen.getByText("Keep this to 5,000 characters or fewer."),
    ).toBeOnTheScreen();
  });

  it("saves the local calendar date that was selected", async () => {
    const { fakeApi } = await renderNewVisit();

    await selectDate(new Date(2026, 11, 30, 23, 30), () =>
      pressButton(/^Today/),
    );

    expect((await saveAndGetSentVisit(fakeApi)).visitedOn).toBe("2026-12-30");
  });

  it("moves the visit to a corrected address", async () => {
    await renderVisitRoute("VisitEditor", buildVisit(), { isOnline: false });
    await pressButton("More");
    await pressButton("Correct the address");

    await fillField("Address", "733 Ashbury St");
    await pressButton("Use this address");
    await pressButton("Save visit");

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
    expect(
      screen.getByRole("heading", { name: "733 Ashbury St" }),
    ).toBeOnTheScreen();
  });

  it("saves the selected status", async () => {
    const { fakeApi } = await renderNewVisit();

    await pressButton("Status: Visited");
    await pressButton("To see");

    expect((await saveAndGetSentVisit(fakeApi)).status).toBe("to_see");
  });
});

describe("price and size", () => {
  it("shows how a price was read, with the price per square foot", async () => {
    await renderNewVisit();

    await pressButton("Add price and size");
    await fillField("Asking price", "1.29m");
    await fillField("Square feet", "1,600");

    expect(screen.getByText("$1,290,000 · $806 per sq ft")).toBeOnTheScreen();
  });

  it("asks about an ambiguous price instead of saving it", async () => {
    await renderNewVisit();

    await pressButton("Add price and size");
    await fillField("Asking price", "1.29");
    await pressButton("Save visit");

    expect(screen.getByText(/Thousands or millions/)).toBeOnTheScreen();
  });
});

describe("drafts", () => {
  it("restores a draft after a restart", async () => {
    const { relaunch } = await renderNewVisit();
    await writeDraft("Half a thou");

    await relaunch();

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Half a thou");
  });

  it("resumes a draft from My homes", async () => {
    await renderNewVisit();
    await writeDraft("Half a thou");
    await pressButton("Close");

    await pressButton(/tap to finish/);

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Half a thou");
  });

  it("discards a draft from the editor", async () => {
    await renderNewVisit();
    await writeDraft("Half a thou");

    await pressButton("More");
    await pressButton("Discard draft");
    await pressButton("Discard draft");

    expect(screen.getByText("No homes yet")).toBeOnTheScreen();
    expect(screen.queryByText(/tap to finish/)).toBeNull();
  });

  it("discards a draft from My homes", async () => {
    await renderNewVisit();
    await writeDraft("Half a thou");
    await pressButton("Close");

    await pressButton("Discard the draft of 731 Ashbury St");
    await pressButton("Discard draft");

    expect(screen.queryByText(/tap to finish/)).toBeNull();
  });

  it("leaves no draft after saving", async () => {
    await renderNewVisit();
    await writeDraft("Morning sun");

    await pressButton("Save visit");
    await pressButton("Back");

    expect(screen.getByText("1 visit")).toBeOnTheScreen();
    expect(screen.queryByText(/tap to finish/)).toBeNull();
  });

  it("leaves no draft if the camera was opened but nothing changed", async () => {
    await renderNewVisit();
    await pressButton("Walkthrough");
    await pressButton("Done");

    await pressButton("Close");

    expect(screen.getByText("No homes yet")).toBeOnTheScreen();
    expect(screen.queryByText(/tap to finish/)).toBeNull();
  });
});
