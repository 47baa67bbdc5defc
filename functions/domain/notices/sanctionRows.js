import { withoutScopeWords } from "../competitions/scope.js";
import { haveSameTerms, isBan, termsOf } from "../discipline/sanction.js";
import { groupsOf } from "../groupBy.js";
import { nameKey } from "../search.js";
import { addDays } from "../time.js";
import { teamsCalled } from "./sanctionTeams.js";
import { opensTerms, termsIn } from "./sanctionTerms.js";

// The judge's decisions are nested lists: who ("CALCIATORI ESPULSI"), then the terms ("SQUALIFICA PER
// DUE GARE"), then people as "SURNAME NAME (CLUB)". A reason may follow each, and is never kept.

const DOUBTS = {
  unclearTerms: "Non è chiaro quanto dura la squalifica: inseriscila a mano.",
  contradiction: "Il testo dice cose diverse sulla stessa persona.",
  onlyMentioned: "Forse il testo cita questa persona senza sanzionarla.",
};

const ROLE_WORDS = {
  player: /^(calciat(or|ric)[ei]|giocat(or|ric)[ei]|(non )?espuls[ie])\b/i,
  coach: /^(allenat(or|ric)[ei]|tecnic[oi])\b/i,
  official:
    /^(dirigent|massaggiator|medic|assistent|collaborator|preparator|operator)[eio]\b|^societ[aà]/i,
};
const AT_THE_EXPENSE_OF = /^(provvedimenti )?a carico (d\w+ )?/i;

const WORD = "\\p{Lu}[\\p{L}'.-]*";
const PERSON = `(${WORD}(?: (?:e )?${WORD}){0,6}) ?\\(((?:[^()]|\\([^()]*\\))+)\\)`;
const PEOPLE = new RegExp(`[ ,;*•-]*(?:e )?${PERSON}`, "guy");
const NO_CLUB = /\b(infr(azione)?|ammonizione|fase|turno|andata|ritorno)\b/i;
const NO_PERSON = /^(gar[ae]|campionato) /i;
const REASON = /^(Per |PER |[a-z])|[a-z]\.$/;
const MID_SENTENCE = /[\p{L},]$/u;
const AWAITS_NAME =
  /\b((calcia|gioca|allena)t(ore|rice)|avversari[oa]|compagn[oa]|dirigente|sig\.?|con|contro|verso|d[ai]|ad?)$/i;
const BULLET = /^([*•-]|\d+(\.\d+)+|\d+[.)]|[a-z]\))\.? /i;
const OPEN_BRACKET = /\([^)]{0,40}$/;
const CUT_TITLE = / (in|per|al|il)$/i;
// "SQUALIFICA PER TRE GARE - ROSSI MARIO (AURORA)" has both on one line.
const AFTER_TERMS =
  /(?: - |: |(?<=\bINFR\.?\)|EFFETTIV[AE](?:\/E)?|\/20\d\d) (?!PER\b))(?![FS]INO AL\b)(?=\p{Lu})/u;

const isInCapitals = (text) => text.slice(0, 6) === text.slice(0, 6).toUpperCase();
const isInLowerCase = (text) => /^\p{Ll}/u.test(text);

/** The `{ name, club }` with which a text begins, one after the other. */
function peopleIn(text) {
  const hasOwnWords = (part) => /\p{L}/u.test(withoutScopeWords(part));
  return [...text.matchAll(PEOPLE)]
    .filter(([, names, club]) => !NO_PERSON.test(names) && !NO_CLUB.test(club))
    .filter(([, names, club]) => hasOwnWords(names) && hasOwnWords(club))
    .flatMap(([, names, club]) => names.split(" e ").map((name) => ({ name, club: club.trim() })));
}

/** Whether a line is a person or a reason. Either may hold words such as "Coppa", and yet is no heading. */
export function isSanctionText(text) {
  return peopleIn(text).length > 0 || REASON.test(text);
}

/** A PDF's columns break a club's name, or a long title, over two lines. */
function goesOn(text, next) {
  if (OPEN_BRACKET.test(text)) return /^[^(]*\)/.test(next);
  if (next.startsWith("(")) return !/[).]$/.test(text);
  return opensTerms(text) && (CUT_TITLE.test(text) || /^per recidiv/i.test(next));
}

function withWrappedJoined(lines) {
  const joined = [];
  for (const line of lines) {
    const last = joined.at(-1);
    if (last && goesOn(last.text, line.text)) {
      last.text += ` ${line.text}`;
      last.rows.push(line.row);
    } else {
      joined.push({ ...line, rows: [line.row] });
    }
  }
  return joined;
}

/** Null if the line does not say whom the next decisions are about. */
function audienceIn(text) {
  const title = text.replace(AT_THE_EXPENSE_OF, "");
  const role = Object.keys(ROLE_WORDS).find((one) => ROLE_WORDS[one].test(title));
  if (!role || isSanctionText(text)) return null;
  return { role, isSentOff: /(?<!non )espuls/i.test(title) };
}

