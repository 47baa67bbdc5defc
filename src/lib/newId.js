import { randomUUID } from "expo-crypto";

/** An id made on the phone, so that sending the same thing twice stores it once. */
export function newId() {
  return randomUUID().replaceAll("-", "").slice(0, 24);
}
