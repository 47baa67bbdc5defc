import { useToast } from "../../components/Toast.js";
import { EntrantPickerSheet } from "../../football/pickers/EntrantPickerSheet.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { Menu, TaskRow } from "../desk/Menu.js";
import { PickerTaskRow } from "../desk/PickerTaskRow.js";
import { useDeskMutation } from "../desk/useDeskMutation.js";

const QUESTION = {
  message:
    "Restano quelle giocate, affidate, o con distinte, cronaca, foto o video. L'eliminazione non si può annullare.",
  confirmLabel: "Elimina",
  destructive: true,
};

function describe({ deleted, kept }) {
  const counts = [
    countOf(deleted, "partita eliminata", "partite eliminate"),
    kept > 0 && countOf(kept, "protetta", "protette"),
  ];
  return `${counts.filter(Boolean).join(", ")}.`;
}

/** Deletes many of a competition's unplayed matches at once. */
export function FixturesMenu({ competition }) {
  const toast = useToast();
  const deletion = useDeskMutation("deleteFixtures");

  function taskFor(team) {
    const title = `Eliminare le partite da giocare di «${(team ?? competition).name}»?`;
    return {
      question: { ...QUESTION, title },
      run: () => deletion.mutateAsync({ competitionId: competition.id, teamId: team?.id }),
      onDone: (outcome) => toast(describe(outcome)),
    };
  }

  return (
    <Menu label="Partite da giocare">
      <PickerTaskRow
        icon="shield-outline"
        color={colors.red}
        title="Elimina quelle di una squadra"
        subtitle="Se si è ritirata"
        Picker={EntrantPickerSheet}
        pickerTitle="Di quale squadra?"
        pickerProps={{ competition }}
        taskFor={taskFor}
      />
      <TaskRow
        icon="calendar-clear-outline"
        color={colors.red}
        title="Eliminale tutte"
        subtitle="Se il calendario è sbagliato o è stato rifatto"
        {...taskFor(null)}
      />
    </Menu>
  );
}