function isTitle(text, { title, prose }) {
  if (!opensTerms(text)) return false;
  if (isInLowerCase(text)) return !MID_SENTENCE.test(prose) && !text.endsWith(".");
  // Under a title in capitals, "Squalifica aggravata perché…" is a reason.
  return !(title && isInCapitals(title.text) && /^Squalifica (?!(per|[fs]ino) [^.]*$)/.test(text));
}

/** A reason may name a victim, and a line may break just before that name. */
function isWithinSentence(before, after) {
  const goesOnAfter = after !== "" && !/^per /i.test(after);
  return AWAITS_NAME.test(before) || (MID_SENTENCE.test(before) && goesOnAfter);
}

/** Each person, with the `audience`, the `title` and the `heading` that they stand under. */
function listedPeople(lines) {
  const people = [];
  const worded = withWrappedJoined(lines).filter(({ text }) => /\p{L}/u.test(text));
  let above = {};
  for (const [at, { rows, heading, ...line }] of worded.entries()) {
    let text = line.text.replace(BULLET, "");
    if (heading !== above.heading) above = { heading, prose: "" };
    const endsReason = MID_SENTENCE.test(above.prose) && /[^)]\.$/.test(text);
    const audience = !endsReason && audienceIn(text);
    if (audience) {
      above = { heading, audience, prose: "" };
      // "CALCIATORI DIFFIDATI" also says the terms.
      text = text.replace(/^\S+ /, "");
      if (!opensTerms(text)) continue;
    }

    if (isTitle(text, above)) {
      const [title] = text.split(AFTER_TERMS);
      above = { heading, audience: above.audience, title: { text: title, rows }, prose: "" };
      text = text.slice(title.length).replace(/^:/, "");
    }
    const prose = text.replace(PEOPLE, "").trim();
    const next = worded[at + 1]?.text ?? "";
    const isMentioned =
      above.isOtherList ||
      isWithinSentence(above.prose, prose || (isInLowerCase(next) ? next : ""));
    people.push(...peopleIn(text).map((person) => ({ ...above, ...person, rows, isMentioned })));
    // "Si revoca la squalifica di:" begins a list that the title above is not about.
    above = { ...above, prose, isOtherList: above.isOtherList || / .*:$/.test(prose) };
  }
  return people;
}

function readingsOf(person, { index, today, publishedOn }) {
  const { name, club, rows, title, audience, heading, isMentioned } = person;
  const terms = title && termsIn(title.text);
  if (!terms) return [];
  const { candidates, doubt } = teamsCalled(club, heading, {
    index,
    latestDay: publishedOn ?? today,
  });
  if (candidates.length === 0) return [];

  const lines = [
    ...title.rows.map((row) => ({ row, text: title.text })),
    ...rows.map((row) => ({ row, text: `${name} (${club})` })),
  ];
  // Only a sending-off bans before the decision is published.
  const awaitsNotice =
    terms.kind === "yellows" || (audience?.role === "player" && !audience.isSentOff);
  const startsOn = publishedOn && awaitsNotice ? addDays(publishedOn, 1) : null;
  const sanction = { name, role: audience?.role ?? "player", ...termsOf({ ...terms, startsOn }) };
  const isUnclear = terms.kind === "unknown" || candidates.some(({ day }) => terms.until <= day);
  if (isUnclear) return [{ lines, sanction, candidates: [], doubt: DOUBTS.unclearTerms }];
  return [{ lines, sanction, candidates, doubt: isMentioned ? DOUBTS.onlyMentioned : doubt }];
}

function caseOf({ sanction, candidates, lines }) {
  const teams = candidates.map(({ competition, team, day }) => [competition.name, team.id, day]);
  const about = teams.length > 0 ? teams : lines;
  return JSON.stringify([nameKey(sanction.name), sanction.role, isBan(sanction), about]);
}

/** One match can bring a ban for a red card and another for the yellows, and they add up. */
function merged(readings) {
  const distinct = readings.filter(
    ({ sanction }, at) =>
      readings.findIndex((other) => haveSameTerms(other.sanction, sanction)) === at,
  );
  const lines = readings.flatMap((reading) => reading.lines);
  if (distinct.length === 1) return [{ ...distinct[0], lines }];

  const { matches, yellows } = Object.fromEntries(
    distinct.map(({ sanction }) => [sanction.kind, sanction]),
  );
  if (distinct.length > 2 || !matches || !yellows) {
    return distinct.map((reading) => ({ ...reading, doubt: DOUBTS.contradiction }));
  }
  const sum = {
    ...yellows,
    matches: matches.matches + yellows.matches,
    startsOn: matches.startsOn,
  };
  const doubt = distinct[0].doubt ?? distinct[1].doubt;
  return [{ ...distinct[0], lines, sanction: sum, doubt }];
}

/**
 * A reading for each person who is banned or warned: its `lines`, its `sanction`, the `candidates`
 * of `teamsCalled`, and a `doubt` or null. A club that no fixture has is passed over.
 */
export function readSanctionRows(lines, circumstances) {
  const readings = listedPeople(lines).flatMap((person) => readingsOf(person, circumstances));
  return groupsOf(readings, caseOf).flatMap(merged);
}
