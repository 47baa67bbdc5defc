import { matchdaysInHalfOf } from "../competitions/schedule.js";
import { namesCompetition, scopeOf } from "../competitions/scope.js";
import { nameKey } from "../search.js";
import { tidyPlaceName } from "../spreadsheets/nameCells.js";
import { addDays, daysBetween, mondayOf } from "../time.js";
import { boxesOf, splitPairings, teamNamesOf } from "./calendarCells.js";
import { datesIn, linesOf, timesIn } from "./text.js";

const MATCHDAY = /(?<![\d:.])(\d\d?) ?[aª^°]? ?G ?I ?O ?R ?N ?A ?T ?A/gi;
const FIRST_DAY = /(?:\bANDATA ?:?|\bA\.) ?(\d\d?[/.] ?\d\d?[/.]\d+)/gi;
const RETURN_DAY = /(?:\bRITORNO ?:?|(?<![a-z])R\.) ?(\d\d?[/.] ?\d\d?[/.]\d+)/gi;
const KICKOFF = /\bORE(?:\.*:|\.+| (?=\d)) ?(\d\d?[:.]\d\d)?/gi;
const GIRONE = /\bGIRONE\b[\s:"“-]*(UNICO|[A-Z]{1,2}\d?|\d\d?)\b(?! (ANDATA|RITORNO))/i;
const GROUNDS_HEADING = /E ?L ?E ?N ?C ?O C ?A ?M ?P ?I|\bSOCIET\S* [I!|] (N\. ?)?CAMPO/i;
const RULE = /-{5}|\*{5}|_{5}|={5}/;
const RESTING = /\bripos[ao]\b/i;
const MAX_PAIRING_LENGTH = 100;

function allOf(pattern, text) {
  return [...text.matchAll(pattern)].map(([, value]) => value ?? "");
}

export function isCalendar(text) {
  const plain = text.replace(/\s+/g, " ");
  return plain.search(MATCHDAY) >= 0 && plain.search(FIRST_DAY) >= 0;
}

/** What a line says about the boxes below it, with a value for each box. Null if nothing. */
function boxHeadingsIn(text) {
  const dayOf = (date) => datesIn(date)[0]?.day ?? null;
  const found = Object.entries({
    matchdays: allOf(MATCHDAY, text).map(Number),
    firstDays: allOf(FIRST_DAY, text).map(dayOf),
    returnDays: allOf(RETURN_DAY, text).map(dayOf),
    times: allOf(KICKOFF, text).map((time) => timesIn(time)[0]?.time ?? null),
  }).filter(([, values]) => values.length > 0);
  return found.length > 0 ? Object.fromEntries(found) : null;
}

function boxAt(index, { matchdays = [], firstDays = [], returnDays = [], times = [] }) {
  const hasTwoTimes = times.length === 2 * matchdays.length;
  const [firstTime, returnTime] = hasTwoTimes ? times.slice(2 * index) : [times[index]];
  const legs = [{ day: firstDays[index], time: firstTime }];
  if (returnDays.length > 0) legs.push({ day: returnDays[index], time: returnTime });
  return { matchday: matchdays[index], legs };
}

function groundIn(text) {
  const border = text.startsWith("I ") ? /[!|]|(?<!\S)I(?!\S)/ : /[!|]/;
  const [team, ...others] = text
    .split(border)
    .map((cell) => cell.trim())
    .filter(Boolean);
  const isKickoff = (cell) => /^(sab(ato)?|dom(enica)?)?\.? ?(\d\d?[:.]\d\d)?$/i.test(cell);
  const [name, address] = others.filter((cell) => /\p{L}/u.test(cell) && !isKickoff(cell));
  if (!name) return null;

  const kickoff = others.filter(isKickoff).join(" ");
  return {
    team,
    name: tidyPlaceName(name),
    address: address ? tidyPlaceName(address) : null,
    time: timesIn(kickoff)[0]?.time,
    isOnSaturday: /sab/i.test(kickoff),
  };
}

function titleIn(text) {
  const parts = text.split(/[*|!]|\bGIRONE\b.*/i);
  const title = parts.find((part) => namesCompetition(scopeOf(part)));
  return title?.replace(/\b(calendario|campionato( di)?)\b|\d{4}[/-]\d+/gi, "").trim();
}

function nameOf(title, girone) {
  const words = tidyPlaceName((title ?? "").replace(/[\s-]+/g, " ").trim());
  const gironeName = /unico/i.test(girone) ? "" : girone && `Girone ${girone.toUpperCase()}`;
  return `${words} ${gironeName}`.trim();
}

/** Each girone's pairings and grounds, as printed. Its heading may come again on each page. */
function readGironi(lines) {
  const gironi = new Map();
  let title = null;
  let name = "";
  let headings = null;
  let part = "title";

  function girone() {
    if (!gironi.has(name)) gironi.set(name, { name, pairings: [], grounds: [] });
    return gironi.get(name);
  }

  for (const { row, text } of lines) {
    const boxHeadings = boxHeadingsIn(text);
    const boxes = boxesOf(text);
    const isBoxed = boxes[0] !== text;
    if (GIRONE.test(text) || (!isBoxed && !text.includes(" - ") && titleIn(text))) {
      title = titleIn(text) ?? title;
      name = nameOf(title, text.match(GIRONE)?.[1] ?? "");
      part = GROUNDS_HEADING.test(text) || part === "grounds" ? "grounds" : "title";
    } else if (GROUNDS_HEADING.test(text)) {
      part = "grounds";
    } else if (boxHeadings && (part === "headings" || !isOnlyTimes(boxHeadings))) {
      headings = { ...(part === "headings" && headings), ...boxHeadings, isBoxed };
      part = "headings";
    } else if (RULE.test(text) || !/\p{L}{2}/u.test(text)) {
      continue;
    } else if (part === "grounds") {
      girone().grounds.push(...[groundIn(text)].filter(Boolean));
    } else if (part !== "title" && isBoxed === headings.isBoxed) {
      part = "pairings";
      const pairings = boxes.map((box, index) => ({ row, text: box, ...boxAt(index, headings) }));
      girone().pairings.push(...pairings.filter(isPairing));
    }
  }
  return [...gironi.values()].filter(({ pairings }) => pairings.length > 0);
}

function isOnlyTimes({ matchdays, firstDays }) {
  return !matchdays && !firstDays;
}

function isPairing({ text }) {
  const isFooter = /^pag(\.|ina)|\b(comunicato|stagione sportiva|comitato|delegazione)\b/i;
  return (
    text !== "" && text.length <= MAX_PAIRING_LENGTH && !RESTING.test(text) && !isFooter.test(text)
  );
}

// A club that plays on Saturdays still plays a midweek round on its day.
function dayAt(ground, day) {
  const isSunday = daysBetween(mondayOf(day), day) === 6;
  return ground?.isOnSaturday && isSunday ? addDays(day, -1) : day;
}

function faultOf({ text, sides, matchday, legs }) {
  if (!sides) return `In «${text}» non si distinguono le due squadre.`;
  if (!matchday) return `Sopra «${text}» manca il numero della giornata.`;
  if (legs.some(({ day }) => !day)) return `La ${matchday}ª giornata non ha una data valida.`;
  return null;
}

function rowsOf(pairings, grounds, allPrinted) {
  const playing = [...new Set(pairings.flatMap(({ sides }) => sides))];
  const listed = grounds.map(({ team }) => team);
  const names = teamNamesOf({ playing, listed, allPrinted });
  const groundsByTeam = new Map(grounds.map((ground) => [nameKey(names.get(ground.team)), ground]));
  const teamCount = new Set(playing.map((name) => nameKey(names.get(name)))).size;
  const lastPrinted = Math.max(...pairings.map(({ matchday }) => matchday));
  const matchdaysInHalf = Math.max(lastPrinted, matchdaysInHalfOf(teamCount));

  return pairings.flatMap(({ row, matchday, sides, legs }) =>
    legs.map(({ day, time }, half) => {
      const [home, away] = [sides[half], sides[1 - half]].map((name) => names.get(name));
      const ground = groundsByTeam.get(nameKey(home));
      return {
        row,
        matchday: matchday + half * matchdaysInHalf,
        day: dayAt(ground, day),
        time: [ground?.time, time].find((given) => given && given !== "00:00") ?? null,
        home,
        away,
        venue: ground?.name ?? null,
        address: ground?.address ?? null,
        homeScore: null,
        awayScore: null,
      };
    }),
  );
}

function withSides({ pairings, ...girone }) {
  const texts = pairings.map(({ text }) => text);
  const listedNames = girone.grounds.map(({ team }) => team);
  const sides = splitPairings(texts, listedNames);
  return { ...girone, pairings: pairings.map((each, index) => ({ ...each, sides: sides[index] })) };
}

/**
 * Each girone of a federation's calendar: its `name`, which may be empty, the `rows` of
 * both halves as a spreadsheet would give them, and the `errors`.
 */
export function readCalendars(text) {
  const gironi = readGironi(linesOf(text)).map(withSides);
  const allPairings = gironi.flatMap(({ pairings }) => pairings);
  const allPrinted = [...new Set(allPairings.flatMap(({ sides }) => sides ?? []))];

  return gironi.map(({ name, pairings, grounds }) => {
    const sound = pairings.filter((pairing) => !faultOf(pairing));
    const rows = rowsOf(sound, grounds, allPrinted);
    return {
      name,
      rows: rows.sort((first, second) => first.matchday - second.matchday),
      errors: pairings.filter(faultOf).map((each) => ({ row: each.row, message: faultOf(each) })),
    };
  });
}
