import { numberInStage } from "../../../functions/domain/competitions/schedule.js";
import { PARTS } from "../../../functions/domain/match/coverage.js";
import { inMatchOrder, isWhistle } from "../../../functions/domain/match/events.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { haveSameScore } from "../../../functions/domain/match/statedResult.js";
import { formatScore } from "../../football/matches/labels.js";
import { formatLongDay } from "../../utils/dates.js";
import { describeEvent, describeKick, shortNameOf } from "../coveredMatch/describe.js";

const CAUSE_LINES = {
  restore: "Ripristino",
  proposal: "Proposta accettata",
  agreement: "Risultato concorde delle due società",
  inbox: "Da un testo o da un foglio",
  bracket: "Dal tabellone",
};

const STATUS_LINES = {
  scheduled: "Da giocare",
  live: "In diretta",
  halftime: "Intervallo",
  suspended: "Sospesa",
  postponed: "Rinviata",
  finished: "Risultato",
};

const differ = (first, second) => JSON.stringify(first) !== JSON.stringify(second);

/** "Risultato 2–1", "In diretta 0–0", "Da giocare" */
export function describeStanding(match) {
  if (match.awarded) return `A tavolino ${formatScore(match.awarded)}`;
  const status = STATUS_LINES[match.status];
  return match.homeScore === null ? status : `${status} ${formatScore(match)}`;
}

function standingLine(before, after) {
  if (before.homeScore !== null && after.homeScore === null) return "Partita azzerata";
  const isLiveGoal = after.status !== "finished" && !haveSameScore(before, after);
  if (before.status === after.status && isLiveGoal) return null;
  return describeStanding(before) !== describeStanding(after) && describeStanding(after);
}

function eventLines({ before, after }, match, playerNames) {
  // The status tells of a whistle, and the result of a goal about which nothing else is known.
  const isTold = (event) => !isWhistle(event) && (event.minute !== null || event.playerId !== null);
  const labelOf = (event) =>
    `${describeEvent(event)} · ${playerNames[event.playerId] ?? shortNameOf(match, event.teamId)}`;

  const entered = inMatchOrder(after.events)
    .filter(isTold)
    .map((event) => {
      const earlier = before.events.find(({ id }) => id === event.id);
      return earlier ? `${labelOf(event)} (era ${labelOf(earlier)})` : labelOf(event);
    });
  const removed = inMatchOrder(before.events)
    .filter((event) => isTold(event) && !after.events.some(({ id }) => id === event.id))
    .map(labelOf);

  // Saving a result again enters its scorers anew.
  return [
    ...entered.filter((label) => !removed.includes(label)),
    ...removed.filter((label) => !entered.includes(label)).map((label) => `Tolto: ${label}`),
  ];
}

function recordLines(before, after, match) {
  const sides = SIDES.filter((side) => differ(before.lineups?.[side], after.lineups?.[side]));
  return [
    ...sides.map((side) => `Distinta ${teamOn(match, side).shortName}`),
    "referee" in after && `Arbitro: ${after.referee ?? "tolto"}`,
    after.minutesOverrides && "Minuti giocati",
    after.ratings && (Object.keys(after.ratings).length > 0 ? "Pagelle" : "Tolte le pagelle"),
    after.doubledEvents &&
      (after.doubledEvents.length > 0 ? "Evento doppio da chiarire" : "Evento doppio chiarito"),
  ];
}

function shootOutLine({ shootOut }) {
  if (!shootOut) return "Tolti i rigori";
  const lastKick = shootOut.kicks.at(-1);
  return [`Rigori ${formatScore(shootOut)}`, lastKick && describeKick(lastKick)]
    .filter(Boolean)
    .join(" · ");
}

function matchLines(before, after) {
  const has = (...fields) => fields.some((field) => field in after);
  const keepsStatus = before.status === after.status;
  return [
    has("extraTime") && (after.extraTime ? "Supplementari" : "Tolti i supplementari"),
    has("shootOut") && shootOutLine(after),
    keepsStatus && has("clock") && !has("shootOut") && "Cronometro",
    keepsStatus && has("reopened") && (after.reopened ? "Riaperta" : "Correzioni chiuse"),
    has("day") && `Spostata a ${formatLongDay(after.day)}`,
    has("time") && `Orario: ${after.time ?? "da definire"}`,
    has("groundId") && "Campo cambiato",
    has("venue") && !has("groundId") && `Campo: ${after.venue ?? "da definire"}`,
    has("matchday") &&
      `Giornata: ${numberInStage(after.matchday)} (era ${numberInStage(before.matchday)})`,
    has("homeTeamId", "awayTeamId") && "Squadre cambiate",
    has("competitionId") && "Competizione cambiata",
    has("competitionOwnerId", ...PARTS) && "Cambiato chi la segue",
    has("reportPublishedAt") && `Cronaca ${after.reportPublishedAt ? "pubblicata" : "ritirata"}`,
  ];
}

/** What a change in a match's history did, a line for each thing, the weightiest first. */
export function describeChange(change, match, playerNames) {
  const { before, after, cause } = change;
  const lines = [
    CAUSE_LINES[cause],
    standingLine(before.match, after.match),
    ...eventLines(change, match, playerNames),
    ...recordLines(before.record, after.record, match),
    ...matchLines(before.match, after.match),
  ].filter(Boolean);
  return lines.length > 0 ? lines : ["Correzione"];
}
