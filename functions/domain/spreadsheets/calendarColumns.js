import { namesCompetition, scopeOf, withoutScopeWords } from "../competitions/scope.js";
import { listOf, mostly } from "./cells.js";
import { playsAtHome, splitPairing } from "./clubs.js";
import { isDate } from "./dateCells.js";
import { isResult, saysPostponed } from "./resultCells.js";
import { isHalf, parseRound } from "./roundCells.js";

const KICKOFF_TIME = /^(ore )?\d\d?[:.,][0-5][05]([:.]00)?$/i;
const STREET =
  /^(via|viale|v\.le|piazza|piazzale|p\.zz?a|corso|largo|strada|vicolo|loc|contrada)\b/i;
const GIRONE = /^(gir(one\b|\.) ?\w+|[a-m])$/i;

const dates = mostly(isDate);
const times = mostly((text) => KICKOFF_TIME.test(text));
const results = mostly(isResult);
const goals = mostly((text) => /^\d\d?([.,]0+)?$/.test(text));
const isWeekday = (text) =>
  /^(lun|mar|mer|gio|ven|sab|dom)(\.|\p{L}*d[iì]'?|ato|enica)?$/iu.test(text);
const names = mostly((text) => /\p{L}{2}/u.test(text) && !isDate(text) && !isWeekday(text));

// A column of nothing but "A", or nothing but "R", is a girone's letter.
function halves({ values }) {
  return values.every(isHalf) && (values.length > 1 || values[0]?.length > 1);
}

function sides({ values }) {
  return values.length > 0 && values.every((text) => playsAtHome(text) !== null);
}

const isFound = (field, columns) => columns.some((column) => column.field === field);

/** The first of two columns of small numbers that follow a team's. */
function startsGoals(column, columns) {
  const index = columns.indexOf(column);
  const pair = columns.slice(index, index + 2).filter((one) => !one.field && goals(one));
  return pair.length === 2 && columns.slice(0, index).some(names) && !isFound("result", columns);
}

// "Aurora U15" is a team.
function isCategory(text) {
  const title = text.replace(/^campionato /i, "");
  return namesCompetition(scopeOf(title)) && withoutScopeWords(title).startsWith(" ");
}

/**
 * A calendar's columns. Headings are written as `headingKeysOf` gives them. A vague one counts
 * only if the column `fits`, which also makes it the guess where there is no test `isLikely`. A field
 * is not looked for `unless` its rivals are missing too.
 */
export const CALENDAR_COLUMNS = {
  day: {
    label: "Data",
    headings: listOf("data dataora dataandata giornodata date datetime datagara datapartita"),
    vagueHeadings: listOf("giorno andata quando day kickoff start"),
    fits: dates,
  },
  time: {
    label: "Ora",
    headings: listOf(`ora orario ore h inizio orainizio oragara orariogara oraandata orarioandata
      time starttime kickoff`),
    fits: times,
  },
  matchday: {
    label: "Giornata o turno",
    headings: listOf("giornata giorn gior gg g ngiornata turno round matchday matchweek week wk"),
    vagueHeadings: ["fase"],
    fits: mostly((text) => !isHalf(text) && parseRound(text) !== null && !/^0$|\d{3}/.test(text)),
  },
  half: {
    label: "Andata o ritorno",
    headings: listOf("ar andatarit andataritorno andrit andataoritorno"),
    vagueHeadings: listOf("girone fase turno tipo leg"),
    fits: halves,
  },
  home: {
    label: "Squadra di casa",
    headings: listOf(`casa squadracasa squadradicasa ospitante squadraospitante locale locali
      casalinga squadra1 squadraa societa1 team1 home hometeam`),
    vagueHeadings: listOf("squadra squadre societa team partita incontro gara"),
    unless: ["pairing", "opponent"],
    fits: (column) => names(column) && !mostly(splitPairing)(column),
  },
  away: {
    label: "Squadra ospite",
    headings: listOf(`ospite ospiti ospitata squadraospite trasferta squadratrasferta fuori
      fuoricasa squadra2 squadrab societa2 team2 away awayteam visitor avversario avversaria`),
    vagueHeadings: listOf("squadra societa team"),
    unless: ["pairing", "opponent"],
    fits: names,
  },
  pairing: {
    label: "Le due squadre",
    vagueHeadings: listOf("partita incontro gara squadre match"),
    unless: ["home", "away"],
    fits: mostly(splitPairing),
  },
  // One club's own calendar.
  opponent: {
    label: "Avversaria",
    vagueHeadings: listOf("avversario avversaria avversari opponent"),
    fits: (_, columns) => columns.some(sides),
  },
  side: {
    label: "In casa o fuori",
    vagueHeadings: listOf("casa casatrasferta casafuori ct cf dove sede campo luogo"),
    fits: (column, columns) =>
      sides(column) &&
      columns.some(({ candidates }) => candidates.some(({ field }) => field === "opponent")),
  },
  result: {
    label: "Risultato",
    headings: listOf(`risultato risultati ris punteggio risultatofinale risultatoandata risandata
      esito result score ft`),
    vagueHeadings: listOf("andata finale gol reti"),
    fits: results,
  },
  homeGoals: {
    label: "Gol in casa",
    headings: listOf(`golcasa goalcasa reticasa gollocali retilocali golospitante retiospitante
      risultatocasa punteggiocasa gol1 reti1 gc homegoals homescore scorehome fthg`),
    vagueHeadings: listOf("gol goal reti risultato ris"),
    fits: goals,
    isLikely: startsGoals,
  },
  awayGoals: {
    label: "Gol degli ospiti",
    headings: listOf(`golospite golospiti goalospite goalospiti retiospite retiospiti goltrasferta
      goaltrasferta retitrasferta golfuori risultatoospite punteggioospite punteggiotrasferta gol2
      reti2 go gt awaygoals awayscore scoreaway ftag`),
    vagueHeadings: listOf("gol goal reti risultato ris"),
    fits: goals,
    isLikely: (column, columns) => goals(column) && isFound("homeGoals", columns),
  },
  status: {
    label: "Rinvio",
    vagueHeadings: listOf("stato status"),
    fits: ({ values }) => values.some(saysPostponed),
  },
  venue: {
    label: "Campo",
    headings: listOf(`campo campodigioco camposportivo impianto impiantosportivo stadio luogo sede
      venue location stadium ground`),
    fits: names,
  },
  address: {
    label: "Indirizzo del campo",
    headings: listOf("indirizzo indirizzocampo indirizzoimpianto via address"),
    fits: mostly((text) => STREET.test(text)),
  },
  category: {
    label: "Categoria",
    headings: listOf("categoria cat campionato competizione torneo category league competition"),
    fits: mostly(isCategory),
  },
  girone: {
    label: "Girone",
    headings: listOf("girone gir gruppo raggruppamento group"),
    fits: ({ values }) => values.every((text) => GIRONE.test(text)),
  },
  recoveryDay: {
    label: "Data del recupero",
    vagueHeadings: listOf("datarecupero recupero nuovadata"),
    fits: dates,
  },
  returnDay: {
    label: "Data del ritorno",
    headings: ["dataritorno"],
    vagueHeadings: ["ritorno"],
    fits: dates,
  },
  returnTime: { label: "Ora del ritorno", headings: listOf("oraritorno orarioritorno") },
  returnResult: {
    label: "Risultato del ritorno",
    headings: listOf("risultatoritorno risritorno"),
    vagueHeadings: ["ritorno"],
    fits: results,
  },
};
