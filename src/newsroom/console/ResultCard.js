import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

/** The first step of a tabellino after the fact: the result, whose goals are then filled in. */
export function ResultCard() {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  const openResultForm = () => navigation.navigate("ResultForm", { matchId: match.id });

  return (
    <Card title="Com'è finita?">
      <Text color={colors.secondary}>
        Comincia dal risultato finale. Poi indichi marcatori, cartellini e cambi.
      </Text>
      <Button label="Inserisci il risultato" onPress={openResultForm} />
    </Card>
  );
}
