import { flushPromises } from "../../../dev/jest/device";
import { launchWithFakeApi } from "../../../dev/jest/fakeServerDevice";

let device;
let photos;

beforeEach(async () => {
  ({ device } = await launchWithFakeApi());
  device.setOnline(false);
  photos = await device.importPhotos(1);
});

const countFiles = async () => {
  await flushPromises();
  return device.adapters.photoFiles.paths.size;
};

it("removes the files of a deleted visit", async () => {
  const visitId = await device.createVisit({ photos });

  await device.actions.deleteVisit(visitId);

  expect(await countFiles()).toBe(0);
});

it("removes files that nothing refers to at launch", async () => {
  await device.restart();

  expect(await countFiles()).toBe(0);
});

it("keeps the files that only a draft refers to", async () => {
  await device.services.draftStorage.saveDraft("visit", { photos });

  await device.restart();

  expect(await countFiles()).toBe(2);
});

it("keeps a photo that has been imported but is not yet in a draft", async () => {
  const visitId = await device.createVisit({
    photos: await device.importPhotos(1),
  });

  await device.actions.deleteVisit(visitId);

  expect(await countFiles()).toBe(2);
});

it("keeps every file at launch while a record is unreadable", async () => {
  await device.services.userStorage.setItem("visits/corrupt", "{");

  await device.restart();

  expect(await countFiles()).toBe(2);
});
