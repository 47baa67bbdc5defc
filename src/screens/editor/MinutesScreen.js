import { useNavigation } from "@react-navigation/native";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Card } from "../../components/Card.js";
import { EmptyState } from "../../components/EmptyState.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useKeptForm } from "../../components/forms/useKeptForm.js";
import { ScrollPage } from "../../components/Page.js";
import { Text } from "../../components/Text.js";
import { CoveredMatch } from "../../newsroom/coveredMatch/CoveredMatch.js";
import { useCoveredMatch } from "../../newsroom/coveredMatch/useCoveredMatch.js";
import { MinutesRow } from "../../newsroom/lineups/MinutesRow.js";
import { useMinutesForm } from "../../newsroom/lineups/useMinutesForm.js";
import { colors } from "../../theme/tokens.js";

const PAGE = { title: "Minuti giocati", closeLabel: "Annulla" };

function MinutesForm() {
  const { match } = useCoveredMatch();
  const { form, rows, save } = useMinutesForm();
  const kept = useKeptForm(form, "minutes", match.id);
  const teams = SIDES.map((side) => teamOn(match, side)).filter(({ id }) =>
    rows.some(({ teamId }) => teamId === id),
  );

  return (
    <FormPage {...PAGE} form={form} kept={kept} saveLabel="Salva i minuti" onSave={save}>
      <Text color={colors.secondary}>
        Sono calcolati da distinte, cambi ed espulsioni. Il numero che scrivi resta anche se gli
        eventi cambiano: cancellalo per tornare al calcolo.
      </Text>
      {teams.map((team) => (
        <Card key={team.id} list title={team.name}>
          {rows
            .filter(({ teamId }) => teamId === team.id)
            .map((row) => (
              <MinutesRow
                key={row.playerId}
                name={`rows.${rows.indexOf(row)}.minutes`}
                appearance={row}
              />
            ))}
        </Card>
      ))}
    </FormPage>
  );
}

function Minutes() {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  if (match.status === "finished" && match.hasLineups) return <MinutesForm />;

  const fillIn = {
    label: "Compila le distinte",
    onPress: () => navigation.navigate("Lineup", { matchId: match.id }),
  };
  return (
    <ScrollPage {...PAGE}>
      <EmptyState
        icon="time-outline"
        title="Ancora nessun minuto"
        sentence="I minuti si calcolano dalle distinte, a partita finita."
        action={match.hasLineups ? undefined : fillIn}
      />
    </ScrollPage>
  );
}

export default function MinutesScreen({ route }) {
  return (
    <CoveredMatch matchId={route.params.matchId} {...PAGE}>
      <Minutes />
    </CoveredMatch>
  );
}
