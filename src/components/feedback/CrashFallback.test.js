import { fireEventAsync, screen } from "@testing-library/react-native";

import { pressButton } from "../../../dev/jest/interactions";
import { renderNewVisit } from "../../../dev/jest/visitScreens";

const ThrowingCalendar = () => {
  throw new Error("Rendering the calendar failed.");
};

// Unlike userEvent, fireEventAsync advances no timers, so the draft's delayed write is pending.
const typeNoteAndCrash = async (note) => {
  const app = await renderNewVisit({
    beforeLaunch: (adapters) => {
      adapters.datePicker = { isDialog: true, Calendar: ThrowingCalendar };
    },
  });
  await fireEventAsync.changeText(await screen.findByLabelText("Notes"), note);
  await fireEventAsync.press(screen.getByRole("button", { name: /^Today/ }));
  return app;
};

// React logs every error that a boundary catches.
beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation();
});

it("replaces a screen that throws with an explanation", async () => {
  await typeNoteAndCrash("Bright kitchen");

  expect(
    screen.getByRole("heading", { name: "Something went wrong" }),
  ).toBeOnTheScreen();
});

it("leads back to the app with the text typed just before the crash", async () => {
  await typeNoteAndCrash("Bright kitchen");

  await pressButton("Back to Porchnote");

  expect(await screen.findByLabelText("Notes")).toHaveDisplayValue(
    "Bright kitchen",
  );
});

it("keeps that text if the user restarts the app instead", async () => {
  const { relaunch } = await typeNoteAndCrash("Bright kitchen");
  jest.clearAllTimers();

  await relaunch();

  expect(await screen.findByLabelText("Notes")).toHaveDisplayValue(
    "Bright kitchen",
  );
});
