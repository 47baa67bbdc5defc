import { randomBytes } from "node:crypto";

export function randomId() {
  return randomBytes(12).toString("hex");
}
