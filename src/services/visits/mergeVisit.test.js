import { buildProperty } from "../../../dev/fakes/factories/properties";
import {
  buildPhoto,
  buildVisitContent,
} from "../../../dev/fakes/factories/visits";

import { mergeVisit } from "./mergeVisit";
import { createRecord } from "./visitRecord";

const property = buildProperty();
const photo = buildPhoto();

const mergeChanges = ({ base, local, remote }) => {
  const buildSide = (changes) =>
    buildVisitContent({ property, ...base, ...changes });
  const sides = {
    base: buildSide(),
    local: buildSide(local),
    remote: buildSide(remote),
  };
  return mergeVisit(
    createRecord({ id: "visit", content: sides.local }),
    sides,
    () => "second-visit",
  );
};

it("keeps changes to different scores", () => {
  const { content } = mergeChanges({
    local: { scores: { light: 5 } },
    remote: { scores: { value: 2 } },
  });

  expect(content.scores).toMatchObject({ light: 5, value: 2 });
});

it("prefers the local value of a field that both sides changed", () => {
  const { content } = mergeChanges({
    local: { status: "passed" },
    remote: { status: "shortlisted" },
  });

  expect(content.status).toBe("passed");
});

it.each(["local", "remote"])(
  "keeps an address that the %s side corrected",
  (side) => {
    const { content } = mergeChanges({
      [side]: { property: buildProperty({ address: "733 Ashbury St" }) },
    });

    expect(content.property.address).toBe("733 Ashbury St");
  },
);

it.each(["local", "remote"])(
  "takes a note that only the %s side changed, without a notice",
  (side) => {
    const record = mergeChanges({
      base: { note: "Old" },
      [side]: { note: "New" },
    });

    expect(record).toMatchObject({ content: { note: "New" }, notice: null });
  },
);

it("keeps both texts and tells the user when both sides changed the note", () => {
  const record = mergeChanges({
    local: { note: "Damp" },
    remote: { note: "Sunny" },
  });

  expect(record).toMatchObject({
    content: { note: "Sunny\n\nDamp" },
    notice: "notes_merged",
  });
});

it.each([
  [2498, false],
  [2499, true],
])("counts code points when merging 2,500 and %i emoji", (count, isSplit) => {
  const record = mergeChanges({
    local: { note: "🏠".repeat(count) },
    remote: { note: "🌳".repeat(2500) },
  });

  expect(record.splitVisit !== null).toBe(isSplit);
});

it("combines one side's room with the other's caption", () => {
  const { content } = mergeChanges({
    base: { photos: [photo] },
    local: { photos: [{ ...photo, room: "kitchen" }] },
    remote: { photos: [{ ...photo, caption: "Gas range" }] },
  });

  expect(content.photos).toMatchObject([
    { room: "kitchen", caption: "Gas range" },
  ]);
});

it("queues the deletion of a photo that was removed locally", () => {
  const record = mergeChanges({
    base: { photos: [photo] },
    local: { photos: [] },
  });

  expect(record).toMatchObject({
    content: { photos: [] },
    removedPhotoIds: [photo.id],
  });
});

it("keeps a photo that is merely absent from the remote side", () => {
  const { content } = mergeChanges({
    base: { photos: [photo] },
    remote: { photos: [] },
  });

  expect(content.photos).toEqual([photo]);
});
