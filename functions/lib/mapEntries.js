import { isDeepStrictEqual } from "node:util";
import { FieldPath, FieldValue } from "firebase-admin/firestore";

/**
 * Replaces one entry of a document's map, or removes it when `value` is null, and sets the fields
 * in `alsoSet`. The document is not read, so many transactions can do this to it side by side.
 */
export function writeMapEntry(writer, reference, { map, key, value, alsoSet = {} }) {
  const data = { [map]: { [key]: value ?? FieldValue.delete() }, ...alsoSet };
  writer.set(reference, data, { mergeFields: [new FieldPath(map, key), ...Object.keys(alsoSet)] });
}

/** The `[key, value]` pairs in which two objects differ. A key that is gone has a null value. */
export function changedEntries(before, after) {
  return Object.keys({ ...before, ...after })
    .filter((key) => !isDeepStrictEqual(before[key], after[key]))
    .map((key) => [key, after[key] ?? null]);
}
