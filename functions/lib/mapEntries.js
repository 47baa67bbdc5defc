import { isDeepStrictEqual } from "node:util";
import { FieldPath, FieldValue } from "firebase-admin/firestore";

/**
 * Replaces some `entries` of a document's map, removes those that are null, and sets the fields in
 * `alsoSet`. The document is not read, so many transactions can do this to it side by side.
 */
export function writeMapEntries(writer, reference, { map, entries, alsoSet = {} }) {
  const keys = Object.keys(entries);
  const values = Object.fromEntries(keys.map((key) => [key, entries[key] ?? FieldValue.delete()]));
  const mergeFields = [...keys.map((key) => new FieldPath(map, key)), ...Object.keys(alsoSet)];
  writer.set(reference, { [map]: values, ...alsoSet }, { mergeFields });
}

/** The `[key, value]` pairs in which two objects differ. A key that is gone has a null value. */
export function changedEntries(before, after) {
  return Object.keys({ ...before, ...after })
    .filter((key) => !isDeepStrictEqual(before[key], after[key]))
    .map((key) => [key, after[key] ?? null]);
}

// A long list of ids that gains one at its end need not be sent whole.
function updateOf(before, after) {
  const last = Array.isArray(after) && after.at(-1);
  const gainsOneId =
    typeof last === "string" &&
    isDeepStrictEqual(before, after.slice(0, -1)) &&
    !before.includes(last);
  return gainsOneId ? FieldValue.arrayUnion(last) : after;
}

/** The update that turns one version of a document into another. */
export function changedFields(before, after) {
  return Object.fromEntries(
    changedEntries(before, after).map(([key, value]) => [
      key,
      key in after ? updateOf(before[key], value) : FieldValue.delete(),
    ]),
  );
}
