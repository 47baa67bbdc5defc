import { ColleaguePickerSheet } from "./ColleaguePickerSheet.js";
import { PickerTaskRow } from "./PickerTaskRow.js";
import { useDeskMutation } from "./useDeskMutation.js";

const CONSEQUENCES = {
  competition: "Non potrai più modificare la competizione né le sue partite.",
  team: "Non potrai più modificare la squadra né i suoi giocatori.",
  player: "Non potrai più modificare questo giocatore.",
  match: "Non potrai più lavorare alla tua parte di questa partita.",
  column: "Non potrai più modificare questa rubrica.",
};

/** Lets the owner of a document hand it to a colleague. `kind` is a key of CONSEQUENCES. */
export function HandOverRow({ kind, id, onDone }) {
  const handOver = useDeskMutation("handOver");

  function taskFor(colleague) {
    return {
      question: {
        title: `Passare a ${colleague.displayName}?`,
        message: CONSEQUENCES[kind],
        confirmLabel: "Passa",
      },
      run: () => handOver.mutateAsync({ kind, id, toEditorId: colleague.id }),
      done: `Ora se ne occupa ${colleague.displayName}.`,
      onDone: () => onDone?.(),
    };
  }

  return (
    <PickerTaskRow
      icon="arrow-redo-outline"
      title="Passa a un collega"
      Picker={ColleaguePickerSheet}
      pickerTitle="Passa a un collega"
      taskFor={taskFor}
    />
  );
}
