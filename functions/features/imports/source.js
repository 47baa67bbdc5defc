import { requiredText, z } from "../../domain/schema.js";

const ZIP_SIGNATURE = "504b0304";

const fileSchema = z
  .object({ name: requiredText("Nome del file", 255), base64: z.string() })
  .transform(({ name, base64 }) => ({ name, bytes: Buffer.from(base64, "base64") }));

/** What an editor brings: a pasted `{ text }`, or a file's `{ name, bytes }`. */
export const sourceSchema = z.union(
  [z.object({ text: z.string() }), fileSchema],
  "Scegli un file o incolla un testo.",
);

// A file that came through a chat or a cloud drive may have lost its extension.
export function isWorkbook({ name, bytes }) {
  return bytes.toString("hex", 0, 4) === ZIP_SIGNATURE || /\.xls[xm]$/i.test(name);
}
