import { neverRespond } from "../../../dev/fakes/api/responses";
import {
  buildBuyer,
  buildCredentials,
  buildGuest,
} from "../../../dev/fakes/factories/accounts";
import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import { storeVisits } from "../../../dev/fakes/storeVisits";
import { launchWithFakeApi } from "../../../dev/jest/fakeServerDevice";

jest.useFakeTimers();

it("shows stored visits at launch while the server is silent", async () => {
  const { device } = await launchWithFakeApi({
    visits: [buildVisit({ note: "Stored." })],
  });
  device.interceptRequest = neverRespond;

  await device.restart();

  expect(device.listVisits()).toMatchObject([{ note: "Stored." }]);
});

it("keeps the thumbnails of another device's photos for offline use", async () => {
  const photo = buildPhoto();
  const { device } = await launchWithFakeApi({
    visits: [buildVisit({ photos: [photo] })],
  });
  device.setOnline(false);

  await device.restart();

  expect(
    device.services.visits.photoStore.getUri(photo.id, "thumbnail"),
  ).toMatch(/^file:/);
});

it("keeps the identity of other visits while one uploads a photo", async () => {
  const { device } = await launchWithFakeApi({
    visits: [buildVisit(), buildVisit()],
  });
  const [uploadingVisit, otherVisit] = device.listVisits();

  await device.addPhotos(uploadingVisit.id, 1);
  await device.sync();

  expect(device.getVisit(otherVisit.id)).toBe(otherVisit);
});

it("merges an editor's save with what changed after the editor opened", async () => {
  const { device } = await launchWithFakeApi({ visits: [buildVisit()] });
  const [openVisit] = device.listVisits();
  await device.editVisit(openVisit.id, { status: "passed" });

  await device.actions.updateVisit(openVisit, { note: "Typed slowly." });

  expect(device.listVisits()).toMatchObject([
    { status: "passed", note: "Typed slowly." },
  ]);
});

it("saves an edit as a new visit if the visit was deleted after the editor opened", async () => {
  const { device } = await launchWithFakeApi({ visits: [buildVisit()] });
  const [openVisit] = device.listVisits();
  await device.actions.deleteVisit(openVisit.id);

  const savedId = await device.actions.updateVisit(openVisit, {
    note: "Typed slowly.",
  });

  expect(savedId).not.toBe(openVisit.id);
  expect(device.listVisits()).toMatchObject([
    { id: savedId, note: "Typed slowly." },
  ]);
});

it("does not reorder a visit when its score is edited", async () => {
  const visits = [buildVisit({ overallOverride: 3 }), buildVisit()];
  const { device } = await launchWithFakeApi({ visits });

  await device.editVisit(visits[1].id, { overallOverride: 5 });

  expect(device.getVisit(visits[1].id).rank).toBe(2);
});

it("refuses visit 1,001", async () => {
  const { device, user } = await launchWithFakeApi();
  device.setOnline(false);
  await storeVisits(
    device.adapters,
    user.id,
    Array.from({ length: 1000 }, () => buildVisit()),
  );
  await device.restart();

  await expect(device.createVisit()).rejects.toMatchObject({
    code: "visit_limit",
  });
});

it("sends no request for a guest", async () => {
  const { fakeApi } = await launchWithFakeApi({ user: buildGuest() });

  expect(fakeApi.getRequests("GET /visits/manifest")).toEqual([]);
});

it("syncs once a guest has upgraded", async () => {
  const { device, user } = await launchWithFakeApi({ user: buildGuest() });
  await device.session.updateUser(buildBuyer({ id: user.id }));

  await device.createVisit();
  await device.sync();

  expect(device.listVisits()).toMatchObject([{ syncState: "synced" }]);
});

it("gives the phone's next user no visit and no photo file", async () => {
  const photo = buildPhoto();
  const { device } = await launchWithFakeApi({
    visits: [buildVisit({ photos: [photo] })],
  });
  device.setOnline(false);

  await device.session.start(buildCredentials(buildBuyer()));

  expect(device.listVisits()).toEqual([]);
  expect(
    device.services.visits.photoStore.getUri(photo.id, "thumbnail"),
  ).toBeUndefined();
});

it("erases the user's records, drafts and photo files", async () => {
  const { device } = await launchWithFakeApi();
  await device.services.draftStorage.saveDraft("review", {
    body: "Half typed",
  });
  await device.createVisit({ photos: await device.importPhotos(1) });

  await device.services.visits.erase();

  expect(await device.services.userStorage.listKeys()).toEqual([]);
  expect(device.adapters.photoFiles.paths.size).toBe(0);
});
