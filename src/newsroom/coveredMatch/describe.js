import { formatMinute } from "../../../functions/domain/match/clock.js";
import { formatFullScore } from "../../../functions/domain/match/resultLabels.js";
import { sideOf, teamOn } from "../../../functions/domain/match/sides.js";
import { PERIOD_WHISTLES } from "../../../functions/domain/match/whistleCommands.js";
import { eventLabelOf, formatScore, kickOutcomeOf } from "../../football/matches/labels.js";
import { formatLongDay } from "../../utils/dates.js";
import { countOf } from "../../utils/numbers.js";

const COMMAND_LABELS = {
  startShootOut: "Inizio dei rigori",
  finish: "Fischio finale",
  setClock: "Cronometro",
  suspend: "Sospensione",
  resume: "Ripresa del gioco",
  reopen: "Riapertura",
  close: "Fine delle correzioni",
  takeBack: "Azzeramento",
  postpone: "Rinvio",
  undoPostponement: "Rinvio annullato",
  setReferee: "Arbitro",
  settleDoubledEvent: "Risposta su un evento doppio",
};

const SCORER_NOTES = { goal: "", penaltyGoal: " (rig.)", ownGoal: " (aut.)" };

const ONE_OF_A_KIND = {
  yellow: "un'ammonizione",
  red: "un'espulsione",
  penaltyMiss: "un rigore sbagliato",
};

/** "un gol", "un'ammonizione": what two phones may both have entered. */
export function oneOfKindOf(doubledEvent) {
  return ONE_OF_A_KIND[doubledEvent.type] ?? "un gol";
}

export function shortNameOf(match, teamId) {
  return teamOn(match, sideOf(match, teamId)).shortName;
}

/** "Gol 23'", or a whistle's name. */
export function describeEvent(event) {
  const hasMinute = event.teamId !== null && event.minute !== null;
  return hasMinute ? `${eventLabelOf(event)} ${formatMinute(event)}` : eventLabelOf(event);
}

/** "Mario Rossi (rig.)" */
export function describeScorer({ type, playerName }) {
  return `${playerName ?? "Senza nome"}${SCORER_NOTES[type]}`;
}

/** "3° rigore segnato" */
export function describeKick(kick) {
  return `${kick.number}° rigore ${kickOutcomeOf(kick)}`;
}

/** What the outbox calls a command. It takes the state before the command, and the `people` after. */
export function describeCommand(command, { match, record }, people) {
  if (command.type in PERIOD_WHISTLES) return eventLabelOf(PERIOD_WHISTLES[command.type]);

  switch (command.type) {
    case "addKick":
      return `${describeKick(command)} · ${teamOn(match, command.side).shortName}`;
    case "addEvent":
      return `${describeEvent(command.event)} · ${shortNameOf(match, command.event.teamId)}`;
    case "editEvent":
      return [`Modifica di ${describeEvent(command.event)}`, people[command.event.playerId]?.name]
        .filter(Boolean)
        .join(" · ");
    case "removeEvent": {
      const removed = record.events.find(({ id }) => id === command.eventId);
      return removed ? `Annullamento di ${describeEvent(removed)}` : "Annullamento";
    }
    case "recordResult":
      return `Risultato ${formatFullScore(command)}`;
    case "award":
      return command.awarded ? `A tavolino ${formatScore(command.awarded)}` : "Decisione tolta";
    case "reschedule":
      return `Recupero ${formatLongDay(command.day)}`;
    case "move":
      return [`Spostata a ${formatLongDay(command.day)}`, command.time, command.venue]
        .filter(Boolean)
        .join(" · ");
    case "setLineup":
      return `Distinta ${teamOn(match, command.side).shortName}`;
    case "overrideMinutes":
      return `Minuti di ${record.people[command.playerId]?.name ?? "un giocatore"}`;
    default:
      return COMMAND_LABELS[command.type];
  }
}

/** "11 titolari · 7 in panchina" */
export function describeLineup({ players }) {
  const starterCount = players.filter(({ starter }) => starter).length;
  return `${countOf(starterCount, "titolare", "titolari")} · ${players.length - starterCount} in panchina`;
}
