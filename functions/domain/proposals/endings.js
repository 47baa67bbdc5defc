import { applyCommand } from "../match/applyCommand.js";
import { allowsExtraTime, hasExtraTimeEvents, takesShootOut } from "../match/deciders.js";
import { recomputeMatch, withMatch } from "../match/matchRecord.js";
import { minutesBeforePeriod, periodOf } from "../match/periods.js";
import { isShootOutOver, kickOf, shootOutFrom } from "../match/shootOut.js";
import { haveSameScore } from "../match/statedResult.js";
import { decideTie } from "../match/tie.js";
import { MINUTE } from "../time.js";

// A finished match takes no whistle and no kick. These give it what a proposal's would have told.

function goesToExtraTime({ match }, commands) {
  return allowsExtraTime(match) && commands.some(({ type }) => type === "startExtraTime");
}

/** The shoot-out that a proposal's kicks bring to its end, after those that arrived; or null. */
function tappedShootOut({ match }, commands) {
  const tapped = commands.filter(({ type }) => type === "addKick").map(kickOf);
  const isEarlier = (kick) =>
    tapped.every(({ side, number }) => side !== kick.side || number > kick.number);
  const kicks = [...(match.shootOut?.kicks ?? []).filter(isEarlier), ...tapped];
  return tapped.length > 0 && isShootOutOver(kicks) ? shootOutFrom(kicks) : null;
}

export function reachesTheEnd(state, commands) {
  return commands.some(({ type }) => type === "finish") || tappedShootOut(state, commands) !== null;
}

export function withTappedExtraTime(state, commands) {
  return goesToExtraTime(state, commands) ? withMatch(state, { extraTime: true }) : state;
}

/** The sender's extra time and kicks, as far as they leave the stored result and its winner. */
export function withFittingDeciders(state, commands) {
  const longer = withTappedExtraTime(state, commands);
  const keepsWinner = decideTie(longer.match)?.winnerId === decideTie(state.match)?.winnerId;
  const fitting = keepsWinner ? longer : state;

  const shootOut = tappedShootOut(state, commands);
  const stored = state.match.shootOut;
  const keepsScore = shootOut && stored && haveSameScore(shootOut, stored);
  return keepsScore ? withMatch(fitting, { shootOut }) : fitting;
}

/** The sender's extra time and shoot-out. The `stored` match's stand only beside its own score. */
export function withSendersDeciders(state, stored, commands) {
  const standing = haveSameScore(state.match, stored) ? stored : {};
  const extraTime =
    standing.extraTime || goesToExtraTime(state, commands) || hasExtraTimeEvents(state.record);
  const isLevel = takesShootOut(state.match, { extraTime });
  const shootOut = isLevel && (tappedShootOut(state, commands) ?? standing.shootOut);
  return recomputeMatch(withMatch(state, { extraTime, shootOut }));
}

/** An early final whistle sets the players' minutes. */
export function withEarlyEnd(state, commands, circumstances) {
  const { match, record } = state;
  const finish = commands.find(({ type, endMinute }) => type === "finish" && endMinute);
  if (!finish || match.awarded || match.shootOut) return state;

  const period = periodOf(match, finish.endMinute);
  const startedAt = finish.at - (finish.endMinute - minutesBeforePeriod(match, period)) * MINUTE;
  const clock = { period, startedAt, stoppedAt: null };
  const unfinished = {
    match: { ...match, status: "live", clock },
    record: { ...record, events: record.events.filter(({ type }) => type !== "final") },
  };
  return applyCommand(unfinished, finish, circumstances);
}
