import { useNavigation } from "@react-navigation/native";
import { PHOTO_PACKS } from "../../../functions/domain/shop/products.js";
import { Button } from "../../components/Button.js";
import { useOffer } from "./Offers.js";
import { useAwaitedIds } from "./useMatchMedia.js";

const [SINGLE_PHOTO] = PHOTO_PACKS;

export function BuyPhotoButton({ photo }) {
  const navigation = useNavigation();
  const { price, credit, canBuy } = useOffer(SINGLE_PHOTO);
  const isAwaited = useAwaitedIds().has(photo.id);
  if (isAwaited) return <Button icon="time-outline" label="Pagamento in attesa" disabled />;

  const cost = credit ? "Credito" : price;
  const choice = { matchId: photo.matchId, productId: SINGLE_PHOTO.id, mediaIds: [photo.id] };
  return (
    <Button
      label={cost ? `Acquista questa foto · ${cost}` : "Acquista questa foto"}
      disabled={!canBuy}
      onPress={() => navigation.navigate("Purchase", choice)}
    />
  );
}
