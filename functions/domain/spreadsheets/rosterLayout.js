import { birthYearSchema, playerSchema } from "../players/player.js";
import { parseInput } from "../schema.js";
import { nameKey } from "../search.js";
import { afterTitle } from "./captions.js";
import { isBlank, listOf, requireFilled, requireName, shortened, wrongCell } from "./cells.js";
import { readClub } from "./clubs.js";
import { readDate } from "./dateCells.js";
import { splitFullName } from "./fullNames.js";
import { tidyPersonName } from "./nameCells.js";
import { isStaffRole, positionOf } from "./positionCells.js";
import { ROSTER_COLUMNS } from "./rosterColumns.js";

const SURNAME_FIELDS = ["lastName", "surnameAndName", "nameAndSurname"];
const SECTION = /^(portieri|difensori|centrocampisti|attaccanti|(under|girone) \w+)$/i;
const MAX_ROLE_LENGTH = 30;

// A year that a spreadsheet took for a quantity reads 2.012 or 2012,00.
const YEAR = /^([12])[.,' ]?(\d{3})(?:[.,]0+)?$/;

function readBirthYear(text) {
  if (isBlank(text)) return null;
  if (/^\d{1,3}$/.test(text))
    throw wrongCell("Anno", text, "scrivilo con quattro cifre, come 2012");
  const year = YEAR.test(text) ? text.replace(YEAR, "$1$2") : readDate(text, "Nascita").day;
  return parseInput(birthYearSchema, parseInt(year, 10));
}

function readPosition(text) {
  if (isBlank(text)) return { position: null };
  const position = positionOf(text);
  const note = `Ruolo «${shortened(text, MAX_ROLE_LENGTH)}» lasciato vuoto`;
  return position ? { position } : { position, note };
}

function readName(text, field, label) {
  if (isBlank(text)) return null;
  requireName(label, text);
  return parseInput(playerSchema.shape[field], tidyPersonName(text));
}

function namesOf({ lastName, firstName, surnameAndName, nameAndSurname }) {
  const wholeName = surnameAndName || nameAndSurname;
  if (!wholeName) return [lastName, firstName];
  return splitFullName(wholeName, { isSurnameFirst: !nameAndSurname });
}

/** The coach's row gives no player. `team` is null where the spreadsheet has no such column. */
function readRows(cells, fields) {
  if (isStaffRole(cells.position)) return [];
  const team = fields.includes("team") ? readClub(cells.team, "la squadra") : null;
  const [lastName, firstName] = namesOf(cells);
  requireFilled(lastName, "il cognome");
  const player = {
    team,
    lastName: readName(lastName, "lastName", "Cognome"),
    firstName: readName(firstName, "firstName", "Nome"),
    birthYear: readBirthYear(cells.birthYear) ?? readBirthYear(cells.birthDate),
    ...readPosition(cells.position),
  };
  return [player];
}

export function personKeyOf({ lastName, firstName }) {
  return `${nameKey(lastName) || lastName} ${nameKey(firstName ?? "")}`;
}

/** Described as `calendarLayout` is. */
export const rosterLayout = {
  kind: "roster",
  columns: ROSTER_COLUMNS,
  idleWords: listOf("di del della e giocatore calciatore atleta"),
  otherHeadings: listOf(`n nr numero maglia matricola tessera note scadenza tesseramento
    datatesseramento genitore padre madre`),
  guesses: listOf("birthYear position nameAndSurname surnameAndName"),
  blindGuesses: listOf("birthDate firstName category team lastName"),
  missingOf: (fields) =>
    SURNAME_FIELDS.some((field) => fields.includes(field)) ? [] : ["lastName"],
  clubFields: ["team"],
  nameFields: ["team", ...SURNAME_FIELDS],
  isCaption: ([first, ...others], firstField) =>
    others.length === 0 && (!SURNAME_FIELDS.includes(firstField) || SECTION.test(first)),
  afterCaption: afterTitle,
  inheritedFields: () => ["category", "girone"],
  readRows,
};
