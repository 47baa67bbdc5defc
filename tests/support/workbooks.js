import { strFromU8, unzipSync, zipSync } from "fflate";
import writeWorkbook from "write-excel-file/universal";

/** An XLSX file as `{ name, bytes }`. `worksheets` has the rows of each, by its name. */
export async function aWorkbook(worksheets) {
  const named = Object.entries(worksheets).map(([sheet, data]) => {
    return { data, sheet, dateFormat: "dd/mm/yyyy" };
  });
  const blob = await writeWorkbook(named).toBlob();
  return { name: "Foglio.XLSX", bytes: Buffer.from(await blob.arrayBuffer()) };
}

/** A workbook with some XML after the last row of its first worksheet. */
export function withRowsAdded({ name, bytes }, rowsXml) {
  const files = unzipSync(bytes);
  const path = "xl/worksheets/sheet1.xml";
  files[path] = Buffer.from(
    strFromU8(files[path]).replace("</sheetData>", `${rowsXml}</sheetData>`),
  );
  return { name, bytes: Buffer.from(zipSync(files, { level: 1 })) };
}
