import { useMutation } from "@tanstack/react-query";
import { useToast } from "../../components/Toast.js";
import { useCall } from "../../hooks/useServer.js";
import { ColleaguePickerSheet } from "./ColleaguePickerSheet.js";
import { PickerTaskRow } from "./PickerTaskRow.js";

export const CONSEQUENCES = {
  competition: "Non potrai più modificare la competizione né le sue partite.",
  ground: "Non potrai più modificare questo campo.",
  club: "Non potrai più modificarne nome, stemma e campo. Le sue squadre restano a chi le cura.",
  team: "Non potrai più modificare la squadra né i suoi giocatori.",
  player: "Non potrai più modificare questo giocatore.",
  match: "Non potrai più lavorare alla tua parte di questa partita.",
  column: "Non potrai più modificare questa rubrica.",
};

/** Lets the owner of a document hand it to a colleague. `kind` is a key of CONSEQUENCES. */
export function HandOverRow({ kind, id, onDone }) {
  const call = useCall();
  const toast = useToast();
  const handOver = useMutation({
    mutationFn: (colleague) => call("newsroom.handOver", { kind, id, toEditorId: colleague.id }),
    onSuccess(reply, colleague) {
      toast(`Ora se ne occupa ${colleague.displayName}.`);
      onDone();
    },
  });
  const questionFor = (colleague) => ({
    title: `Passare a ${colleague.displayName}?`,
    message: CONSEQUENCES[kind],
    confirmLabel: "Passa",
  });

  return (
    <PickerTaskRow
      icon="arrow-redo-outline"
      title="Passa a un collega"
      Picker={ColleaguePickerSheet}
      pickerTitle="Passa a un collega"
      questionFor={questionFor}
      mutation={handOver}
    />
  );
}
