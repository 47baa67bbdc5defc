import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { ScrollPage } from "../../components/Page.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { UndoButton } from "../desk/UndoButton.js";

export function DoneStep({ page, texts, undo, spreadsheetImport: { preview, saving } }) {
  const navigation = useNavigation();
  const { added, changed, newTeams } = saving.data;
  const newCompetitions = preview.newCompetitionNames.length;
  const counts = [
    added > 0 && countOf(added, ...texts.added),
    changed > 0 && countOf(changed, ...texts.changed),
    newTeams > 0 && countOf(newTeams, "squadra nuova", "squadre nuove"),
    newCompetitions > 0 && countOf(newCompetitions, "competizione nuova", "competizioni nuove"),
  ];

  return (
    <ScrollPage {...page} closeLabel="Chiudi" footer={<UndoButton {...undo} />}>
      <EmptyState
        icon="checkmark"
        color={colors.green}
        title="Importazione completata"
        sentence={`${counts.filter(Boolean).join(", ") || "Era già tutto salvato"}.`}
        action={{ label: "Fatto", onPress: () => navigation.goBack() }}
      />
    </ScrollPage>
  );
}
