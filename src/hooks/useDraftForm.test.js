import { act, renderAsync, screen } from "@testing-library/react-native";
import * as z from "zod";

import { createFakeKeyValueStorage } from "../../dev/fakes/adapters/keyValueStorage";
import { fillField, pressButton } from "../../dev/jest/interactions";
import Button from "../components/controls/Button";
import FormTextField from "../components/forms/FormTextField";
import ServicesContext from "../contexts/ServicesContext";
import { loadDraftStorage } from "../services/draftStorage";
import { createUserStorage } from "../services/userStorage";

import { useDraftForm } from "./useDraftForm";

let draftStorage;

const Editor = ({ onSubmit }) => {
  const form = useDraftForm({
    draftKey: "review",
    schema: z.object({ body: z.string() }),
    defaultValues: { body: "" },
    onSubmit,
  });
  return (
    <>
      <FormTextField control={form.control} name="body" label="Body" />
      <Button label="Send" onPress={form.submit} />
    </>
  );
};

const renderEditor = (onSubmit) =>
  renderAsync(
    <ServicesContext value={{ draftStorage }}>
      <Editor onSubmit={onSubmit} />
    </ServicesContext>,
  );

const advanceHalfSecond = () => act(() => jest.advanceTimersByTimeAsync(500));

beforeEach(async () => {
  draftStorage = await loadDraftStorage(
    createUserStorage(createFakeKeyValueStorage(), "alex"),
  );
});

it("saves no draft for an untouched form", async () => {
  await renderEditor();

  await advanceHalfSecond();

  expect(draftStorage.getDraft("review")).toBeUndefined();
});

it("saves a change within 500 ms", async () => {
  await renderEditor();

  await fillField("Body", "Bright");
  await advanceHalfSecond();

  expect(draftStorage.getDraft("review")).toEqual({ body: "Bright" });
});

it("restores a change made just before the editor closed", async () => {
  await renderEditor();
  await fillField("Body", "Bright");
  await screen.unmountAsync();

  await renderEditor();

  expect(screen.getByLabelText("Body")).toHaveDisplayValue("Bright");
});

it.each([
  ["removes the draft after a successful submit", () => {}, undefined],
  [
    "keeps the draft after a failed submit",
    () => Promise.reject(new Error("refused")),
    { body: "Bright" },
  ],
])("%s", async (_name, onSubmit, expectedDraft) => {
  await renderEditor(onSubmit);
  await fillField("Body", "Bright");

  await pressButton("Send");
  await advanceHalfSecond();

  expect(draftStorage.getDraft("review")).toEqual(expectedDraft);
});
