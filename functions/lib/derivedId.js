import { createHash } from "node:crypto";

/** An id that the same parts always give, so that two calls side by side make one document. */
export function derivedId(...parts) {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 24);
}
