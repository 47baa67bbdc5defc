import { Refusal } from "../../../functions/domain/refusal.js";
import { isFault } from "../../lib/errors.js";
import { entriesOfMatch } from "./outboxStore.js";

function stopped(explanation, stoppedEntry, label = "Invio fermo") {
  return { state: "stopped", label, explanation, stoppedEntry };
}

function faultExplanationOf(error) {
  const culprit = error instanceof Refusal ? "Il server" : "L'app";
  return `${culprit} ha avuto un problema: non è il segnale. Tutto resta sul telefono, e l'invio si ripete da solo.`;
}

/**
 * How a match's entries stand: `state` is "sent", "waiting" or "stopped", with a short `label` and
 * an `explanation`. `stoppedEntry` is the entry that holds the others back, if one does.
 */
export function sendingStatusOf(snapshot, matchId) {
  const entries = entriesOfMatch(snapshot, matchId);
  if (entries.length === 0) return { state: "sent", label: "Tutto inviato" };

  const refused = entries.find(({ refusal }) => refusal);
  if (refused) {
    const explanation = `Il server ha rifiutato «${refused.label}»: scegli cosa farne nella pagina della partita.`;
    return stopped(explanation, refused);
  }

  const failure = snapshot.failures[matchId];
  const failed = entries.find(({ id }) => id === failure?.entryId);
  const error = failed ? failure.error : null;
  if (error && isFault(error)) return stopped(faultExplanationOf(error), failed);
  if (error?.reason === "appTooOld") {
    const explanation = "Tutto resta sul telefono, e parte dopo l'aggiornamento dell'app.";
    return stopped(explanation, null, "Aggiorna l'app");
  }
  if (error?.code === "unauthenticated") {
    return stopped("Esci e accedi di nuovo dal Profilo: tutto resta sul telefono.", null);
  }

  const explanation =
    error?.reason === "serverUpgrading"
      ? "Il server si sta aggiornando. L'invio riparte da solo, con l'app aperta."
      : "L'invio parte appena c'è segnale, ma solo con l'app aperta.";
  return { state: "waiting", label: `${entries.length} da inviare`, explanation };
}
