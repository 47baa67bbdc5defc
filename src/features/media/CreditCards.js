import { useNavigation } from "@react-navigation/native";
import { consumableOf } from "../../../functions/domain/shop/media.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Text } from "../../components/Text.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { colors } from "../../theme/tokens.js";
import { packLabelOf } from "./labels.js";

const CAUSES = {
  noOrder: "Il pagamento è arrivato senza una scelta, o quando era già scaduta.",
  offSale: "Quando è arrivato il pagamento, un contenuto scelto non era più in vendita.",
  alreadyOwned: "Quando è arrivato il pagamento, un contenuto scelto era già tuo.",
};

function causeOf({ reason, removed }, isVideo) {
  if (!removed) return CAUSES[reason];
  const content = `${isVideo ? "il video" : "una foto"} di ${matchTitleOf(removed.match)}`;
  return `Abbiamo rimosso ${content}: chi vi compare ha ritirato il consenso. Se ne hai una copia, cancellala.`;
}

function CreditCard({ credit, count }) {
  const navigation = useNavigation();
  const product = consumableOf(credit.productId);
  const isVideo = product.kind === "video";
  const amount = count === 1 ? "un credito" : `${count} crediti`;
  const matchId = isVideo ? null : credit.removed?.matchId;

  function choose() {
    if (matchId) navigation.navigate("Match", { matchId, tab: "media" });
    else navigation.popTo("Tabs", { screen: "Calendar" });
  }

  return (
    <Card title={`Hai ${amount} per ${isVideo ? "un video" : packLabelOf(product)}`}>
      <Text color={colors.secondary}>
        {causeOf(credit, isVideo)} Il credito vale nella scheda Media di ogni partita.
      </Text>
      <Button
        variant="secondary"
        compact
        label={matchId ? "Scegli un'altra foto" : "Scegli una partita"}
        onPress={choose}
      />
    </Card>
  );
}

/** A card for each kind of credit, with why it was given. */
export function CreditCards({ credits }) {
  const kindOf = ({ productId, reason, removed }) => [productId, reason, removed?.matchId].join();

  return [...new Set(credits.map(kindOf))].map((kind) => {
    const alike = credits.filter((credit) => kindOf(credit) === kind);
    return <CreditCard key={kind} credit={alike[0]} count={alike.length} />;
  });
}
