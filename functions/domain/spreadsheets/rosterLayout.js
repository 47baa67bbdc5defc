import { birthYearSchema, fullNameOf, playerSchema } from "../players/player.js";
import { parseInput } from "../schema.js";
import { nameKey, wordsOf } from "../search.js";
import { isBlank, requireFilled, requireName, wrongCell } from "./cells.js";
import { readClub } from "./clubs.js";
import { readDate } from "./dateCells.js";
import { tidyPersonName } from "./nameCells.js";

const POSITION_WORDS = {
  GK: ["p", "por", "portiere", "portieri", "gk"],
  DF: ["d", "dif", "difensore", "difensori", "terzino", "df"],
  MF: ["c", "cc", "cen", "centrocampista", "centrocampisti", "mediano", "mezzala", "regista", "mf"],
  FW: ["a", "att", "attaccante", "attaccanti", "punta", "centravanti", "fw"],
};

// A year that a spreadsheet took for a quantity reads 2.012 or 2012,00.
const YEAR = /^([12])[.,' ]?(\d{3})(?:[.,]0+)?$/;

function readBirthYear(text) {
  if (isBlank(text)) return null;
  if (/^\d{1,3}$/.test(text))
    throw wrongCell("Anno", text, "scrivilo con quattro cifre, come 2012");
  const year = YEAR.test(text) ? text.replace(YEAR, "$1$2") : readDate(text, "Nascita").day;
  return parseInput(birthYearSchema, parseInt(year, 10));
}

function positionOf(text) {
  const [firstWord] = wordsOf(text);
  return Object.keys(POSITION_WORDS).find((key) => POSITION_WORDS[key].includes(firstWord));
}

function readPosition(text) {
  if (isBlank(text)) return null;
  const position = positionOf(text);
  if (!position)
    throw wrongCell("Ruolo", text, "usa Portiere, Difensore, Centrocampista o Attaccante");
  return position;
}

function readName(text, field, label) {
  if (isBlank(text)) return null;
  requireName(label, text);
  return parseInput(playerSchema.shape[field], tidyPersonName(text));
}

function readRow(cells) {
  const team = readClub(cells.team, "la squadra");
  requireFilled(cells.lastName, "il cognome");
  return {
    team,
    lastName: readName(cells.lastName, "lastName", "Cognome"),
    firstName: readName(cells.firstName, "firstName", "Nome"),
    birthYear: readBirthYear(cells.birthYear) ?? readBirthYear(cells.birthDate),
    position: readPosition(cells.position),
  };
}

export function personKeyOf({ lastName, firstName }) {
  return `${nameKey(lastName) || lastName} ${nameKey(firstName ?? "")}`;
}

/** Described as `calendarLayout` is. */
export const rosterLayout = {
  requiredColumns: { team: ["squadra", "societa", "club"], lastName: ["cognome"] },
  optionalColumns: {
    firstName: ["nome", "nomeatleta", "nomegiocatore"],
    birthYear: ["anno", "annodinascita", "annonascita", "annonasc", "classe", "annata", "leva"],
    birthDate: ["datadinascita", "datanascita", "nascita", "natoil", "nato"],
    position: ["ruolo", "posizione", "pos"],
  },
  lookalikes: [
    {
      heading: "Anno",
      readFrom: ["birthYear", "birthDate"],
      isLike: (text) => /^(19|20)\d\d$/.test(text),
    },
    {
      heading: "Ruolo",
      readFrom: ["position"],
      isLike: (text) => text.length > 1 && Boolean(positionOf(text)),
    },
  ],
  clubFields: ["team"],
  readRow,
  claimsOf: (row) => [
    {
      key: `${nameKey(row.team)} ${personKeyOf(row)} ${row.birthYear}`,
      clash: `${fullNameOf(row)} compare già con la stessa squadra e lo stesso anno`,
    },
  ],
};
