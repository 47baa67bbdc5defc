import { Timestamp } from "firebase-admin/firestore";
import { idSchema, z } from "../domain/schema.js";

/** Milliseconds since 1970. */
export const instant = z.number();

/** When a TTL policy in firestore.indexes.json removes the document. */
export const expiry = z.instanceof(Timestamp);

/** A field whose empty value is null. */
export function orNull(schema) {
  return schema.nullable().default(null);
}

export const flag = z.boolean().default(false);
export const ids = z.array(idSchema);
export const texts = z.array(z.string());

export const versionFields = { version: z.int().positive().default(1), formId: orNull(idSchema) };
