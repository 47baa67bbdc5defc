import { strFromU8, unzipSync } from "fflate";
import { DateTime } from "luxon";
import readWorkbook from "read-excel-file/node";
import { invalidInput, Refusal } from "../../domain/refusal.js";
import { findHeader } from "../../domain/spreadsheets/header.js";
import { TOO_MANY_ROWS } from "../../domain/spreadsheets/limits.js";
import { MINUTE } from "../../domain/time.js";

// A workbook is a zip, so a small file can hold a huge spreadsheet. 20,000 wide rows stay under this.
const MAX_UNZIPPED_BYTES = 25 * 1024 * 1024;
// A filled cell right of column CZ or below row 99,999.
const FARAWAY_CELL = /<c r="((?:[D-Z][A-Z]|[A-Z]{3})\d+|[A-Z]+\d{6,})"[^<>/]*>/;

function unzippedSizeOf(bytes) {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

// The reader makes every cell up to the farthest filled one, so one stray value exhausts the memory.
function requireNoFarawayCell(bytes) {
  const worksheets = unzipSync(bytes, { filter: ({ name }) => name.startsWith("xl/worksheets/") });
  for (const worksheet of Object.values(worksheets)) {
    const [, cell] = strFromU8(worksheet).match(FARAWAY_CELL) ?? [];
    if (cell) throw invalidInput(`Il foglio è troppo grande: arriva fino alla cella ${cell}.`);
  }
}

// Excel keeps a time as a fraction of a day in 1899 (1904 on old Macs), a hair off its minute.
function textOfCell(cell) {
  if (!(cell instanceof Date)) return String(cell ?? "");
  const moment = DateTime.fromMillis(Math.round(cell.getTime() / MINUTE) * MINUTE, { zone: "utc" });
  if (moment.year <= 1904) return moment.toFormat("HH:mm");
  return moment.toFormat("dd/MM/yyyy HH:mm").replace(" 00:00", "");
}

async function worksheetsOf(bytes) {
  try {
    if (unzippedSizeOf(bytes) > MAX_UNZIPPED_BYTES) throw invalidInput(TOO_MANY_ROWS);
    requireNoFarawayCell(bytes);
    const worksheets = await readWorkbook(bytes);
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      table: data.map((cells) => cells.map(textOfCell)),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalidInput("Il file XLSX è danneggiato o protetto da password: salvalo di nuovo.");
  }
}

/** The one worksheet of a workbook that has the layout's columns, as texts. */
export async function tableOfWorkbook(bytes, layout) {
  const worksheets = await worksheetsOf(bytes);
  const fitting = worksheets.filter(({ table }) => findHeader(table, layout).missing.length === 0);
  if (fitting.length > 1) {
    const names = fitting.map(({ name }) => `«${name}»`).join(", ");
    throw invalidInput(
      `Il file ha più fogli con queste colonne (${names}): importane uno alla volta.`,
    );
  }
  return (fitting[0] ?? worksheets[0])?.table ?? [];
}
