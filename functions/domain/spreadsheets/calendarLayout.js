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
const RESULT = /^(0|[1-9]\d?) ?(?:[-–—−a]|:(?!\d\d)) ?(0|[1-9]\d?)$/i;
const KICKOFF_TIME = /^\d\d?[:.][0-5][05](:00)?$/;
const DATE_OR_TIME = /^(\d\d?[-/ ][a-z]{3}|[a-z]{3}[-/ ]\d|\d+[-/.]\d+[-/.]\d|\d+:\d\d|\d{5})/i;

function readMatchday(text) {
  requireFilled(text, "la giornata");
  if (!MATCHDAY.test(text)) throw wrongCell("Giornata", text, "serve il suo numero, come 12");
  return parseInput(matchdaySchema, Number(text.match(MATCHDAY)[1]));
}

function readVenue(text) {
  if (isBlank(text)) return null;
  if (RESULT.test(text))
    throw wrongCell("Campo", text, "sembra un risultato, forse manca una cella");
  return parseInput(fixtureSchema.shape.venue, tidyPlaceName(text));
}

function resultTextOf({ result, homeGoals, awayGoals }) {
  if (isBlank(homeGoals) && isBlank(awayGoals)) return result;
  const goals = `${homeGoals}-${awayGoals}`;
  if (!isBlank(result) && result.replace(RESULT, "$1-$2") !== goals) {
    throw wrongCell("Risultato", result, "le colonne dei gol ne danno un altro");
  }
  return goals;
}

function readResult(cells) {
  const text = resultTextOf(cells);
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

  return {
    matchday,
    day,
    time: readTime(cells.time) ?? time,
    home,
    away,
    venue: readVenue(cells.venue),
    ...readResult(cells),
  };
}

/** Each column's headings are written as `nameKey` gives them; the first is the one to suggest. */
export const calendarLayout = {
  requiredColumns: {
    matchday: ["giornata", "giorn", "gg", "g", "turno", "ngiornata"],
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
    time: ["ora", "orario", "ore", "orainizio", "oragara", "orariogara", "inizio"],
    venue: ["campo", "campodigioco", "camposportivo", "impianto", "stadio", "luogo", "sede"],
    result: ["risultato", "risultati", "ris", "punteggio", "risultatofinale", "esito"],
    homeGoals: ["golcasa", "reticasa"],
    awayGoals: ["golospite", "golospiti", "retiospite", "retiospiti", "goltrasferta"],
  },
  // How the cells of an optional column are recognised under a heading that is not listed.
  lookalikes: [
    {
      heading: "Risultato",
      readFrom: ["result", "homeGoals"],
      isLike: (text) => RESULT.test(text),
    },
    { heading: "Ora", readFrom: ["time"], isLike: (text) => KICKOFF_TIME.test(text) },
  ],
  clubFields: ["home", "away"],
  readRow,
  // What no two rows may share, and how to say that two do.
  claimsOf: ({ matchday, home, away }) =>
    [home, away].map((club) => ({
      key: `${matchday} ${nameKey(club)}`,
      clash: `${club} gioca già nella giornata ${matchday}`,
    })),
};
