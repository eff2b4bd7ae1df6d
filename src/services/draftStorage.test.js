import { createFakeKeyValueStorage } from "../../dev/fakes/adapters/keyValueStorage";

import { loadDraftStorage } from "./draftStorage";
import { createUserStorage } from "./userStorage";

let keyValueStorage;

const loadDrafts = (userId) =>
  loadDraftStorage(createUserStorage(keyValueStorage, userId));

beforeEach(async () => {
  keyValueStorage = createFakeKeyValueStorage();
  await (await loadDrafts("alex")).saveDraft("review", { body: "Bright" });
});

it("restores a draft after a restart", async () => {
  expect((await loadDrafts("alex")).getDraft("review")).toEqual({
    body: "Bright",
  });
});

it("hides a draft from another user", async () => {
  expect((await loadDrafts("sam")).getDraft("review")).toBeUndefined();
});

it("does not restore a removed draft", async () => {
  await (await loadDrafts("alex")).removeDraft("review");

  expect((await loadDrafts("alex")).getDraft("review")).toBeUndefined();
});

it("skips an unreadable draft", async () => {
  await keyValueStorage.setItem("users/alex/drafts/question", "{");

  expect((await loadDrafts("alex")).listDrafts("")).toEqual([
    { body: "Bright" },
  ]);
});
