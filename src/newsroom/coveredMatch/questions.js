import { minuteAt } from "../../../functions/domain/match/clock.js";
import { lastMinuteOf } from "../../../functions/domain/match/periods.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { scorelineOf } from "../../football/matches/labels.js";

// What the phone's own dialog asks before an act that readers would notice.

const MIN_INTERVAL = MINUTE;
const MAX_MINUTES_EARLY = 5;

export const REMOVE_EVENT_QUESTION = {
  title: "Togliere l'evento?",
  message: "Risultato, classifica e minuti giocati vengono ricalcolati.",
  confirmLabel: "Togli",
  destructive: true,
};

export const SUSPEND_QUESTION = {
  title: "Sospendere la partita?",
  message: "Il cronometro si ferma finché non la riprendi.",
  confirmLabel: "Sospendi",
};

export const TAKE_BACK_QUESTION = {
  title: "Azzerare la partita?",
  message:
    "Torna da giocare, senza risultato, eventi e pagelle: puoi ripristinarli dalla Cronologia. Le distinte restano.",
  confirmLabel: "Azzera",
  destructive: true,
};

export const UNDO_FINAL_QUESTION = {
  title: "Annullare il fischio finale?",
  message: "La partita torna in diretta con il suo cronometro ed esce dalla classifica.",
  confirmLabel: "Torna in diretta",
  cancelLabel: "No",
};

const UNDO_START_QUESTION = {
  title: "Annullare il calcio d'inizio?",
  message: "La partita esce dalla diretta e torna da giocare.",
  confirmLabel: "Non è iniziata",
  cancelLabel: "No",
};

export function undoQuestionOf(event) {
  return event.type === "periodStart" && event.period === 1 ? UNDO_START_QUESTION : null;
}

/**
 * The whistle that a live match is due, as `{ type, label, question }`. One key blows them all, so
 * a whistle that comes too early is asked about: it may be a slip of the thumb.
 */
export function nextWhistleOf(state, now) {
  const { match } = state;
  if (match.status === "halftime") {
    const isEarly = now - match.clock.stoppedAt < MIN_INTERVAL;
    const question = {
      title: "Iniziare già il secondo tempo?",
      message: "Il primo è appena finito.",
      confirmLabel: "Inizia",
    };
    return {
      type: "startSecondHalf",
      label: "Inizio 2° tempo",
      question: isEarly ? question : null,
    };
  }
  if (match.clock.period === 1) {
    const { minute } = minuteAt(match, now);
    const question = {
      title: "Chiudere già il primo tempo?",
      message: `Il cronometro segna ${minute}'.`,
      confirmLabel: "Chiudi il tempo",
    };
    return {
      type: "endFirstHalf",
      label: "Fine 1° tempo",
      question: minute < lastMinuteOf(match, 1) ? question : null,
    };
  }
  return { type: "finish", label: "Fischio finale", question: finishQuestionOf(state, now) };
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
  const isEarly = match.competition.matchLength - minute > MAX_MINUTES_EARLY;
  if (isEarly) return earlyFinishQuestionOf(match, minute);

  return {
    title: "Fischio finale?",
    message: `${scorelineOf(match)}. Il risultato va in classifica e a chi segue le squadre.`,
    confirmLabel: "È finita",
  };
}
