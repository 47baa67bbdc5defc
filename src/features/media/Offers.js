import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { MATCH_VIDEO, PHOTO_PACKS } from "../../../functions/domain/shop/products.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useIsOffline } from "../../hooks/useConnection.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";
import { UNKNOWN } from "../../utils/numbers.js";
import { useStorePrices } from "../billing/useStorePrices.js";
import { packLabelOf } from "./labels.js";
import { useCredits } from "./useCredits.js";
import { VideoRow, WatchButton } from "./VideoRow.js";

/** A product's store price, the reader's credit for it if any, and whether it can be bought now. */
export function useOffer(product) {
  const price = useStorePrices().data?.[product.id];
  const isOffline = useIsOffline();
  const credit = useCredits().find(({ productId }) => productId === product.id);
  return { price, credit, canBuy: Boolean(credit ?? price) && !isOffline };
}

/** Shown only when the store has given no prices. */
export function PricesProblem() {
  const prices = useStorePrices();
  if (prices.data || !prices.error) return null;
  return (
    <>
      <ErrorNotice error={prices.error} />
      <Button
        variant="secondary"
        compact
        label="Ricarica i prezzi"
        onPress={() => prices.refetch()}
      />
    </>
  );
}

function OfferButton({ matchId, product }) {
  const navigation = useNavigation();
  const { price, credit, canBuy } = useOffer(product);
  const isPack = product.kind === "photo";
  const action = isPack ? `Acquista ${packLabelOf(product)}` : "Acquista il video";
  const pricedAction = price ? `${action} a ${price}` : action;
  return (
    <Touchable
      label={credit ? `${action} con il credito` : pricedAction}
      disabled={!canBuy}
      onPress={() => navigation.navigate("Purchase", { matchId, productId: product.id })}
      style={[styles.offer, isPack && styles.pack]}
    >
      {isPack && <Text variant="strong">{packLabelOf(product)}</Text>}
      <Text variant="smallFigure" color={credit ? colors.green : colors.cyan}>
        {credit ? "Credito" : (price ?? UNKNOWN)}
      </Text>
    </Touchable>
  );
}

export function PhotoOffers({ matchId, countLeft }) {
  const packs = PHOTO_PACKS.filter((pack) => pack.count <= countLeft);
  if (packs.length === 0) return null;
  return (
    <Card>
      <Stack gap={2}>
        <Text variant="cardTitle" role="heading">
          Le foto della partita
        </Text>
        <Text variant="meta">Le scegli tu. Alta risoluzione, senza filigrana.</Text>
      </Stack>
      <Row>
        {packs.map((pack) => (
          <OfferButton key={pack.id} matchId={matchId} product={pack} />
        ))}
      </Row>
    </Card>
  );
}

export function VideoOffer({ match, video, isOwned }) {
  return (
    <Card list>
      <VideoRow video={video}>
        {isOwned ? (
          <WatchButton video={video} match={match} />
        ) : (
          <OfferButton matchId={match.id} product={MATCH_VIDEO} />
        )}
      </VideoRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: {
    alignItems: "center",
    paddingHorizontal: space.medium,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: tint(colors.cyan, 0.08),
  },
  pack: { flex: 1, paddingHorizontal: space.tiny, paddingVertical: space.small },
});
