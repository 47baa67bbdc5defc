import iconv from "iconv-lite";
import { detect } from "jschardet";
import Papa from "papaparse";
import { invalidInput } from "../../domain/refusal.js";
import { findHeader } from "../../domain/spreadsheets/header.js";

const detectEncodings = ["UTF-8", "windows-1252", "UTF-16LE", "UTF-16BE"];
const DELIMITERS = [",", ";", "\t", "|"];
const PREVIEW_ROWS = 50;
const EMPTY_ROW = [];

export function decodeText(bytes) {
  try {
    return iconv.decode(bytes, detect(bytes, { detectEncodings }).encoding);
  } catch {
    throw invalidInput("Il file non è un testo leggibile: salvalo come CSV UTF-8 o XLSX.");
  }
}

// Excel can save a million empty rows under a spreadsheet, so they all share one array.
function rowsOf(text, delimiter) {
  const rows = [];
  Papa.parse(text, {
    delimiter,
    step({ data: cells, errors }) {
      if (errors.length > 0) {
        throw invalidInput(`Riga ${rows.length + 1}: ci sono virgolette fuori posto o non chiuse.`);
      }
      rows.push(cells.some(Boolean) ? cells : EMPTY_ROW);
    },
  });
  return rows;
}

/** The separator is the one under which the column names appear; a title would mislead a guess. */
export function tableOfText(text, layout) {
  const lines = text.replace(/\r\n?/g, "\n");
  const missingCount = (delimiter) => {
    const { data } = Papa.parse(lines, { delimiter, preview: PREVIEW_ROWS });
    return findHeader(data, layout).missing.length;
  };
  const counts = DELIMITERS.map(missingCount);
  const delimiter = DELIMITERS[counts.indexOf(Math.min(...counts))];
  return rowsOf(lines, delimiter);
}
