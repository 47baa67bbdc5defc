import { invalidInput, notPossibleNow } from "../refusal.js";
import { MINUTE } from "../time.js";
import { allowsExtraTime, allowsShootOut, NO_EXTRA_TIME, NO_SHOOT_OUT } from "./deciders.js";
import { isWhistle, newEvent } from "./events.js";
import { NOT_PLAYED } from "./fixture.js";
import { withEvent, withMatch, withRecord } from "./matchRecord.js";
import { fullLengthOf, lastMinuteOf, lastPeriodOf, minutesBeforePeriod } from "./periods.js";
import { isShootOutOver, shootOutFrom } from "./shootOut.js";
import {
  isLive,
  LIVE_STATUSES,
  requireLiveCoverage,
  requireStatus,
  UNDER_WAY_STATUSES,
} from "./status.js";

/** The whistle that each of these commands blows. */
export const PERIOD_WHISTLES = {
  start: { type: "periodStart", period: 1 },
  endFirstHalf: { type: "periodEnd", period: 1 },
  startSecondHalf: { type: "periodStart", period: 2 },
  endRegularTime: { type: "periodEnd", period: 2 },
  startExtraTime: { type: "periodStart", period: 3 },
  endFirstExtraHalf: { type: "periodEnd", period: 3 },
  startSecondExtraHalf: { type: "periodStart", period: 4 },
};

const PERIOD_NAMES = {
  1: "primo tempo",
  2: "secondo tempo",
  3: "primo supplementare",
  4: "secondo supplementare",
};

// A whistle keeps the clock that it replaced, so that undoing it can put that clock back.
function blow(state, command, whistle, changes) {
  const event = newEvent(command, { ...whistle, clockBefore: state.match.clock });
  return withMatch(withEvent(state, event), changes);
}

function runningClock(period, command) {
  return { period, startedAt: command.at, stoppedAt: null };
}

function stoppedClock(match, command) {
  return { ...match.clock, stoppedAt: match.clock.stoppedAt ?? command.at };
}

export function start(state, command) {
  requireStatus(state.match, ["scheduled"], "darle inizio");
  requireLiveCoverage(state.match);
  const whistle = { type: "periodStart", period: 1, minute: 0 };
  const clock = runningClock(1, command);
  return blow(state, command, whistle, { status: "live", homeScore: 0, awayScore: 0, clock });
}

function requireClockIn(period, match, action) {
  if (match.shootOut) throw notPossibleNow(`La partita è ai rigori: non puoi ${action}.`);
  if (match.clock.period === period) return;
  const reached = PERIOD_NAMES[match.clock.period];
  throw notPossibleNow(`La partita è arrivata al ${reached}: non puoi ${action}.`);
}

function endOf(period, state, command, changes) {
  const { match } = state;
  const action = `chiudere il ${PERIOD_NAMES[period]}`;
  requireStatus(match, ["live"], action);
  requireClockIn(period, match, action);
  const whistle = { type: "periodEnd", period, minute: lastMinuteOf(match, period) };
  return blow(state, command, whistle, { ...changes, clock: stoppedClock(match, command) });
}

export function endPeriod(state, command) {
  return endOf(PERIOD_WHISTLES[command.type].period, state, command, { status: "halftime" });
}

export function startPeriod(state, command) {
  const { match } = state;
  const { type, period } = PERIOD_WHISTLES[command.type];
  const action = `iniziare il ${PERIOD_NAMES[period]}`;
  requireStatus(match, ["halftime"], action);
  requireClockIn(period - 1, match, action);
  const whistle = { type, period, minute: minutesBeforePeriod(match, period) + 1 };
  return blow(state, command, whistle, { status: "live", clock: runningClock(period, command) });
}

// Neither of the next two asks for a level tie: the referee knows better than a score that may lack
// a goal, or that counts one of another phone's twice.

/** The second half ends, and extra time is to follow. */
export function endRegularTime(state, command) {
  if (!allowsExtraTime(state.match)) throw notPossibleNow(NO_EXTRA_TIME);
  return endOf(2, state, command, { status: "halftime", extraTime: true });
}

/** The last period ends. The match stays live, with its clock stopped. */
export function startShootOut(state, command) {
  if (!allowsShootOut(state.match)) throw notPossibleNow(NO_SHOOT_OUT);
  return endOf(lastPeriodOf(state.match), state, command, { shootOut: shootOutFrom([]) });
}

