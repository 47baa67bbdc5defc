import { namesCompetition, scopeOf, withoutScopeWords } from "../competitions/scope.js";
import { groupBy } from "../groupBy.js";
import { readChangeRows } from "./changeRows.js";
import { readCorrections } from "./corrections.js";
import { BLOCK } from "./resultColumns.js";
import { readResultRows } from "./resultRows.js";
import { isSanctionText, readSanctionRows } from "./sanctionRows.js";
import { DATE, datesIn, timesIn, withYears } from "./text.js";

const SECTION_TITLES = {
  results: /^risultati\b/i,
  changes:
    /^((altre )?variazion[ei]|modifiche al (programma|calendario)|(gare di |programma )?recuper[oi]|ripetizione gar[ae]|anticipi|posticipi|spostament[oi])\b/i,
  discipline: /^((decisioni del )?giudice sportivo|giustizia sportiva|provvedimenti disciplinari)/i,
  corrections: /^errata.corrige/i,
  other: /^(classific(a|he)|corte sportiva|tribunale|programma gare|prossimo turno)/i,
};

const MAX_HEADING_LENGTH = 90;
const MAX_OTHER_WORDS = 5;
const COLUMN_NAMES = /\bsquadra ?1|\bdata (orig|gara|var)/i;
const FORMER_DATE_FIRST = /\bdata (orig|prev).*\b(data|nuova)\b/i;
const DAY_HEADING = /\bgare del|^(\d+ ?giornata \w+ )?(sabato|domenica|\w+d[iì]'?) \d/i;
const WORDS_OF_A_DAY =
  /\b(campionato|gare|giornata|andata|ritorno|d[ae]l|sabato|domenica|\w+[el]d[iì])/gi;
const RESULT_ROW =
  /(?<![\d/]|under |u\.?)\d\d? ?- ?\d\d?(?= |$)(?! gior| fase)| - .+ (- [A-Z]$|RINV)/i;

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
  const isTitle = (text) => /\b(gare|variazioni|modifiche)\b/i.test(text);
  const opensChanges = (text) =>
    isTitle(text) && !RESULT_ROW.test(text) && sectionOpenedBy(text) === "changes";
  const isOfficial = (text) =>
    /^(comunicato ufficiale|risultati ufficiali)\b/i.test(text) ||
    sectionOpenedBy(text) === "discipline";
  return lines.some(
    ({ text }) => isOfficial(text) || text.search(BLOCK) >= 0 || opensChanges(text),
  );
}

function hasOtherWords(title) {
  return /\p{L}{3}/u.test(withoutScopeWords(title.replace(DATE, "")).replace(WORDS_OF_A_DAY, ""));
}

function namesUnknownCompetition(title) {
  return /^gare del campionato\b/i.test(title) && hasOtherWords(title);
}

/** A title names a competition, or only adds a girone or a level to the one above. Else null. */
function scopeAfter(current, title) {
  const scope = scopeOf(title);
  const otherWords = withoutScopeWords(title).match(/\p{L}{3,}/gu) ?? [];
  if (namesCompetition(scope)) return otherWords.length <= MAX_OTHER_WORDS ? scope : null;
  if (namesUnknownCompetition(title)) return { ...current, isUnknown: true };
  if (otherWords.length > 1 || !(scope.girone || (scope.level && otherWords.length === 0)))
    return null;
  return { ...current, girone: scope.girone, level: scope.level ?? current.level };
}

/** Whether a line has nothing but a competition and its days, as "Eccellenza - 23/01/2027". */
function isDatedTitle(title) {
  return namesCompetition(scopeOf(title)) && !hasOtherWords(title);
}

/** The heading that holds after a line, or null if the line is no heading. */
function headingAfter(heading, text) {
  const listsSanctions = ["discipline", "corrections"].includes(heading.section);
  if (listsSanctions && isSanctionText(text)) return null;

  const [title] = titleOf(text).split(BLOCK);
  const [date] = datesIn(text);
  const day = DAY_HEADING.test(text) && date?.day;
  const section = sectionOpenedBy(text);
  const isDatedInChanges = heading.section === "changes" && date && !day && !section;
  const isChangeRow = timesIn(title).length > 0 || (isDatedInChanges && !isDatedTitle(title));
  if (isChangeRow || RESULT_ROW.test(title) || title.startsWith("(")) return null;
  if (COLUMN_NAMES.test(text))
    return { ...heading, listsFormerFirst: FORMER_DATE_FIRST.test(text) };

  // Each table of changes starts afresh, while blocks of results share their day.
  const isNewSection = section && (section !== heading.section || section === "changes");
  const base = isNewSection
    ? { section, scope: { ...heading.scope, girone: null }, day: null }
    : heading;
  const scope = scopeAfter(base.scope, title);
  if (!isNewSection && !scope && !day) return null;
  const titleDay = isDatedInChanges && !/\bdal\b/i.test(title) && date.day;
  return { ...base, scope: scope ?? base.scope, day: day || titleDay || base.day };
}

/** "COPPA ITALIA" with "PROMOZIONE" on the next line is one title, and no league's. */
function withCupOf(titleAbove, heading, text) {
  const { marks, categories } = scopeOf(titleAbove);
  const goesOn = marks.includes("cup") && categories.length === 0 && !/campionato/i.test(text);
  if (!goesOn || heading.scope.marks.length > 0) return heading;
  return { ...heading, scope: { ...heading.scope, marks } };
}

/** Gives each line that is no heading the `{ section, scope, day }` that it stands under. */
function underHeadings(lines, { today }) {
  const body = [];
  let heading = { section: "results", scope: scopeOf(""), day: null };
  let titleAbove = "";
  for (const line of lines.filter(({ text }) => text !== "")) {
    const next = headingAfter(heading, withYears(line.text, today));
    if (next) heading = withCupOf(titleAbove, next, line.text);
    titleAbove = next ? line.text : "";
    if (!next || line.text.search(BLOCK) >= 0) body.push({ ...line, heading });
  }
  return body;
}

function publicationDayOf(lines) {
  const title = lines.find(({ text }) => /^comunicato ufficiale\b/i.test(text));
  return datesIn(title?.text ?? "")[0]?.day ?? null;
}

/** What is `found` about matches, and the judge's `sanctions`. Any other section is passed over. */
export function readComunicato(lines, circumstances) {
  const sections = groupBy(underHeadings(lines, circumstances), ({ heading }) => heading.section);
  const linesOf = (section) => sections.get(section) ?? [];
  const published = { ...circumstances, publishedOn: publicationDayOf(lines) };
  const corrections = readCorrections(linesOf("corrections"), published);
  return {
    found: [
      ...readResultRows(linesOf("results"), circumstances),
      ...readChangeRows(linesOf("changes"), circumstances),
      ...corrections.found,
    ],
    sanctions: [...readSanctionRows(linesOf("discipline"), published), ...corrections.sanctions],
  };
}
