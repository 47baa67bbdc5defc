import { namesCompetition, scopeOf, withoutScopeWords } from "../competitions/scope.js";
import { groupBy } from "../groupBy.js";
import { readChangeRows } from "./changeRows.js";
import { BLOCK, readResultRows } from "./resultRows.js";
import { datesIn, timesIn } from "./text.js";

const SECTION_TITLES = {
  results: /^risultati\b/i,
  changes:
    /^((altre )?variazion[ei]|modifiche al (programma|calendario)|(gare di |programma )?recuper[oi]|ripetizione gar[ae]|anticipi|posticipi|spostament[oi])\b/i,
  discipline: /^((decisioni del )?giudice sportivo|giustizia sportiva|provvedimenti disciplinari)/i,
  other:
    /^(classific(a|he)|errata corrige|corte sportiva|tribunale|programma gare|prossimo turno)/i,
};

// A section that has no reader is passed over.
const SECTION_READERS = { results: readResultRows, changes: readChangeRows };

const NO_SCOPE = scopeOf("");
const MAX_HEADING_LENGTH = 90;
const MAX_OTHER_WORDS = 5;
const DAY_HEADING = /\bgare del|^(\d+ ?giornata \w+ )?(sabato|domenica|\w+d[iì]'?) \d/i;
const ROW = /\d ?- ?\d\d?(?![\d/]| ?gior)|\S - .+ (- [A-Z]|RINV\.?)$/i;

function titleOf(text) {
  const title = text.replace(/^[\d.\s)*-]+/, "");
  const isSentence =
    /^[a-z]/.test(title) || (title.match(/\b[a-z]+/g) ?? []).length > MAX_OTHER_WORDS;
  return isSentence || title.length > MAX_HEADING_LENGTH ? "" : title;
}

function sectionOpenedBy(text) {
  if (text.search(BLOCK) >= 0) return "results";
  const title = titleOf(text);
  return Object.keys(SECTION_TITLES).find((section) => SECTION_TITLES[section].test(title));
}

export function isComunicato(lines) {
  const isTitle = (text) => text === text.toUpperCase() || /\bgar[ae]\b/i.test(text);
  const opensChanges = (text) =>
    isTitle(text) && !ROW.test(text) && sectionOpenedBy(text) === "changes";
  const official = /^(comunicato ufficiale|risultati ufficiali|giudice sportivo)\b/i;
  return lines.some(
    ({ text }) => official.test(text) || text.search(BLOCK) >= 0 || opensChanges(text),
  );
}

/** The heading that holds after a line, or null if the line is no heading. */
function headingAfter(heading, text) {
  const section = sectionOpenedBy(text) ?? heading.section;
  const title = text.search(BLOCK) >= 0 ? text.slice(0, text.search(BLOCK)) : text;
  const isRow = ROW.test(title) || timesIn(title).length > 0 || /^\(\d/.test(title);
  if (/\bsquadra ?1|\bdata (orig|gara|var)/i.test(text) && !isRow) {
    return { ...heading, listsFormerFirst: /\bdata (orig|prev).*\b(data|nuova)\b/i.test(text) };
  }
  if (isRow || titleOf(text) === "") return null;

  const scope = scopeOf(title);
  const otherWords = withoutScopeWords(title).match(/\p{L}{3,}/gu) ?? [];
  const day = DAY_HEADING.test(title) ? datesIn(title)[0]?.day : null;
  const isNewSection = section !== heading.section;
  const next = { ...heading, section, day: day ?? (isNewSection ? null : heading.day) };
  if (namesCompetition(scope) && (otherWords.length <= MAX_OTHER_WORDS || isNewSection)) {
    const keepsDay = day || !heading.hasRows || section === "results";
    return { ...next, scope, day: keepsDay ? next.day : null, hasRows: false, isScopeUsed: false };
  }
  // A competition's name goes on into a new section only if it stands right above its title.
  if (isNewSection && heading.isScopeUsed && text.search(BLOCK) < 0) next.scope = NO_SCOPE;
  if (scope.girone && otherWords.length <= 1) next.scope = { ...next.scope, girone: scope.girone };
  const hasChanged = isNewSection || day || next.scope !== heading.scope;
  return hasChanged ? { ...next, hasRows: false } : null;
}

/** Gives each line that is no heading the `heading` that it stands under. */
function underHeadings(lines) {
  const body = [];
  let heading = { section: "results", scope: NO_SCOPE, day: null };
  for (const line of lines.filter(({ text }) => text !== "")) {
    const next = headingAfter(heading, line.text);
    heading = next ?? heading;
    if (next && line.text.search(BLOCK) < 0) continue;
    if (ROW.test(line.text) || timesIn(line.text).length > 0 || heading.section === "discipline") {
      Object.assign(heading, { hasRows: true, isScopeUsed: true });
    }
    body.push({ ...line, heading });
  }
  return body;
}

export function readComunicato(lines, circumstances) {
  const sections = groupBy(underHeadings(lines), ({ heading }) => heading.section);
  return Object.entries(SECTION_READERS).flatMap(([section, read]) =>
    read(sections.get(section) ?? [], circumstances),
  );
}
