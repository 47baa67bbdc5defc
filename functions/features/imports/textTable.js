import iconv from "iconv-lite";
import { detect } from "jschardet";
import Papa from "papaparse";
import { invalidInput } from "../../domain/refusal.js";
import { findHeader } from "../../domain/sheets/header.js";

const detectEncodings = ["UTF-8", "windows-1252", "UTF-16LE", "UTF-16BE"];
const DELIMITERS = [",", ";", "\t", "|"];
const PREVIEW_ROWS = 50;

export function decodeText(bytes) {
  try {
    return iconv.decode(bytes, detect(bytes, { detectEncodings }).encoding);
  } catch {
    throw invalidInput("Il file non è un testo leggibile: salvalo come CSV UTF-8 o XLSX.");
  }
}

/** The separator is the one under which the column names appear; a title would mislead a guess. */
export function tableOfText(text, sheet) {
  const lines = text.replace(/\r\n?/g, "\n");
  const missingCount = (delimiter) => {
    const { data } = Papa.parse(lines, { delimiter, preview: PREVIEW_ROWS });
    return findHeader(data, sheet).missing.length;
  };
  const counts = DELIMITERS.map(missingCount);
  const delimiter = DELIMITERS[counts.indexOf(Math.min(...counts))];

  const { data, errors } = Papa.parse(lines, { delimiter });
  if (errors.length > 0)
    throw invalidInput(`Riga ${errors[0].row + 1}: ci sono virgolette fuori posto o non chiuse.`);
  return data;
}
