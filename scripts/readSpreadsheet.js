import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "../functions/domain/refusal.js";
import { IGNORED } from "../functions/domain/spreadsheets/questions.js";
import { requireSpreadsheetSize } from "../functions/domain/spreadsheets/limits.js";
import { LAYOUTS, rowLabelOf } from "../functions/domain/spreadsheets/readWorksheets.js";
import { readSpreadsheet } from "../functions/features/imports/readSpreadsheet.js";

function remarksOn({ kind, columns, skippedWorksheets, skippedRows, rows }) {
  const read = columns.filter(({ field }) => field !== IGNORED);
  const labelOf = (field) => LAYOUTS[kind].columns[field].label;
  return [
    ...columns
      .filter((column) => !read.includes(column))
      .map(({ title }) => `Colonna ignorata: ${title}`),
    ...read
      .filter(({ isDoubt }) => isDoubt)
      .map(({ title, field }) => `Colonna da confermare: ${title} = ${labelOf(field)}`),
    ...skippedWorksheets.map((name) => `Foglio ignorato: ${name}`),
    ...skippedRows.map((skipped) => `${rowLabelOf(skipped)} ignorata: ${skipped.text}`),
    ...rows
      .filter(({ afterShootOut }) => afterShootOut)
      .map((row) => `${rowLabelOf(row)}: l'app chiederà il risultato prima dei rigori.`),
    ...(rows.some(({ team }) => team === null)
      ? ["L'app chiederà di quale squadra è la rosa."]
      : []),
  ];
}

/** A league's half is already in its matchday. */
function printedOf({ row, worksheet, half, round, ...fields }) {
  return round ? { round, half, ...fields } : fields;
}

// Prints the rows that an import would understand. All that is not a row goes to standard error.
async function printSpreadsheet(kind, name) {
  const file = path.resolve(process.env.INIT_CWD ?? "", name);
  requireSpreadsheetSize((await stat(file)).size);
  const reading = await readSpreadsheet(kind, { name, bytes: await readFile(file) });

  for (const remark of remarksOn(reading)) console.error(remark);
  for (const error of reading.errors) console.error(`${rowLabelOf(error)}: ${error.message}`);
  if (reading.errors.length > 0) return 1;

  console.log(JSON.stringify(reading.rows.map(printedOf), null, 2));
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
