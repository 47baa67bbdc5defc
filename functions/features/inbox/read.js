import { requireFileSize, requireTextSize } from "../../domain/notices/limits.js";
import { kindOf, readNotice } from "../../domain/notices/readNotice.js";
import { invalidInput } from "../../domain/refusal.js";
import { parseInput, z } from "../../domain/schema.js";
import { dayOf } from "../../domain/time.js";
import { requireEditor } from "../../lib/guards.js";
import { isWorkbook, sourceSchema } from "../imports/source.js";
import { withAnsweredAsKnown } from "./answers.js";
import { readCompetitions } from "./competitions.js";
import { textOfFile } from "./fileText.js";
import { itemsOf } from "./items.js";
import { sanctionItemsOf } from "./sanctionItems.js";

const MAX_SHOWN_LENGTH = 200;

const inputSchema = z.object({ source: sourceSchema });

function isSpreadsheetFile({ name, bytes }) {
  if (/\.(zip|docx?)$/i.test(name)) {
    throw invalidInput(`«${name}» non si può leggere: aprilo, copia il testo e incollalo qui.`);
  }
  return /\.(csv|tsv|xls|ods)$/i.test(name) || isWorkbook({ name, bytes });
}

/**
 * What a comunicato or some messages would change, as `items`, and the lines `passedOver`. It
 * stores nothing, and the text goes nowhere but back to its editor. A "sheet" is left to the import.
 */
export async function read(context, request) {
  const editorId = await requireEditor(context, request);
  const { source } = parseInput(inputSchema, request.data);
  requireFileSize(source.bytes?.length);
  requireTextSize(source.text?.length);

  if (source.bytes && isSpreadsheetFile(source)) return { kind: "sheet" };

  const text = source.text ?? (await textOfFile(source));
  if (text.trim() === "") throw invalidInput("Il testo è vuoto.");
  const kind = kindOf(text);
  // The import reads no PDF, so a file's text becomes its source.
  if (kind === "sheet") return source.bytes ? { kind, source: { text } } : { kind };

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
    items: await withAnsweredAsKnown(context, items.flat()),
    passedOver: passedOver.map(({ row, text: line }) => ({
      row,
      text: line.slice(0, MAX_SHOWN_LENGTH).toWellFormed(),
    })),
  };
}
