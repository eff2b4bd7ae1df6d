import { screen } from "@testing-library/react-native";

import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import {
  fillField,
  pressButton,
  pressRadio,
  pressSwitch,
} from "../../../dev/jest/interactions";
import {
  renderNewVisit,
  renderVisitRoute,
} from "../../../dev/jest/visitScreens";

const renderEditorWithPhotos = (photoCount) =>
  renderVisitRoute(
    "VisitEditor",
    buildVisit({
      photos: Array.from({ length: photoCount }, () => buildPhoto()),
    }),
  );

describe("picker", () => {
  it.each(["Take a photo", "Choose from library"])(
    "adds a photo by %p",
    async (source) => {
      await renderNewVisit();

      await pressButton("Add photo");
      await pressButton(source);

      expect(await screen.findByText("1 of 30")).toBeOnTheScreen();
    },
  );

  it.each(["Add photo", "Walkthrough"])(
    "opens the library from %p, with a note, if the camera is denied",
    async (buttonName) => {
      const { adapters } = await renderNewVisit();
      adapters.photoPicker.requestCameraPermission.mockResolvedValue(false);

      await pressButton(buttonName);

      expect(adapters.photoPicker.pickFromLibrary).toHaveBeenCalledWith(30);
      expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
    },
  );

  it("says how many picked photos were over the limit", async () => {
    const { adapters } = await renderEditorWithPhotos(29);
    adapters.photoPicker.pickFromLibrary.mockResolvedValue([
      "file:///1.jpg",
      "file:///2.jpg",
      "file:///3.jpg",
    ]);

    await pressButton("Add photo");
    await pressButton("Choose from library");

    expect(await screen.findByText("30 of 30")).toBeOnTheScreen();
    expect(
      screen.getByText("A visit holds 30 photos, so 2 were left out."),
    ).toBeOnTheScreen();
  });

  it("adds the other photos if one cannot be read", async () => {
    const { adapters } = await renderNewVisit();
    adapters.photoPicker.pickFromLibrary.mockResolvedValue([
      "file:///1.jpg",
      "file:///2.jpg",
    ]);
    jest
      .spyOn(adapters.photoFiles, "saveImage")
      .mockRejectedValueOnce(new Error("Decoding failed."));

    await pressButton("Add photo");
    await pressButton("Choose from library");

    expect(await screen.findByText("1 of 30")).toBeOnTheScreen();
    expect(screen.getByText(/photo couldn't be added/)).toBeOnTheScreen();
  });

  it("returns to the note and the photo after a kill behind the camera", async () => {
    const { adapters, relaunch } = await renderNewVisit();
    adapters.photoPicker.pickFromCamera.mockReturnValue(new Promise(() => {}));
    adapters.photoPicker.getPendingUris.mockResolvedValueOnce([
      "file:///pending.jpg",
    ]);
    await fillField("Notes", "Half a thou");
    await pressButton("Add photo");
    await pressButton("Take a photo");

    await relaunch({ tab: null });

    expect(await screen.findByText("1 of 30")).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Half a thou");
  });
});

describe("walkthrough camera", () => {
  it("labels each photo with the room that was selected", async () => {
    await renderNewVisit();
    await pressButton("Walkthrough");

    await pressButton("Take photo");
    await pressRadio("Kitchen");
    await pressButton("Take photo");
    await pressButton("Done");

    expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Photo 2, Kitchen" }),
    ).toBeOnTheScreen();
  });

  it("disables the shutter at 30 photos", async () => {
    await renderEditorWithPhotos(29);
    await pressButton("Walkthrough");

    await pressButton("Take photo");

    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  });

  it("stays in the editor until the last photo is stored", async () => {
    const { adapters } = await renderNewVisit();
    jest
      .spyOn(adapters.photoFiles, "saveImage")
      .mockReturnValue(new Promise(() => {}));
    await pressButton("Walkthrough");
    await pressButton("Take photo");
    await pressButton("Done");

    await pressButton("Close");

    expect(screen.getByRole("button", { name: "Save visit" })).toBeBusy();
  });
});

describe("photo details", () => {
  it("relabels and captions a photo", async () => {
    await renderEditorWithPhotos(1);
    await pressButton("Photo 1");

    await pressRadio("Bathroom");
    await fillField("Caption", "Cracked tile");
    await pressButton("Done");

    expect(
      screen.getByRole("button", { name: "Photo 1, Bathroom, Cracked tile" }),
    ).toBeOnTheScreen();
  });

  it("makes a photo the cover", async () => {
    await renderEditorWithPhotos(2);
    await pressButton("Photo 2");

    await pressSwitch("Use as cover");
    await pressButton("Done");

    expect(screen.getByRole("button", { name: "Photo 2" })).toHaveTextContent(
      "Cover",
    );
  });

  it("removes a photo after confirmation", async () => {
    await renderEditorWithPhotos(2);
    await pressButton("Photo 2");

    await pressButton("Remove");
    await pressButton("Remove photo");

    expect(screen.getByText("1 of 30")).toBeOnTheScreen();
  });
});
