import { formatRating } from "./ratingLook.js";

test.each([
  [6.5, "6,5"],
  [7, "7"],
  [null, "s.v."],
])("a rating of %s reads %s", (rating, text) => {
  expect(formatRating(rating)).toBe(text);
});
