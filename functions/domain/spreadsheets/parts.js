import { matchdaysInHalfOf } from "../competitions/schedule.js";
import { namesCompetition, scopeOf } from "../competitions/scope.js";
import { groupBy, groupsOf } from "../groupBy.js";
import { nameKey, searchTermOf } from "../search.js";
import { isBlank, shortened } from "./cells.js";
import { bestSpellings, standInTypeOf } from "./clubs.js";
import { tidyPlaceName } from "./nameCells.js";
import { spellsRound } from "./roundCells.js";

// A part is what a spreadsheet holds for one competition: `{ name, scope, rows }`.

const IDLE_TITLE_WORDS = /\b(calendario|campionato( di)?|stagione|ros[ae])\b|\d{4}[/-]\d+|[*_]/gi;
const MAX_TITLE_LENGTH = 50;
const MAX_GIRONE_LENGTH = 12;

function tidyTitle(text) {
  const words = text.replace(IDLE_TITLE_WORDS, " ").replace(/\s+/g, " ").trim();
  return tidyPlaceName(shortened(words, MAX_TITLE_LENGTH));
}

function gironeOf(text) {
  const name = shortened(text.replace(/^(girone|gruppo|gir\.?) /i, ""), MAX_GIRONE_LENGTH);
  return isBlank(name) || /^unico$/i.test(name) ? null : tidyPlaceName(name);
}

/** A cell outweighs a title. */
function identityOf({ title, category, girone: gironeCell }) {
  const isOwn = namesCompetition(scopeOf(category));
  const girone = gironeOf(gironeCell);
  const name = [tidyTitle(isOwn ? category : `${title} ${category}`), girone && `Girone ${girone}`]
    .filter(Boolean)
    .join(" ");
  const scope = scopeOf(name);
  return { name, scope: girone ? { ...scope, girone: nameKey(girone) } : scope };
}

/** The teams that some rows name. */
export function teamNamesIn(rows, { clubFields }) {
  const names = new Set(rows.flatMap((row) => clubFields.map((field) => row[field])));
  return [...names].filter((name) => name !== null && !standInTypeOf(name));
}

function withOneSpellingPerTeam(rows, layout) {
  const names = teamNamesIn(rows, layout);
  const spellings = bestSpellings(names);
  const best = new Map(names.map((name) => [name, spellings.get(nameKey(name))]));
  return rows.map((row) => {
    const teams = layout.clubFields.map((field) => [field, best.get(row[field]) ?? row[field]]);
    return { ...row, ...Object.fromEntries(teams) };
  });
}

/**
 * Splits rows by their section. Worksheets are apart too, unless they name the same girone or are
 * called "Andata", "Ritorno" or after a matchday.
 */
export function partsOf(rows, layout) {
  const sections = groupBy(withOneSpellingPerTeam(rows, layout), ({ worksheet, section }) =>
    JSON.stringify([worksheet, section]),
  );
  const pieces = [...sections.values()].map((sectionRows) => {
    const [{ worksheet = "", section, team }] = sectionRows;
    const { name, scope } = identityOf(section);
    const isWhole = scope.girone !== null && namesCompetition(scope) && team !== null;
    const tab = isWhole || spellsRound(worksheet) ? "" : worksheet;
    const isInName = namesCompetition(scopeOf(tab)) || scope.girone !== null;
    const fullName = isInName ? name : `${name} ${tab}`.trim();
    return { key: `${searchTermOf(name)} / ${tab}`, name: fullName, scope, rows: sectionRows };
  });
  return groupsOf(pieces, ({ key }) => key).map((same) => ({
    name: same[0].name,
    scope: same[0].scope,
    rows: same.flatMap((piece) => piece.rows).map(({ section, ...row }) => row),
  }));
}

/** Whether a calendar is a knock-out, and not a league that may end with its play-offs. */
export function isKnockOut({ rows }) {
  const isOfTie = ({ round, extraTime, shootOut, afterShootOut, home, away }) =>
    round || extraTime || shootOut || afterShootOut || [home, away].some(standInTypeOf);
  const teamCount = teamNamesIn(rows, { clubFields: ["home", "away"] }).length;
  const lastMatchday = Math.max(...rows.map(({ matchday }) => matchday ?? 0));
  return rows.some(isOfTie) && lastMatchday < Math.max(2, matchdaysInHalfOf(teamCount));
}
