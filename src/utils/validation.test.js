import { createTextSchema } from "./validation";

const schema = createTextSchema({
  minLength: 1,
  maxLength: 2,
  tooShortMessage: "Write something.",
});

it("counts code points after trimming", () => {
  expect(schema.parse(" 🏠🏠 ")).toBe("🏠🏠");
});

it.each([
  ["  ", "Write something."],
  ["abc", "Keep this to 2 characters or fewer."],
])("refuses %p", (text, expectedMessage) => {
  expect(schema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
