import { requireFileSize, requireTextSize } from "../../domain/notices/limits.js";
import { kindOf, readNotice } from "../../domain/notices/readNotice.js";
import { invalidInput } from "../../domain/refusal.js";
import { parseInput, requiredText, z } from "../../domain/schema.js";
import { dayOf } from "../../domain/time.js";
import { requireEditor } from "../../lib/guards.js";
import { readCompetitions } from "./competitions.js";
import { textOfFile } from "./fileText.js";
import { itemsOf } from "./items.js";
import { sanctionItemsOf } from "./sanctionItems.js";

const MAX_SHOWN_LENGTH = 200;

const fileSchema = z
  .object({ name: requiredText("Nome del file", 255), base64: z.string() })
  .transform(({ name, base64 }) => ({ name, bytes: Buffer.from(base64, "base64") }));

const inputSchema = z.object({
  source: z.union(
    [z.object({ text: z.string() }), fileSchema],
    "Scegli un file o incolla un testo.",
  ),
});

function isSpreadsheetFile({ name, bytes }) {
  if (/\.(zip|docx?)$/i.test(name)) {
    throw invalidInput(`«${name}» non si può leggere: aprilo, copia il testo e incollalo qui.`);
  }
  return /\.(csv|tsv|xls[xm]?|ods)$/i.test(name) || bytes.toString("hex", 0, 4) === "504b0304";
}

/**
 * What a comunicato or some messages would change, as `items`, and the lines `passedOver`. It
 * stores nothing, and the text goes nowhere but back to its editor.
 */
export async function read(context, request) {
  const editorId = await requireEditor(context, request);
  const { source } = parseInput(inputSchema, request.data);
  requireFileSize(source.bytes?.length);
  requireTextSize(source.text?.length);

  const isWorkbook = source.bytes && isSpreadsheetFile(source);
  const text = isWorkbook ? null : (source.text ?? (await textOfFile(source)));
  if (text?.trim() === "") throw invalidInput("Il testo è vuoto.");
  const kind = isWorkbook ? "sheet" : kindOf(text);
  // The import reads a spreadsheet's own file again, and of any other file the text.
  if (kind === "sheet") return { kind, text: source.bytes ? text : null };

  const competitions = await readCompetitions(context);
  const { readings, sanctions, passedOver } = readNotice(text, {
    competitions,
    today: dayOf(context.now()),
  });
  const items = await Promise.all([
    itemsOf(context, readings, editorId),
    sanctionItemsOf(context, sanctions, editorId),
  ]);
  return {
    kind,
    items: items.flat(),
    passedOver: passedOver.map(({ row, text: line }) => ({
      row,
      text: line.slice(0, MAX_SHOWN_LENGTH).toWellFormed(),
    })),
  };
}
