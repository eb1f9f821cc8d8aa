import { noteFits } from "../limits";

test("a note may have 200 characters and no more", () => {
  expect(noteFits("a".repeat(200))).toBe(true);
  expect(noteFits("a".repeat(201))).toBe(false);
});

test("an emoji counts as one character", () => {
  expect(noteFits("💧".repeat(200))).toBe(true);
});
