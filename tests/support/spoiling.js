const OVERSIZED_TEXT = "x".repeat(5 * 1024 * 1024 + 1);
const MISSING = Symbol("missing");

/** The path and value of everything in an input, the input itself included. */
export function partsOf(value, path = []) {
  const inner = Object.entries(typeof value === "object" ? (value ?? {}) : {});
  return [{ path, value }, ...inner.flatMap(([key, child]) => partsOf(child, [...path, key]))];
}

export function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement === MISSING ? undefined : replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaced(value[key], rest, replacement);
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

/** Values that can never stand where this one does. */
export function wrongValuesFor({ path, value }) {
  if (typeof value === "number") return ["7", -7, 0.3, 1e21, [], {}];
  if (typeof value === "boolean") return ["true", 1, [], {}];
  if (Array.isArray(value)) return ["a", 7, {}, Array(5000).fill(value[0])];
  if (typeof value === "object") return [7, true, [[]]];
  const isId = /(^id|Id|Ids\.\d+)$/.test(path.join("."));
  return [7, true, [], {}, OVERSIZED_TEXT, ...(isId ? ["a/b", "..", "", "__name__", "a b"] : [])];
}

/** Values that some inputs allow. */
export function oddValuesFor({ value }) {
  const oddTexts = ["unknown", "constructor", " ", "\u0000", "\ud800", "<b>'\"</b>", "=1+1", "😀"];
  return [MISSING, null, ...(typeof value === "string" ? oddTexts : [])];
}
