import { minuteAt } from "../../../functions/domain/match/clock.js";
import { allowsExtraTime, allowsShootOut } from "../../../functions/domain/match/deciders.js";
import {
  fullLengthOf,
  lastMinuteOf,
  lastPeriodOf,
} from "../../../functions/domain/match/periods.js";
import { verdictNoteOf } from "../../../functions/domain/match/resultLabels.js";
import { decideTie } from "../../../functions/domain/match/tie.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { scorelineOf } from "../../football/matches/labels.js";

// A whistle of the Console is `{ type, label, question }`. One key blows them all, so one that comes
// too early is asked about: it may be a slip of the thumb.

const MIN_INTERVAL = MINUTE;
const MAX_MINUTES_EARLY = 5;

/** By the period that has just ended. */
export const RESTARTS = {
  1: { type: "startSecondHalf", label: "Inizio 2° tempo" },
  2: { type: "startExtraTime", label: "Inizio 1° suppl." },
  3: { type: "startSecondExtraHalf", label: "Inizio 2° suppl." },
};

const HALF_ENDS = {
  1: { type: "endFirstHalf", label: "Fine 1° tempo" },
  3: { type: "endFirstExtraHalf", label: "Fine 1° suppl." },
};

const DECIDERS = {
  extraTime: { type: "endRegularTime", label: "Supplementari" },
  shootOut: { type: "startShootOut", label: "Rigori" },
};

const EARLY_RESTART_QUESTION = {
  title: "Iniziare già il secondo tempo?",
  message: "Il primo è appena finito.",
  confirmLabel: "Inizia",
};

const UNDECIDED_SENTENCES = {
  secondLeg: "La sfida si decide al ritorno.",
  firstLeg: "Manca il risultato dell'andata: supplementari e rigori sono in «Altre azioni».",
  shootOut: "La sfida resta in parità, in attesa dei rigori.",
};

function consequenceOf(finished) {
  if (!finished.tie) return "Il risultato va in classifica e a chi segue le squadre.";
  return UNDECIDED_SENTENCES[decideTie(finished).needs] ?? `${verdictNoteOf(finished)}.`;
}

function earlyFinishQuestionOf(match, minute) {
  return {
    title: `È finita al minuto ${minute}?`,
    message: `${scorelineOf(match)}. Da questa risposta dipendono i minuti dei giocatori.`,
    options: [
      { label: "Giocata per intero", value: [{ type: "finish" }] },
      { label: `Finita dopo ${minute}'`, value: [{ type: "finish", endMinute: minute }] },
    ],
  };
}

export function finishQuestionOf({ match, record }, now) {
  const eventMinutes = record.events.map(({ minute }) => minute ?? 0);
  const minute = Math.max(minuteAt(match, now).minute, ...eventMinutes);
  const isEarly = fullLengthOf(match) - minute > MAX_MINUTES_EARLY;
  if (isEarly) return earlyFinishQuestionOf(match, minute);

  const finished = { ...match, status: "finished" };
  return {
    title: "Fischio finale?",
    message: `${scorelineOf(finished)}. ${consequenceOf(finished)}`,
    confirmLabel: "È finita",
  };
}

function finalWhistleOf(state, now) {
  return { type: "finish", label: "Fischio finale", question: finishQuestionOf(state, now) };
}

function asPeriodEnd(whistle, match, now) {
  const { period } = match.clock;
  const { minute } = minuteAt(match, now);
  const question = {
    title: period === 1 ? "Chiudere già il primo tempo?" : "Chiudere già questo tempo?",
    message: `Il cronometro segna ${minute}'.`,
    confirmLabel: "Chiudi il tempo",
  };
  return { ...whistle, question: minute < lastMinuteOf(match, period) ? question : null };
}

/** The whistle that a live match is due. */
export function nextWhistleOf(state, now) {
  const { match } = state;
  const { period, stoppedAt } = match.clock;
  if (match.status === "halftime") {
    // In extra time the sides only change ends.
    const isEarly = period === 1 && now - stoppedAt < MIN_INTERVAL;
    return { ...RESTARTS[period], question: isEarly ? EARLY_RESTART_QUESTION : null };
  }
  const periodEnd = HALF_ENDS[period] ?? DECIDERS[decideTie(match)?.needs];
  if (match.shootOut || !periodEnd) return finalWhistleOf(state, now);
  return asPeriodEnd(periodEnd, match, now);
}

/** What the referee may blow instead of the whistle that is due. */
export function otherWhistlesOf(state, now) {
  const { match } = state;
  if (match.status !== "live" || match.shootOut) return [];

  const final = finalWhistleOf(state, now);
  if (match.clock.period < lastPeriodOf(match))
    return [{ ...final, label: "Fischio finale anticipato" }];

  const mayBeLevel = Boolean(decideTie(match)?.needs);
  const deciders = [
    mayBeLevel && !match.extraTime && allowsExtraTime(match) && DECIDERS.extraTime,
    mayBeLevel && allowsShootOut(match) && DECIDERS.shootOut,
  ].filter(Boolean);
  const due = nextWhistleOf(state, now);
  return [...deciders.map((decider) => asPeriodEnd(decider, match, now)), final].filter(
    ({ type }) => type !== due.type,
  );
}
