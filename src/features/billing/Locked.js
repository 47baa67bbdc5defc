import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { PendingPlanNotice } from "./PendingPlanNotice.js";
import { formatPlanPrice } from "./planLabels.js";
import { useEntitlement } from "./useEntitlement.js";
import { useStorePlans } from "./useStorePrices.js";

function Teaser({ title, sentence }) {
  const navigation = useNavigation();
  const shortestPlan = useStorePlans().data?.[0];

  return (
    <Card>
      <Stack gap={space.small}>
        <Row>
          <Icon name="lock-closed-outline" />
          <Stack grow>
            <Text variant="cardTitle" role="heading">
              {title}
            </Text>
          </Stack>
        </Row>
        <Text color={colors.secondary}>{sentence}</Text>
      </Stack>
      <PendingPlanNotice />
      <Button label="Abbonati" onPress={() => navigation.navigate("Paywall")} />
      <Text variant="meta" align="center">
        {shortestPlan ? `${formatPlanPrice(shortestPlan)} · ` : ""}Disdici quando vuoi
      </Text>
    </Card>
  );
}

/**
 * Its children for a subscriber. Anyone else sees `title`, `sentence` and the way to the Paywall,
 * after the `freeAlternative` if there is one.
 */
export function Locked({ title, sentence, freeAlternative, children }) {
  const { isSubscribed, pendingQuery } = useEntitlement();
  if (isSubscribed) return children;
  if (pendingQuery) return <QueryPlaceholder query={pendingQuery} />;
  return (
    <>
      {freeAlternative}
      <Teaser title={title} sentence={sentence} />
    </>
  );
}
