import { isGoal, scoringTeamId, timelineOf } from "../../../functions/domain/match/events.js";
import { otherSide, sideOf, teamOn } from "../../../functions/domain/match/sides.js";
import { atMinute, theTeam } from "./grammar.js";

const FINISHES = [
  "con un diagonale rasoterra",
  "di testa, sugli sviluppi di un corner",
  "con un destro dal limite",
  "al termine di una ripartenza",
  "ribadendo in rete una corta respinta",
  "con un tocco sotto misura",
  "con un sinistro sul primo palo",
];

function effectOf(team, goalsFor, goalsAgainst) {
  if (goalsFor + goalsAgainst === 1) return `sblocca il risultato per ${theTeam(team)}`;
  if (goalsFor < goalsAgainst) return `accorcia le distanze per ${theTeam(team)}`;
  if (goalsFor === goalsAgainst) return `firma il pareggio ${theTeam(team, "di")}`;
  if (goalsFor === goalsAgainst + 1) return `porta avanti ${theTeam(team)}`;
  return goalsFor === 2 ? "trova il raddoppio" : `allunga per ${theTeam(team)}`;
}

function goalSentence({ type, minute, playerName }, effect, finish) {
  if (type === "ownGoal")
    return `${atMinute(minute)} una sfortunata autorete di ${playerName} ${effect}`;
  const manner = type === "penaltyGoal" ? "su calcio di rigore" : finish;
  return `${atMinute(minute)} ${playerName} ${effect} ${manner}`;
}

/** A `{ minute, sentence }` for each goal, missed penalty and sending-off, with the running score. */
export function momentsOf({ match, record }) {
  const score = { home: 0, away: 0 };

  function sentenceOf(event) {
    const { type, minute, playerName, teamId } = event;
    const ownTeam = teamOn(match, sideOf(match, teamId));
    if (type === "red")
      return `${atMinute(minute)} ${theTeam(ownTeam)} resta in dieci: rosso a ${playerName}.`;
    if (type === "penaltyMiss")
      return `${atMinute(minute)} ${playerName} spreca un rigore per ${theTeam(ownTeam)}.`;
    if (!isGoal(event)) return null;

    const side = sideOf(match, scoringTeamId(event, match));
    score[side] += 1;
    const effect = effectOf(teamOn(match, side), score[side], score[otherSide(side)]);
    const finish = FINISHES[(record.events.length + score.home + score.away) % FINISHES.length];
    return `${goalSentence(event, effect, finish)}: ${score.home}-${score.away}.`;
  }

  return timelineOf(record)
    .map((event) => ({ minute: event.minute, sentence: sentenceOf(event) }))
    .filter(({ sentence }) => sentence !== null);
}
