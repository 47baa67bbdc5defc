import { namesCompetition, scopeOf } from "../competitions/scope.js";
import { daysBetween } from "../time.js";
import { isOfRound, preferring } from "./fixtures.js";
import { scan } from "./mentions.js";
import {
  aboutUnclearNames,
  bestNamed,
  fitsHeading,
  isFollowed,
  isOfAnotherSeason,
} from "./officialRows.js";
import { isNameLike, pairingsIn } from "./pairs.js";
import { among, DOUBTS, readingOf, saysNothingSure } from "./readings.js";
import { blanked, BLANKS, DATE, datesIn, TIME, timesIn, withYears } from "./text.js";
import { isFiller } from "./words.js";

// "A 2 R" or "23/01/2027 2 R" opens a row in most layouts, and "2R" closes it in another.
const ROW_START =
  /^(?:(?<girone>[A-Z]\d?|\d\d?) |[\d/]{6,10} )?(?<number>\d\d?) ?(?<half>[AR])(?: |$)/;
const ROW_END = /(?<=[:./]\d\d |\/\d{4} )(?<number>\d\d?) ?(?<half>[AR])$/;
const FORMER =
  /\b(del|dal|dalle|delle|anzich[eé]'?|invece (di|che)|prevista( per)?)( (il|le|alle|ore))* $/i;
const NO_NEW_DATE = /\b(da destinar(si|e)|rinv(iata)?)\b/i;
const NOT_A_ROW = /^(pag\b|n°|gior|data (?!da )|girone\b|ora\b|squadra\b)|comunicato|^\d+ \d+$/i;
const NOT_A_GROUND =
  /\b((alle )?ore|a porte chiuse|inversione (di )?campo|sabato|domenica|(luned|marted|mercoled|gioved|venerd)[iì]'?)$/gi;
const SENTENCE = /\b(gara|anticipat|posticipat|disputer|giocher|spostat|anzich|invariat|accordo)/i;
const GROUND_WORDS =
  /\b(via|viale|piazza(le)?|strada|loc|comunale|campo|stadio|oratorio|sint\w*)\b/i;
const DAY_WITHOUT_YEAR =
  /\b(sabato|domenica|[a-z]+[el]d[iì])(?![a-z])|\d\/\d|\d (gen|feb|mar|apr|mag|giu|set|ott|nov|dic)/i;
const MOVED_TO_WEEKDAY = /\ba (sabato|domenica|[a-z]+[el]d[iì])(?!'? {5})/i;
const REVOKED = /\b(annullat[ao]|revocat[ao]|non si)\b/i;
const UNFINISHED = /(,|\b(via|viale|piazza|di|de[il]\w*|al))$/i;
const MAX_WRAPPED_LINES = 7;
const MAX_VENUE_LENGTH = 120;
const NEARBY_DAYS = 21;

/** A PDF breaks a table's row wherever a long name or ground wraps. This joins each again. */
function rowsOf(lines, vocabulary) {
  const rows = [];
  for (const [index, line] of lines.entries()) {
    const row = rows.at(-1);
    const isNext = row?.heading === line.heading && row.lines.at(-1).row === line.row - 1;
    const isOpen = isNext && ROW_START.test(row.text) && row.lines.length < MAX_WRAPPED_LINES;
    const startsRow = (next) => next.heading === line.heading && ROW_START.test(next.text);
    const isInTable = lines.slice(index + 1, index + MAX_WRAPPED_LINES).some(startsRow);
    if (isOpen && continues(row.text, line.text, { isInTable, vocabulary })) {
      rows.splice(-1, 1, { ...row, text: `${row.text} ${line.text}`, lines: [...row.lines, line] });
    } else {
      rows.push({ ...line, lines: [line] });
    }
  }
  return rows;
}

function hasPairing(text, vocabulary) {
  return pairingsIn(scan(text, vocabulary)).length > 0;
}

function continues(rowText, text, { isInTable, vocabulary }) {
  if (ROW_START.test(text) || NOT_A_ROW.test(text) || /\b[a-z]{3,} [a-z]{2}/.test(text))
    return false;
  const hasKickoff = (part) => datesIn(part).length + timesIn(part).length > 0;
  const isComplete = hasKickoff(rowText.replace(ROW_START, "")) || NO_NEW_DATE.test(rowText);
  if (!isComplete) return ![rowText, text].every((part) => hasPairing(part, vocabulary));
  if (hasKickoff(text)) return timesIn(rowText).length === 0 && /^\d/.test(text);
  // After a table's last row may come any title, which is no part of its ground.
  return isInTable || GROUND_WORDS.test(text) || UNFINISHED.test(rowText);
}

/** The dates or times that may be the new one. A row that opens with its date has the new first. */
function newOnesOf(found, text, { listsFormerFirst }) {
  const current = found.filter(({ index }) => !FORMER.test(text.slice(0, index)));
  if (listsFormerFirst) return current.slice(-1);
  return text.search(DATE) === 0 ? current.slice(0, 1) : current;
}

/** The ground: what follows the kick-off, or else what stands between it and the clubs. */
function venueIn({ text, tokens }, pairing) {
  const isNameTail = (token) => isFiller(token) && !/^(il|la|le|al|d\w*|pol\w*)$/.test(token.word);
  const first = tokens.slice(pairing?.to ?? 0).find((token) => !isNameTail(token));
  const [beforeKickoff, ...afterKickoff] = text.slice(first?.start ?? text.length).split(BLANKS);
  const venue = [...afterKickoff.reverse(), pairing ? beforeKickoff : ""]
    .map((part) => part.replace(NOT_A_GROUND, "").replace(/^[\s,.-]+|[\s,-]+$/g, ""))
    .find((part) => /\p{L}{3}/u.test(part));
  return venue && !SENTENCE.test(text) ? venue.slice(0, MAX_VENUE_LENGTH).trim() : null;
}

/** The `days` and `times` that may be a row's new ones. A sentence gives the time after its day. */
function kickoffsIn({ text, heading }) {
  const dates = newOnesOf(datesIn(text), text, heading);
  const followsItsDay = ({ index }) => SENTENCE.test(text) && index > dates[0]?.index;
  const times = preferring(newOnesOf(timesIn(text), text, heading), followsItsDay);
  return {
    days: [...new Set(dates.map(({ day }) => day))],
    times: [...new Set(times.map(({ time }) => time))],
  };
}

/** The days of a row that gives no new one. A null leaves the match on its own. */
function unchangedDaysOf({ text, heading }) {
  const named = [...new Set(datesIn(text).map(({ day }) => day))];
  return heading.day || named.length === 0 ? [heading.day] : named;
}

function whatRowSays(row, venue) {
  const { text, isBesideStrayDay } = row;
  const { days, times } = kickoffsIn(row);
  const isOpenEnded = /destinar/i.test(text) || (NO_NEW_DATE.test(text) && days.length === 0);
  if (isOpenEnded) return { statements: [{ kind: "postponed" }] };
  if (NO_NEW_DATE.test(text.slice(datesIn(text).at(-1)?.index))) {
    return { statements: [{ kind: "postponed" }], doubt: DOUBTS.maybePostponed };
  }
  if (REVOKED.test(text)) return saysNothingSure(DOUBTS.unclearKickoff);

  const undated = blanked(text, DATE);
  const hasUnreadDay =
    days.length === 0
      ? isBesideStrayDay || DAY_WITHOUT_YEAR.test(undated)
      : MOVED_TO_WEEKDAY.test(undated);
  const hasUnreadTime = times.length === 0 && /\bore \d/i.test(text);
  if (days.length + times.length === 0 || days.includes(null) || hasUnreadDay || hasUnreadTime) {
    return saysNothingSure(DOUBTS.unclearKickoff);
  }
  if (days.length === 0) days.push(...unchangedDaysOf(row));
  if (times.length === 0) times.push(null);

  const statements = days.flatMap((day) =>
    times.map((time) => ({ kind: "change", day, time: time === "00:00" ? null : time, venue })),
  );
  return { statements, doubt: statements.length > 1 ? DOUBTS.unclearKickoff : null };
}

function whatRowIsAbout(pairing, { fits, round, day }) {
  const fitting = preferring(pairing.fixtures.filter(fits), ({ status }) => status !== "finished");
  const ofRound = round
    ? pairing.fixtures.filter((each) => fits(each) && isOfRound(each, round))
    : [];
  const fixtures = bestNamed(ofRound.length > 0 ? ofRound : fitting, pairing);
  const isNamed = ({ isClearBeforeGround, isClear, isWhole }) =>
    isClearBeforeGround && (ofRound.length > 0 || isClear || isWhole);
  const isAnyNamed = fixtures.some((fixture) => isNamed(pairing.namings.get(fixture)));
  if (isAnyNamed && ofRound.length > 0) {
    return among(fixtures, isOfAnotherSeason(fixtures[0], day) ? DOUBTS.otherDay : null);
  }

  // Clubs that swap grounds are listed as in their return match, which is months away.
  const distanceOf = (fixture) => Math.abs(daysBetween(fixture.day, day));
  const isPostponed = ({ status }) => status === "postponed";
  const isNearer = (other) =>
    fixtures.every((own) => !isPostponed(own) && distanceOf(other) <= distanceOf(own));
  const swapped = pairing.reversed.filter((other) => fits(other) && isNearer(other));
  if (swapped.length > 0) {
    const candidates = swapped.map((fixture) => ({ fixture, kind: "unknown" }));
    return { candidates, doubt: DOUBTS.reversed };
  }
  const isLikely = (fixture) =>
    isPostponed(fixture) || distanceOf(fixture) <= NEARBY_DAYS || (!round && fixture.day < day);
  return isAnyNamed ? among(fixtures, fixtures.some(isLikely) ? null : DOUBTS.otherDay) : null;
}

function scopeOfRow(lead, girone, heading) {
  const own = scopeOf(`${lead} §`);
  const scope = namesCompetition(own) ? own : heading.scope;
  return { ...scope, girone: girone?.toLowerCase() ?? own.girone ?? scope.girone };
}

function readRow(row, { index, today }) {
  const marks = row.text.match(ROW_START) ?? row.text.match(ROW_END);
  const round = marks && { number: Number(marks.groups.number), half: marks.groups.half };
  const names = [ROW_START, ROW_END, DATE, TIME].reduce(blanked, row.text);
  if (names === row.text && !NO_NEW_DATE.test(names)) return [];

  const scanned = scan(names, index.vocabulary);
  // A row holds one match, and holds it first. The rest is its ground, whatever clubs it resembles.
  const [pairing] = pairingsIn(scanned);
  const lead = names.slice(0, pairing?.start ?? 0);
  const isFirst =
    /\bgara\b/i.test(lead) ||
    !scanned.tokens.some((token) => token.start < lead.length && isNameLike(token));
  const scope = scopeOfRow(lead, marks?.groups.girone, row.heading);
  if (!isFollowed(scope, index)) return [];

  const says = whatRowSays(row, venueIn(scanned, isFirst ? pairing : null));
  const day = says.statements[0].day ?? today;
  const fits = (fixture) => fitsHeading(fixture.scope, scope);
  const isPossible = (fixture) =>
    fits(fixture) &&
    (round ? isOfRound(fixture, round) : Math.abs(daysBetween(fixture.day, day)) <= 7);
  const named = pairing && isFirst && whatRowIsAbout(pairing, { fits, round, day });
  const [upToKickoff] = names.trimStart().split(BLANKS);
  const about = named || aboutUnclearNames(scan(upToKickoff, index.vocabulary), isPossible);

  const looksLikeRow = round || (about.candidates.length > 0 && timesIn(row.text).length > 0);
  if (!named && !looksLikeRow) return [];
  return [
    {
      ...readingOf(says, about),
      lines: row.lines.map((line) => ({ row: line.row, text: line.text })),
    },
  ];
}

/** A day on a line that is neither a heading nor a match may be that of the rows around it. */
function hasStrayDay(text, vocabulary) {
  if ([ROW_START, ROW_END, NOT_A_ROW].some((pattern) => pattern.test(text))) return false;
  const hasDay = datesIn(text).length > 0 || DAY_WITHOUT_YEAR.test(text);
  return hasDay && !hasPairing(text, vocabulary);
}

/** The readings of a comunicato's changes of date, time and ground. */
export function readChangeRows(lines, circumstances) {
  const { vocabulary } = circumstances.index;
  const rows = rowsOf(lines, vocabulary);
  const strays = rows.filter(({ text }) => hasStrayDay(text, vocabulary));
  const unsureDays = new Set(strays.map(({ heading }) => heading.day));
  return rows.flatMap((row) => {
    const text = withYears(row.text, circumstances.today);
    const isBesideStrayDay = unsureDays.has(row.heading.day);
    return readRow({ ...row, text, isBesideStrayDay }, circumstances);
  });
}
