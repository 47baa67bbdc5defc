import { StringDecoder } from "node:string_decoder";
import { Unzip, UnzipInflate, unzipSync, zipSync } from "fflate";
import { groupBy } from "../../domain/groupBy.js";
import { invalidInput } from "../../domain/refusal.js";
import { MAX_SPREADSHEET_COLUMNS } from "../../domain/spreadsheets/limits.js";

// The XLSX reader parses every formatted cell, and makes every cell up to the farthest filled one.
// So it is given a copy of the workbook that has only the filled cells, moved together.

const MEGABYTE = 1024 * 1024;
const MAX_UNZIPPED_BYTES = 400 * MEGABYTE;
// 20,000 wide rows stay under these.
const MAX_FILLED_BYTES = 25 * MEGABYTE;
const MAX_GRID_CELLS = 2_500_000;
const ZIP_CHUNK_BYTES = 8 * 1024;

const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const TAG_PREFIX = /(?<=<\/?)\w+:/g;
const EMPTY_CELL = /<c [^<>]*\/>/g;
const VALUE = /<[vt]\b[^<>]*>[^<]/;
const ADDRESS = / r=["']([A-Z]+)(\d+)["']/;

function requireAtMost(amount, limit) {
  if (amount > limit) throw invalidInput("Il file è troppo grande: dividilo in più parti.");
}

/** Takes a worksheet's XML a piece at a time, and calls `onCell` with that of each filled cell. */
function cellFinder(onCell) {
  const decoder = new StringDecoder();
  let unfinished = "";
  return (bytes) => {
    const xml = (unfinished + decoder.write(bytes)).replace(TAG_PREFIX, "").replace(EMPTY_CELL, "");
    const pieces = xml.split("</c>").map((piece) => {
      const start = piece.lastIndexOf("<c ");
      return piece.slice(start < 0 ? piece.lastIndexOf("<") : start);
    });
    unfinished = pieces.pop();
    requireAtMost(unfinished.length, MEGABYTE);
    for (const cell of pieces.filter((piece) => VALUE.test(piece))) onCell(`${cell}</c>`);
  };
}

/** By each worksheet's path, the `{ column, row, xml }` of its filled cells. */
function filledCellsOf(bytes) {
  const cellsByPath = new Map();
  const sizes = { unzipped: 0, filled: 0 };
  const unzip = new Unzip((file) => {
    if (!WORKSHEET.test(file.name)) return;
    const cells = [];
    const findCells = cellFinder((found) => {
      // A slice of a string would keep the whole of it in memory.
      const xml = Buffer.from(found).toString();
      const [, column, row] = xml.match(ADDRESS);
      cells.push({ column, row, xml });
      sizes.filled += xml.length;
      requireAtMost(sizes.filled, MAX_FILLED_BYTES);
    });
    cellsByPath.set(file.name, cells);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      sizes.unzipped += chunk.length;
      requireAtMost(sizes.unzipped, MAX_UNZIPPED_BYTES);
      findCells(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += ZIP_CHUNK_BYTES) {
    const end = start + ZIP_CHUNK_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return cellsByPath;
}

function columnNameOf(index) {
  const letter = String.fromCharCode("A".charCodeAt(0) + (index % 26));
  return index < 26 ? letter : columnNameOf(Math.floor(index / 26) - 1) + letter;
}

function gridOf(cells) {
  const columns = [...new Set(cells.map(({ column }) => column))].sort(
    (first, second) => first.length - second.length || (first < second ? -1 : 1),
  );
  const kept = columns.slice(0, MAX_SPREADSHEET_COLUMNS);
  const newColumns = new Map(kept.map((column, index) => [column, columnNameOf(index + 1)]));
  const keptCells = cells.filter(({ column }) => newColumns.has(column));
  return { newColumns, rows: groupBy(keptCells, ({ row }) => row) };
}

function worksheetOf({ newColumns, rows }) {
  const rowsXml = [...rows].map(([row, cells], index) => {
    const moved = cells.map(({ column, xml }) =>
      xml.replace(ADDRESS, ` r="${newColumns.get(column)}${index + 1}"`),
    );
    return `<row r="${index + 1}"><c r="A${index + 1}"><v>${row}</v></c>${moved.join("")}</row>`;
  });
  return Buffer.from(`<worksheet><sheetData>${rowsXml.join("")}</sheetData></worksheet>`);
}

/** The texts, styles and names that the worksheets refer to. */
function otherPartsOf(bytes) {
  let size = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/^xl\/(_rels\/)?[^/]+\.(xml|rels)$/.test(name) || /calcChain/.test(name)) return false;
      size += originalSize;
      requireAtMost(size, MAX_FILLED_BYTES);
      return true;
    },
  });
}

/** A workbook without its empty rows and columns. Each row starts with the number that it had. */
export function compactWorkbook(bytes) {
  const files = otherPartsOf(bytes);
  let cellCount = 0;
  for (const [path, cells] of filledCellsOf(bytes)) {
    const grid = gridOf(cells);
    cellCount += grid.rows.size * grid.newColumns.size;
    requireAtMost(cellCount, MAX_GRID_CELLS);
    files[path] = worksheetOf(grid);
  }
  return Buffer.from(zipSync(files, { level: 0 }));
}
