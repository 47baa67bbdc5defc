import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { ScrollPage } from "../../components/Page.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

export function DoneStep({ page, texts, outcome: { added, changed, newTeams } }) {
  const navigation = useNavigation();
  const counts = [
    countOf(added, ...texts.added),
    changed > 0 && countOf(changed, ...texts.changed),
    newTeams > 0 && countOf(newTeams, "squadra nuova", "squadre nuove"),
  ];

  return (
    <ScrollPage {...page} closeLabel="Chiudi">
      <EmptyState
        icon="checkmark"
        color={colors.green}
        title="Importazione completata"
        sentence={`${counts.filter(Boolean).join(", ")}.`}
        action={{ label: "Fatto", onPress: () => navigation.goBack() }}
      />
    </ScrollPage>
  );
}
