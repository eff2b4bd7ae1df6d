import { array, assert, constantFrom, property } from "fast-check";

import { mergeNotes } from "./mergeNotes";

it.each([
  [
    "both added a line",
    "Sunny",
    "Sunny\nDamp",
    "Sunny\nLoud",
    "Sunny\nLoud\n\nDamp",
  ],
  [
    "both changed one line",
    "A\nB\nC",
    "A\nB1\nC",
    "A\nB2\nC",
    "A\nB2\nC\n\nB1",
  ],
  ["local extends remote", "", "Sunny all day", "Sunny", "Sunny all day"],
  ["remote extends local", "", "Sunny", "Sunny all day", "Sunny all day"],
  ["local only deleted a line", "A\nB\nC", "A\nC", "A\nB\nC\nD", "A\nB\nC\nD"],
  ["the base is unknown", "", "A\nB", "A\nC", "A\nC\n\nB"],
])("merges when %s", (_description, base, local, remote, expected) => {
  expect(mergeNotes({ base, local, remote })).toBe(expected);
});

it("keeps every line that either side added", () => {
  const lines = array(constantFrom("a", "b", "c", "d", "e", ""));

  assert(
    property(lines, lines, lines, (base, local, remote) => {
      const note = mergeNotes({
        base: base.join("\n"),
        local: local.join("\n"),
        remote: remote.join("\n"),
      });

      const addedLines = [...local, ...remote].filter(
        (line) => !base.includes(line),
      );
      expect(addedLines.filter((line) => !note.includes(line))).toEqual([]);
    }),
  );
});
