import { formatFullScore } from "../../../functions/domain/match/resultLabels.js";
import { formatTerms } from "../../football/discipline/labels.js";
import { colors } from "../../theme/tokens.js";
import { formatShortDay } from "../../utils/dates.js";
import { countOf } from "../../utils/numbers.js";

/** In the order in which they are shown. One tap accepts all that `isSure`. */
export const GROUPS = {
  refused: { words: ["non salvato", "non salvati"] },
  result: { words: ["risultato nuovo", "risultati nuovi"], color: colors.green, isSure: true },
  different: { words: ["diverso dal nostro", "diversi dai nostri"], color: colors.red },
  change: { words: ["variazione", "variazioni"], color: colors.cyan, isSure: true },
  sanction: { words: ["provvedimento", "provvedimenti"], color: colors.cyan, isSure: true },
  doubt: { words: ["dubbio", "dubbi"], color: colors.amber },
  colleague: { words: ["per un collega", "per i colleghi"], color: colors.cyan, isSure: true },
  known: { words: ["già salvato", "già salvati"], color: colors.secondary },
  notOwn: {
    words: ["provvedimento di un collega", "provvedimenti dei colleghi"],
    color: colors.secondary,
  },
  passedOver: { words: ["riga ignorata", "righe ignorate"] },
};

const GOAL_NOTES = { goal: "", penaltyGoal: " (rig.)", ownGoal: " (aut.)" };

export function countLabelOf(group, count) {
  return countOf(count, ...GROUPS[group].words);
}

export function titleOf({ homeName, awayName }) {
  return `${homeName} – ${awayName}`;
}

export function kickoffLabelOf({ day, time }, today) {
  return [formatShortDay(day, today), time].filter(Boolean).join(" ");
}

export function factLabelOf(fact) {
  if (fact.kind === "result") return formatFullScore(fact);
  if (fact.kind === "postponed") return "Rinviata";
  return fact.wasPostponed ? "Recupero" : "Spostata";
}

/** The match or the person that an option is about. */
export function subjectOf({ match, sanction, birthYear }) {
  return sanction ? [sanction.name, birthYear].filter(Boolean).join(" ") : titleOf(match);
}

/** What an option stores, in a few words. */
export function newsOf({ fact, sanction }, today) {
  return sanction ? formatTerms(sanction, today).toLowerCase() : factLabelOf(fact);
}

export function competitionNameOf(option) {
  return (option.match ?? option).competitionName;
}

/** What an option stores besides its label, a line for each thing. */
export function detailsOf({ fact, match, scorers = [] }, today) {
  const isMoved = fact?.kind === "result" && fact.day && fact.day !== match.day;
  return [
    fact?.kind === "change" &&
      `Si gioca ${kickoffLabelOf({ day: fact.day, time: fact.time ?? match.time }, today)}`,
    fact?.venue && `Campo: ${fact.venue}`,
    isMoved && `Giocata ${formatShortDay(fact.day, today)}`,
    scorers.length > 0 &&
      `Reti: ${scorers.map(({ name, type }) => name + GOAL_NOTES[type]).join(", ")}`,
  ].filter(Boolean);
}

export function spellingNoteOf({ spelling, match }) {
  const name = spelling.teamId === match.homeTeamId ? match.homeName : match.awayName;
  return `D'ora in poi «${spelling.text}» è ${name}.`;
}