/** With an `endMinute` the match ended there. With none it was played in full, whatever the clock. */
export function finish(state, command) {
  const { match } = state;
  requireStatus(match, ["live"], "dare il fischio finale");
  if (match.shootOut && !isShootOutOver(match.shootOut.kicks)) {
    throw notPossibleNow("I rigori non sono ancora finiti.");
  }
  const fullLength = fullLengthOf(match);
  const minute = Math.min(command.endMinute ?? fullLength, fullLength);
  const endedEarly = minute < fullLength;
  const whistle = { type: "final", period: match.clock.period, minute, endedEarly };
  return blow(state, command, whistle, { status: "finished", clock: stoppedClock(match, command) });
}

export function setClock(state, { minute, at }) {
  const { match } = state;
  requireStatus(match, ["live"], "regolare il cronometro");
  const { period } = match.clock;
  const minutesBefore = minutesBeforePeriod(match, period);
  if (minute < minutesBefore) {
    throw invalidInput(`Il ${PERIOD_NAMES[period]} comincia dal ${minutesBefore + 1}'.`, "minute");
  }
  const startedAt = at - Math.max(0, minute - minutesBefore - 1) * MINUTE;
  return withMatch(state, { clock: { ...match.clock, startedAt } });
}

export function suspend(state, command) {
  requireStatus(state.match, LIVE_STATUSES, "sospenderla");
  return withMatch(state, { status: "suspended", clock: stoppedClock(state.match, command) });
}

export function resume(state, { at }) {
  requireStatus(state.match, ["suspended"], "riprenderla");
  requireLiveCoverage(state.match);
  if (state.match.shootOut) return withMatch(state, { status: "live" });
  if (lastWhistleOf(state.record).type === "periodEnd") {
    return withMatch(state, { status: "halftime" });
  }
  const { period, startedAt, stoppedAt } = state.match.clock;
  const clock = { period, startedAt: startedAt + at - stoppedAt, stoppedAt: null };
  return withMatch(state, { status: "live", clock });
}

/** Whether a match under way has already been moved as a command would move it. */
export function wasAlreadyBlown({ type }, { match, record }) {
  if (!UNDER_WAY_STATUSES.includes(match.status)) return false;
  if (type === "suspend") return !isLive(match);
  if (type === "resume") return isLive(match);
  if (type === "startShootOut") return Boolean(match.shootOut);

  const whistle = PERIOD_WHISTLES[type];
  const isSame = (event) => event.type === whistle.type && event.period === whistle.period;
  return Boolean(whistle) && record.events.some(isSame);
}

function lastWhistleOf(record) {
  return record.events.filter(isWhistle).at(-1);
}

// Extra time or a shoot-out that was only typed in afterwards goes with the result.
function matchBeforeFinal({ clockBefore: clock }, { match, record }) {
  if (match.awarded) throw notPossibleNow("Togli prima il risultato a tavolino.");
  if (!record.events.some(({ type }) => type === "periodStart")) {
    throw notPossibleNow("La partita non è mai stata in diretta: torna indietro dalla Cronologia.");
  }
  requireLiveCoverage(match);
  const shootOut = clock.stoppedAt && shootOutFrom(match.shootOut?.kicks ?? []);
  return { status: "live", reopened: false, clock, extraTime: clock.period > 2, shootOut };
}

function matchBefore(whistle, state) {
  if (whistle.type === "final") return matchBeforeFinal(whistle, state);

  const { match, record } = state;
  requireStatus(match, LIVE_STATUSES, "annullare l'inizio o la fine di un tempo");
  if (whistle.type === "periodEnd") {
    if (match.shootOut?.kicks.length > 0)
      throw notPossibleNow("Annulla prima i rigori già tirati.");
    const extraTime = whistle.period > 2;
    return { status: "live", clock: whistle.clockBefore, extraTime, shootOut: null };
  }
  if (whistle.period > 1) return { status: "halftime", clock: whistle.clockBefore };

  if (record.events.length > 1) {
    throw notPossibleNow("Per annullare il calcio d'inizio togli prima gli altri eventi.");
  }
  return NOT_PLAYED;
}

export function undoWhistle(state, whistle) {
  if (whistle !== lastWhistleOf(state.record)) {
    throw notPossibleNow("Puoi annullare solo l'ultimo fischio dell'arbitro.");
  }
  const events = state.record.events.filter((event) => event !== whistle);
  return withMatch(withRecord(state, { events }), matchBefore(whistle, state));
}
