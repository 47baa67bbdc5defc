import { invalidInput, notPossibleNow } from "../refusal.js";
import { versionAfter } from "../versioning.js";
import { hasExtraTimeEvents, requirePossibleDeciders } from "./deciders.js";
import { goalsOf, newEvent } from "./events.js";
import { kickoffFieldsOf, NOT_PLAYED } from "./fixture.js";
import { withMatch, withRecord } from "./matchRecord.js";
import { otherSide, SIDES, teamIdOn, teamOn } from "./sides.js";
import { isDescribedGoal, isUntimedGoal } from "./statedResult.js";
import { requireOpenEvents, requireStatus, UNDER_WAY_STATUSES } from "./status.js";

/** The goals with no minute that bring a side up to its score. What is known of them is kept. */
function untimedGoalsFor(side, { match, record }, command) {
  const scoreField = `${side}Score`;
  const team = teamOn(match, side);
  const stored = goalsOf(team.id, record.events, match);
  const timedCount = stored.filter((goal) => !isUntimedGoal(goal)).length;
  const known = (command.scorers?.[side] ?? stored.filter(isUntimedGoal)).filter(isDescribedGoal);

  const detailedCount = timedCount + known.length;
  if (detailedCount > command[scoreField]) {
    const message = `${team.name} ha ${detailedCount} gol con minuto o marcatore, più del risultato.`;
    throw invalidInput(message, scoreField);
  }
  return Array.from({ length: command[scoreField] - timedCount }, (_, index) => {
    const { type, playerId } = known[index] ?? { type: "goal", playerId: null };
    const teamId = teamIdOn(match, type === "ownGoal" ? otherSide(side) : side);
    return newEvent(command, { id: `${command.id}-${side}-${index}`, type, playerId, teamId });
  });
}

/** The kicks that were tapped are kept, since the rest of them may still arrive. */
function resultStatedBy({ homeScore, awayScore, extraTime, shootOut }, { match, record }) {
  return {
    homeScore,
    awayScore,
    extraTime: extraTime ?? hasExtraTimeEvents(record),
    shootOut: shootOut && { ...shootOut, kicks: match.shootOut?.kicks ?? [] },
  };
}

export function recordResult(state, command) {
  const { match, record } = state;
  requireStatus(match, ["scheduled", ...UNDER_WAY_STATUSES, "finished"], "inserire il risultato");
  if (match.awarded && match.awarded.statusBefore !== "finished") {
    throw notPossibleNow("La partita è stata decisa a tavolino: togli prima quella decisione.");
  }
  const wasCoveredLive = match.clock !== null;
  if (wasCoveredLive) requireOpenEvents(match);

  const result = resultStatedBy(command, state);
  requirePossibleDeciders(state, result);
  const events = [
    ...record.events.filter((event) => !isUntimedGoal(event)),
    ...SIDES.flatMap((side) => untimedGoalsFor(side, state, command)),
  ];
  return withMatch(withRecord(state, { events }), { status: "finished", ...result });
}

export function award(state, { awarded }) {
  const { match } = state;
  requireStatus(match, ["scheduled", "postponed", "suspended", "finished"], "deciderla a tavolino");
  if (awarded) {
    // `statusBefore` is where the match returns if the decision is overturned.
    const statusBefore = match.awarded?.statusBefore ?? match.status;
    return withMatch(state, { status: "finished", awarded: { ...awarded, statusBefore } });
  }
  const status = match.awarded?.statusBefore ?? match.status;
  return withMatch(state, { status, awarded: null, reopened: false });
}

export function reopen(state) {
  requireStatus(state.match, ["finished"], "riaprirla");
  if (state.match.homeScore === null) {
    throw notPossibleNow("La partita è stata decisa a tavolino senza essere giocata.");
  }
  return withMatch(state, { reopened: true });
}

export function close(state) {
  requireStatus(state.match, ["finished"], "chiudere le correzioni");
  return withMatch(state, { reopened: false });
}

function cleared(state) {
  return withMatch(
    withRecord(state, { events: [], doubledEvents: [], minutesOverrides: {}, ratings: {} }),
    { ...NOT_PLAYED, extraTime: false, shootOut: null },
  );
}

export function takeBack(state) {
  requireStatus(state.match, [...UNDER_WAY_STATUSES, "finished"], "azzerarla");
  return cleared(state);
}

export function postpone(state) {
  requireStatus(state.match, ["scheduled"], "rinviarla");
  return withMatch(state, { status: "postponed" });
}

/** A postponed match is to be played on its day again. Format 1 did not keep a recovery's. */
export function undoPostponement(state) {
  const { match, record } = state;
  if (match.status === "scheduled" && match.isRecovery) {
    const earlier = record.postponedFrom ?? { ...match, isRecovery: false };
    return withMatch(withRecord(state, { postponedFrom: null }), {
      ...kickoffFieldsOf(earlier),
      ...versionAfter(match),
      isRecovery: earlier.isRecovery,
    });
  }
  requireStatus(match, ["postponed"], "annullarne il rinvio");
  return withMatch(state, { status: "scheduled" });
}

/** A suspended match waits for its new day with its clock and score, unless it starts afresh. */
export function reschedule(state, command) {
  const { match } = state;
  requireStatus(match, ["postponed", "suspended"], "fissarne il recupero");
  const goesOn = match.status === "suspended" && !command.fromStart;
  const isRecovery = match.isRecovery || command.day !== match.day;
  const changes = { ...kickoffFieldsOf(command), isRecovery, ...versionAfter(match) };
  const earlier = { day: match.day, time: match.time, isRecovery: match.isRecovery };
  const postponedFrom = match.status === "postponed" ? earlier : null;
  return withMatch(withRecord(goesOn ? state : cleared(state), { postponedFrom }), changes);
}

/** Gives a match another kick-off, and with a `venue` another place. A postponed one is recovered. */
export function move(state, command) {
  const { match } = state;
  const { venue } = command;
  const moved =
    match.status === "postponed"
      ? reschedule(state, command)
      : withMatch(state, { ...kickoffFieldsOf(command), ...versionAfter(match) });
  return venue ? withMatch(moved, { venue, groundId: null, ground: null }) : moved;
}
