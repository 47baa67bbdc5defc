import { CALENDAR_COLUMNS } from "./calendarColumns.js";
import { listOf, mostly } from "./cells.js";
import { isDate } from "./dateCells.js";
import { isCommonFirstName, startWithFirstName } from "./fullNames.js";
import { positionOf } from "./positionCells.js";

const WHOLE_NAME_HEADINGS = listOf(
  "nomecompleto nominativo giocatore calciatore calciatrice atleta tesserato player fullname",
);
const COMMON_SHARE = 0.3;

const names = mostly((text) => /^\D+$/.test(text) && text.length > 1);

function hasCommonFirstNames({ values }) {
  const common = values.filter((text) => text.split(" ").some(isCommonFirstName));
  return common.length > COMMON_SHARE * values.length;
}

function wholeNames(column) {
  const isWhole = (text) => text.includes(" ") && !text.split(" ").every(isCommonFirstName);
  return mostly(isWhole)(column) && hasCommonFirstNames(column);
}

/** Described as a calendar's are. */
export const ROSTER_COLUMNS = {
  lastName: {
    label: "Cognome",
    headings: listOf("cognome surname lastname"),
    unless: ["surnameAndName", "nameAndSurname"],
    fits: names,
  },
  firstName: {
    label: "Nome",
    headings: listOf("nome nomeatleta nomegiocatore name firstname"),
    unless: ["surnameAndName", "nameAndSurname"],
    fits: hasCommonFirstNames,
  },
  nameAndSurname: {
    label: "Nome e cognome",
    headings: ["nomecognome"],
    vagueHeadings: [...WHOLE_NAME_HEADINGS, "nome", "name"],
    unless: ["lastName", "surnameAndName"],
    fits: (column) => wholeNames(column) && startWithFirstName(column.values),
  },
  surnameAndName: {
    label: "Cognome e nome",
    headings: [...WHOLE_NAME_HEADINGS, "cognomenome"],
    vagueHeadings: listOf("nome name nomecognome"),
    unless: ["lastName", "nameAndSurname"],
    fits: wholeNames,
  },
  team: {
    label: "Squadra",
    headings: listOf("squadra societa club team"),
    fits: (column) => names(column) && column.values.length <= column.lineCount / 2,
  },
  birthYear: {
    label: "Anno di nascita",
    headings: listOf("anno annonascita annonasc classe annata leva year birthyear"),
    fits: mostly((text) => /^(19|20)\d\d$/.test(text)),
  },
  birthDate: {
    label: "Data di nascita",
    headings: listOf("datanascita datanasc nascita natoil natail nato birthdate dateofbirth dob"),
    fits: mostly(isDate),
  },
  position: {
    label: "Ruolo",
    headings: listOf("ruolo posizione pos position role"),
    // "Calcio a 11" has the "a" of an attacker.
    fits: mostly((text) => text.length > 1 && positionOf(text.split(" ")[0]) !== null),
  },
  category: CALENDAR_COLUMNS.category,
  girone: CALENDAR_COLUMNS.girone,
};
