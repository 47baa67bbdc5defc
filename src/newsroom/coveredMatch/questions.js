// What the phone's own dialog asks before an act that readers would notice.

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
