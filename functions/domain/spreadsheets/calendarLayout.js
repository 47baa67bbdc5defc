import { fixtureSchema, matchdaySchema } from "../match/fixture.js";
import { invalidInput } from "../refusal.js";
import { parseInput } from "../schema.js";
import { nameKey } from "../search.js";
import { groundSchema } from "../teams/ground.js";
import { CALENDAR_COLUMNS } from "./calendarColumns.js";
import { afterCalendarCaption, isSpreadCaption } from "./captions.js";
import { isBlank, listOf, requireFilled, wrongCell } from "./cells.js";
import { playsAtHome, readClub, splitByClubs, splitPairing } from "./clubs.js";
import { readDate, readTime, withYearOf } from "./dateCells.js";
import { tidyPlaceName } from "./nameCells.js";
import { isScore, readResult, saysPostponed } from "./resultCells.js";
import { isHalf, parseRound } from "./roundCells.js";

const NO_ROUND = { matchday: null, half: null, round: null };
const NO_DATE = { day: null, time: null };

function readRound({ matchday: text, half }, fields) {
  if (fields.includes("matchday")) requireFilled(text, "la giornata");
  const round = isBlank(text) ? NO_ROUND : parseRound(text);
  if (!round) throw wrongCell("Giornata", text, "serve il suo numero, come 12");
  if (round.matchday !== null) parseInput(matchdaySchema, round.matchday);
  if (isBlank(half)) return round;

  if (!isHalf(half)) throw wrongCell("A/R", half, "scrivi Andata o Ritorno");
  return { ...round, half: round.half ?? parseRound(half).half };
}

/** The club whose own calendar this is, is null unless a column names it. */
function readOwnTeams(cells) {
  const own = isBlank(cells.home) ? null : readClub(cells.home, "la squadra");
  const opponent = readClub(cells.opponent, "l'avversaria");
  const isAtHome = playsAtHome(cells.side);
  if (isAtHome === null) throw wrongCell("In casa", cells.side, "scrivi Casa o Trasferta");
  return isAtHome ? { home: own, away: opponent } : { home: opponent, away: own };
}

function readTeams(cells, clubKeys) {
  const names = isBlank(cells.pairing)
    ? [cells.home, cells.away]
    : (splitPairing(cells.pairing) ?? splitByClubs(cells.pairing, clubKeys));
  if (!names) throw wrongCell("Partita", cells.pairing, "scrivi «vs» tra le due squadre");
  const home = readClub(names[0], "la squadra di casa");
  const away = readClub(names[1], "la squadra ospite");
  if (nameKey(home) === nameKey(away)) {
    throw invalidInput(`${home} non può giocare contro sé stessa.`);
  }
  return { home, away };
}

/** A ground of which only the address is given is called by it. */
function readPlace(cells) {
  if (isScore(cells.venue)) {
    throw wrongCell("Campo", cells.venue, "sembra un risultato, forse manca una cella");
  }
  const [name, address] = [cells.venue, cells.address].map((text) =>
    isBlank(text) ? null : tidyPlaceName(text),
  );
  return {
    venue: parseInput(fixtureSchema.shape.venue, name ?? address),
    ...(address && { address: parseInput(groundSchema.shape.address, address) }),
  };
}

/** A row's match, or none while its date is "da definire". */
function readMatch(cells, fields, { season, clubKeys }) {
  const round = readRound(cells, fields);
  const isRecovery = !isBlank(cells.recoveryDay);
  const dayText = withYearOf(season, isRecovery ? cells.recoveryDay : cells.day);
  const { day, time } = isBlank(dayText) || saysPostponed(dayText) ? NO_DATE : readDate(dayText);
  const teams = fields.includes("opponent") ? readOwnTeams(cells) : readTeams(cells, clubKeys);
  const { isPostponed: hasNoScore, ...result } = readResult(cells);
  const isPlayed = result.homeScore !== null || Boolean(result.afterShootOut);
  const wasPostponed = hasNoScore || [cells.day, cells.time, cells.status].some(saysPostponed);
  const isPostponed = wasPostponed && !isRecovery && !isPlayed;

  if (day === null && fields.includes("day") && !isPlayed && !isPostponed) {
    if (dayText === "") throw invalidInput("Manca la data.");
    return [];
  }
  const kickoff = { day, time: saysPostponed(cells.time) ? null : (readTime(cells.time) ?? time) };
  const match = { ...round, ...kickoff, ...teams, ...readPlace(cells), ...result };
  return [isPostponed ? { ...match, isPostponed } : match];
}

/** Sheets differ on whose goals come first in the result of a return match that shares its row. */
function readReturnMatch(cells, { matchday, round, home, away }, { season }) {
  const { day, time } = readDate(withYearOf(season, cells.returnDay));
  const isPlayed = isScore(cells.returnResult);
  const note = `«${cells.returnResult}» va inserito a mano: non si sa quale squadra viene prima`;
  return {
    matchday,
    half: "return",
    round,
    day,
    time: readTime(cells.returnTime) ?? time,
    home: away,
    away: home,
    venue: null,
    homeScore: null,
    awayScore: null,
    ...(isPlayed && { note }),
  };
}

/** The `clues` to an unclear cell are the `season`, and the `clubKeys` of the other rows. */
function readRows(cells, fields, clues) {
  const matches = readMatch(cells, fields, clues);
  if (isBlank(cells.returnDay)) return matches;
  return matches.flatMap((match) => [
    { ...match, half: "first" },
    readReturnMatch(cells, match, clues),
  ]);
}

/** Merged cells leave a matchday, and what goes with it, only in the first row of its block. */
function inheritedFields(cells, fields) {
  const continuesBlock = cells.matchday === "";
  const ofMatchday = ["half", "day", "returnDay"].filter(
    (field) => continuesBlock || !fields.includes(field),
  );
  return ["category", "girone", "matchday", ...ofMatchday];
}

function missingOf(fields) {
  if (fields.includes("pairing")) return [];
  const needed = fields.includes("opponent") ? ["side"] : ["home", "away"];
  return needed.filter((field) => !fields.includes(field));
}

export const calendarLayout = {
  kind: "calendar",
  columns: CALENDAR_COLUMNS,
  idleWords: listOf(`di del della dell in e gioco gara partita incontro match inizio n nr num numero
    number nome name denominazione squadra sq societa team`),
  otherHeadings: listOf("n nr num numero id ngara numerogara matchnumber codice note arbitro"),
  // The fields to look for by their cells, in order; the blind ones only where there is no header.
  guesses: listOf(
    "day half time result homeGoals awayGoals matchday category girone address pairing home away",
  ),
  blindGuesses: ["venue"],
  missingOf,
  clubFields: ["home", "away"],
  nameFields: ["home", "away", "pairing", "opponent"],
  isCaption: (filled) => filled.length === 1 || isSpreadCaption(filled),
  afterCaption: afterCalendarCaption,
  inheritedFields,
  readRows,
};
