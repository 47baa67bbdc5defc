import { useMutation } from "@tanstack/react-query";
import { hasLeague } from "../../../functions/domain/competitions/competition.js";
import { seasonAfter } from "../../../functions/domain/competitions/season.js";
import { ScrollArea } from "../../components/Page.js";
import { useToast } from "../../components/Toast.js";
import { EntrantPickerSheet } from "../../football/pickers/EntrantPickerSheet.js";
import { useCall } from "../../hooks/useServer.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { LifecycleMenu } from "../desk/LifecycleMenu.js";
import { LinkRow, Menu, TaskRow } from "../desk/Menu.js";
import { PickerTaskRow } from "../desk/PickerTaskRow.js";
import { AddStageMenu } from "../stages/AddStageMenu.js";
import { SeasonCoverage } from "./SeasonCoverage.js";

const DELETE_QUESTION = {
  message:
    "Restano quelle giocate, affidate, o con distinte, cronaca, foto o video. L'eliminazione non si può annullare.",
  confirmLabel: "Elimina",
  destructive: true,
};

function describeOutcome({ deleted, kept }) {
  const counts = [
    countOf(deleted, "partita eliminata", "partite eliminate"),
    kept > 0 && countOf(kept, "protetta", "protette"),
  ];
  return `${counts.filter(Boolean).join(", ")}.`;
}

/** Deletes many of a competition's unplayed matches at once. */
function FixturesMenu({ competition }) {
  const toast = useToast();
  const call = useCall();
  const questionFor = ({ name }) => ({
    ...DELETE_QUESTION,
    title: `Eliminare le partite da giocare di «${name}»?`,
  });
  const deleteFixtures = (team) =>
    call("newsroom.deleteFixtures", { competitionId: competition.id, teamId: team?.id });
  const showOutcome = (outcome) => toast(describeOutcome(outcome));
  const teamDeletion = useMutation({ mutationFn: deleteFixtures, onSuccess: showOutcome });

  return (
    <Menu label="Partite da giocare">
      <PickerTaskRow
        icon="shield-outline"
        color={colors.red}
        title="Elimina quelle di una squadra"
        subtitle="Un ritiro va segnato anche in «Regole della classifica»"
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

export function CompetitionSettings({ competition }) {
  const params = { competitionId: competition.id };
  return (
    <ScrollArea>
      <Menu>
        <LinkRow
          icon="create-outline"
          title="Modifica"
          subtitle="Nome, categoria, diretta e squadre"
          to="CompetitionForm"
          params={params}
        />
        <LinkRow
          icon="podium-outline"
          title="Regole della classifica"
          subtitle={
            hasLeague(competition)
              ? "Penalizzazioni, ritiri, zone, parità, durata e diffide"
              : "Parità nei gironi, durata e diffide"
          }
          to="TableRulesForm"
          params={params}
        />
        <LinkRow
          icon="hand-left-outline"
          title="Squalificati e diffidati"
          subtitle="Inserisci, riduci o revoca un provvedimento"
          to="Sanctions"
          params={params}
        />
        <LinkRow
          icon="leaf-outline"
          title="Fine stagione"
          subtitle={`Prepara la ${seasonAfter(competition.season)} di tutte le tue competizioni`}
          to="SeasonEnd"
          params={{ season: competition.season }}
        />
        <LinkRow icon="eye-outline" title="Vedi come i lettori" to="Competition" params={params} />
      </Menu>
      {hasLeague(competition) && (
        <AddStageMenu label="Dopo il campionato" competition={competition} />
      )}
      <SeasonCoverage competition={competition} />
      <LifecycleMenu kind="competition" entity={competition} />
      {hasLeague(competition) && <FixturesMenu competition={competition} />}
    </ScrollArea>
  );
}
