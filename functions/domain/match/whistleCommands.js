import { invalidInput, notPossibleNow } from "../refusal.js";
import { MINUTE } from "../time.js";
import { isWhistle, newEvent } from "./events.js";
import { NOT_PLAYED } from "./fixture.js";
import { withEvent, withMatch, withRecord } from "./matchRecord.js";
import { lastMinuteOf, minutesBeforePeriod } from "./periods.js";
import { LIVE_STATUSES, requireStatus } from "./status.js";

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
  if (!state.match.competition.liveCovered) {
    throw notPossibleNow("Questa competizione non ha la diretta: inserisci il risultato finale.");
  }
  const whistle = { type: "periodStart", period: 1, minute: 0 };
  const clock = runningClock(1, command);
  return blow(state, command, whistle, { status: "live", homeScore: 0, awayScore: 0, clock });
}

export function endFirstHalf(state, command) {
  const { match } = state;
  requireStatus(match, ["live"], "chiudere il primo tempo");
  if (match.clock.period !== 1) throw notPossibleNow("Il primo tempo è già finito.");

  const whistle = { type: "periodEnd", period: 1, minute: lastMinuteOf(match, 1) };
  return blow(state, command, whistle, { status: "halftime", clock: stoppedClock(match, command) });
}

export function startSecondHalf(state, command) {
  requireStatus(state.match, ["halftime"], "iniziare il secondo tempo");
  const whistle = { type: "periodStart", period: 2, minute: lastMinuteOf(state.match, 1) + 1 };
  return blow(state, command, whistle, { status: "live", clock: runningClock(2, command) });
}

/** With an `endMinute` the match ended there. With none it was played in full, whatever the clock. */
export function finish(state, command) {
  const { match } = state;
  requireStatus(match, ["live"], "dare il fischio finale");
  const { matchLength } = match.competition;
  const minute = Math.min(command.endMinute ?? matchLength, matchLength);
  const endedEarly = minute < matchLength;
  const whistle = { type: "final", period: match.clock.period, minute, endedEarly };
  return blow(state, command, whistle, { status: "finished", clock: stoppedClock(match, command) });
}

export function setClock(state, { minute, at }) {
  const { match } = state;
  requireStatus(match, ["live"], "regolare il cronometro");
  const minutesBefore = minutesBeforePeriod(match, match.clock.period);
  if (minute < minutesBefore) {
    throw invalidInput(`Il secondo tempo comincia dal ${minutesBefore + 1}'.`, "minute");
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
  if (lastWhistleOf(state.record).type === "periodEnd") {
    return withMatch(state, { status: "halftime" });
  }
  const { period, startedAt, stoppedAt } = state.match.clock;
  const clock = { period, startedAt: startedAt + at - stoppedAt, stoppedAt: null };
  return withMatch(state, { status: "live", clock });
}

function lastWhistleOf(record) {
  return record.events.filter(isWhistle).at(-1);
}

function matchBefore(whistle, { match, record }) {
  if (whistle.type === "final") {
    if (match.awarded) throw notPossibleNow("Togli prima il risultato a tavolino.");
    return { status: "live", reopened: false, clock: whistle.clockBefore };
  }
  requireStatus(match, LIVE_STATUSES, "annullare l'inizio o la fine di un tempo");
  if (whistle.type === "periodEnd") return { status: "live", clock: whistle.clockBefore };
  if (whistle.period === 2) return { status: "halftime", clock: whistle.clockBefore };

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
