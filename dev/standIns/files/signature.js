import { createHmac } from "node:crypto";

const SECRET = "file-stand-in";

/** What makes an address good for one method on one file until `expiresAt`, and for one `size`. */
export function signatureOf({ method, file, expiresAt, size = "" }) {
  const terms = [method, file, expiresAt, size].join("\n");
  return createHmac("sha256", SECRET).update(terms).digest("hex");
}
