import { formatDraftError } from "./formatDraftError";

it.each([
  ["endsAt", "duration_too_long", "Ends: Last-minute offers last 4 hours at most."],
  ["title.en", "required", "Title: Add this in English too."],
  ["title.en", "too_long", "Title: This is too long."],
  ["section.name.sq", "required", "Section name: Add this in Albanian too."],
  ["menuItemId", "not_found", "This no longer exists. Choose another."],
])("formats the error on %s with code %s", (field, code, expected) => {
  expect(formatDraftError({ field, code })).toBe(expected);
});
