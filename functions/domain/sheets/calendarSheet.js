import { scoreSchema } from "../match/commandSchema.js";
import { fixtureSchema, matchdaySchema } from "../match/fixture.js";
import { invalidInput } from "../refusal.js";
import { parseInput } from "../schema.js";
import { nameKey } from "../search.js";
import { isBlank, requireFilled, wrongCell } from "./cells.js";
import { readClub } from "./clubs.js";
import { readDate, readTime } from "./dateCells.js";
import { tidyPlaceName } from "./nameCells.js";

const MATCHDAY = /^(?:giornata |g\.? ?)?(\d+)(?:[.,]0+| ?[ªa°º^.])?(?: giornata)?$/i;
const RESULT = /^(0|[1-9]\d?) ?(?:[-–—−:]|a) ?(0|[1-9]\d?)$/i;
const DATE_OR_TIME = /^(\d\d?[-/ ][a-z]{3}|[a-z]{3}[-/ ]\d|\d+[-/.]\d+[-/.]\d|\d+:\d\d|\d{5})/i;

function readMatchday(text) {
  requireFilled(text, "la giornata");
  if (!MATCHDAY.test(text)) throw wrongCell("Giornata", text, "serve il suo numero, come 12");
  return parseInput(matchdaySchema, Number(text.match(MATCHDAY)[1]));
}

function readResult({ result, homeGoals, awayGoals }) {
  const hasGoalColumns = !isBlank(homeGoals) || !isBlank(awayGoals);
  const text = isBlank(result) && hasGoalColumns ? `${homeGoals}-${awayGoals}` : result;
  if (isBlank(text)) return { homeScore: null, awayScore: null };

  if (!RESULT.test(text)) {
    const cause = DATE_OR_TIME.test(text)
      ? "Excel lo ha trasformato in una data o in un orario. Imposta la colonna come Testo e riscrivilo"
      : "scrivilo come 2-1, o lascia vuota la cella";
    throw wrongCell("Risultato", text, cause);
  }
  const [homeScore, awayScore] = text
    .match(RESULT)
    .slice(1)
    .map((goals) => parseInput(scoreSchema, Number(goals)));
  return { homeScore, awayScore };
}

function readRow(cells) {
  const matchday = readMatchday(cells.matchday);
  const { day, time } = readDate(cells.day);
  const home = readClub(cells.home, "la squadra di casa");
  const away = readClub(cells.away, "la squadra ospite");
  if (nameKey(home) === nameKey(away))
    throw invalidInput(`${home} non può giocare contro sé stessa.`);

  const venue = isBlank(cells.venue)
    ? null
    : parseInput(fixtureSchema.shape.venue, tidyPlaceName(cells.venue));
  return {
    matchday,
    day,
    time: readTime(cells.time) ?? time,
    home,
    away,
    venue,
    ...readResult(cells),
  };
}

/** Each column's headings are written as `nameKey` gives them; the first is the one to suggest. */
export const calendarSheet = {
  requiredColumns: {
    matchday: ["giornata", "gg", "g", "turno", "ngiornata"],
    day: ["data", "datagara", "datapartita", "dataeora", "dataora"],
    home: [
      "casa",
      "squadracasa",
      "squadradicasa",
      "incasa",
      "ospitante",
      "squadraospitante",
      "locali",
      "squadra1",
    ],
    away: ["ospite", "ospiti", "squadraospite", "trasferta", "fuoricasa", "squadra2"],
  },
  optionalColumns: {
    time: ["ora", "orario", "ore", "orainizio"],
    venue: ["campo", "campodigioco", "impianto", "stadio", "luogo"],
    result: ["risultato", "risultati", "ris", "punteggio", "risultatofinale"],
    homeGoals: ["golcasa", "reticasa"],
    awayGoals: ["golospite", "golospiti", "retiospite", "retiospiti", "goltrasferta"],
  },
  clubFields: ["home", "away"],
  readRow,
  // What no two rows may share, and how to say that two do.
  claimsOf: ({ matchday, home, away }) =>
    [home, away].map((club) => ({
      key: `${matchday} ${nameKey(club)}`,
      clash: `${club} gioca già nella giornata ${matchday}`,
    })),
};
