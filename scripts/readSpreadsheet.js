import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "../functions/domain/refusal.js";
import { requireSpreadsheetSize } from "../functions/domain/spreadsheets/limits.js";
import { readSpreadsheet, LAYOUTS } from "../functions/features/imports/readSpreadsheet.js";

// Prints the rows that an import would understand. All that is not a row goes to standard error.
async function printSpreadsheet(kind, name) {
  const file = path.resolve(process.env.INIT_CWD ?? "", name);
  requireSpreadsheetSize((await stat(file)).size);
  const { rows, errors, skippedRows, skippedColumns } = await readSpreadsheet(kind, {
    name,
    bytes: await readFile(file),
  });

  for (const heading of skippedColumns) console.error(`Colonna ignorata: ${heading}`);
  for (const { row, text } of skippedRows) console.error(`Riga ${row} ignorata: ${text}`);
  for (const { row, message } of errors) console.error(`Riga ${row}: ${message}`);
  if (errors.length > 0) return 1;

  console.log(
    JSON.stringify(
      rows.map(({ row, ...fields }) => fields),
      null,
      2,
    ),
  );
  return 0;
}

const [kind, name] = process.argv.slice(2);
if (!Object.hasOwn(LAYOUTS, kind) || !name) {
  console.error("Usage: npm run -s read-sheet -- calendar|roster FILE");
  process.exit(2);
}

try {
  process.exitCode = await printSpreadsheet(kind, name);
} catch (error) {
  if (!(error instanceof Refusal) && !error.syscall) throw error;
  console.error(error.syscall ? `Non riesco ad aprire il file ${name}.` : error.message);
  process.exitCode = 1;
}
