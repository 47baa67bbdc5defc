import { useMutation } from "@tanstack/react-query";
import { useToast } from "../../components/Toast.js";
import { EntrantPickerSheet } from "../../football/pickers/EntrantPickerSheet.js";
import { useCall } from "../../hooks/useServer.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { Menu, TaskRow } from "../desk/Menu.js";
import { PickerTaskRow } from "../desk/PickerTaskRow.js";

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
  const call = useCall();
  const questionFor = ({ name }) => ({
    ...QUESTION,
    title: `Eliminare le partite da giocare di «${name}»?`,
  });
  const deleteFixtures = (team) =>
    call("newsroom.deleteFixtures", { competitionId: competition.id, teamId: team?.id });
  const showOutcome = (outcome) => toast(describe(outcome));
  const teamDeletion = useMutation({ mutationFn: deleteFixtures, onSuccess: showOutcome });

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
        questionFor={questionFor}
        mutation={teamDeletion}
      />
      <TaskRow
        icon="calendar-clear-outline"
        color={colors.red}
        title="Eliminale tutte"
        subtitle="Se il calendario è sbagliato o è stato rifatto"
        question={questionFor(competition)}
        run={deleteFixtures}
        onDone={showOutcome}
      />
    </Menu>
  );
}
