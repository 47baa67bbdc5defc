import { isUpdate, withUpdatesAmong } from "../../../functions/domain/match/commentary.js";
import {
  isGoal,
  isWhistle,
  scoreFrom,
  scoringTeamId,
} from "../../../functions/domain/match/events.js";
import { sideOf } from "../../../functions/domain/match/sides.js";
import { eventLabelOf, formatScore } from "../../football/matches/labels.js";

/**
 * A match's events in order, each as `{ event, side, caption }`. A whistle has no side, and an own
 * goal stands on the side that it counts for. Each of the reporter's `updates` is only an `event`.
 */
export function timelineEntriesOf(match, events, updates = []) {
  // One goal with no minute makes every score along the way a guess.
  const isSequenceKnown = events.filter(isGoal).every((goal) => goal.minute !== null);

  return withUpdatesAmong(events, updates).map((event, index, inOrder) => {
    if (isUpdate(event)) return { event };

    // The full label would push the score onto two lines.
    const label = event.type === "penaltyGoal" && isSequenceKnown ? "Rigore" : eventLabelOf(event);
    const showsScore = isSequenceKnown && (isGoal(event) || event.type === "periodEnd");
    const score = formatScore(scoreFrom(inOrder.slice(0, index + 1), match));
    return {
      event,
      side: isWhistle(event) ? null : sideOf(match, scoringTeamId(event, match)),
      caption: showsScore ? `${label} · ${score}` : label,
    };
  });
}
