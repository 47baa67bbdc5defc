import { createHmac } from "node:crypto";

const SECRET = "file-stand-in";

/**
 * What makes an address good for one method on one file until `expiresAt`. An upload also names its
 * `size`, and a copy its `source`.
 */
export function signatureOf({ method, file, expiresAt, size = "", source = "" }) {
  const terms = [method, file, expiresAt, size, source].join("\n");
  return createHmac("sha256", SECRET).update(terms).digest("hex");
}
