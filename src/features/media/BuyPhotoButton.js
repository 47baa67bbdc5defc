import { useNavigation } from "@react-navigation/native";
import { PHOTO_PACKS } from "../../../functions/domain/shop/products.js";
import { Button } from "../../components/Button.js";
import { useOffer } from "./Offers.js";

const [SINGLE_PHOTO] = PHOTO_PACKS;

export function BuyPhotoButton({ photo }) {
  const navigation = useNavigation();
  const { price, canBuy } = useOffer(SINGLE_PHOTO);
  const choice = { matchId: photo.matchId, productId: SINGLE_PHOTO.id, mediaIds: [photo.id] };
  return (
    <Button
      label={price ? `Acquista questa foto · ${price}` : "Acquista questa foto"}
      disabled={!canBuy}
      onPress={() => navigation.navigate("Purchase", choice)}
    />
  );
}
