import { DateTime } from "luxon";
import readWorkbook from "read-excel-file/node";
import { invalidInput, Refusal } from "../../domain/refusal.js";
import { MINUTE } from "../../domain/time.js";
import { compactWorkbook } from "./compactWorkbook.js";

// Excel keeps a time as a fraction of a day in 1899 (1904 on old Macs), a hair off its minute.
function textOfCell(cell) {
  if (!(cell instanceof Date)) return String(cell ?? "");
  const moment = DateTime.fromMillis(Math.round(cell.getTime() / MINUTE) * MINUTE, { zone: "utc" });
  if (moment.year <= 1904) return moment.toFormat("HH:mm");
  return moment.toFormat("dd/MM/yyyy HH:mm").replace(" 00:00", "");
}

function tableOf(data) {
  return data
    .map(([row, ...cells]) => ({ row, rawCells: cells.map(textOfCell) }))
    .filter(({ rawCells }) => rawCells.some(Boolean));
}

/** The `{ name, table }` of each worksheet, with its cells as texts. */
export async function worksheetsOfWorkbook(bytes) {
  try {
    const worksheets = await readWorkbook(compactWorkbook(bytes));
    return worksheets.map(({ sheet, data }) => ({ name: sheet, table: tableOf(data) }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalidInput("Il file XLSX è danneggiato o protetto da password: salvalo di nuovo.");
  }
}
