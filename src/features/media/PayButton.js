import { Button } from "../../components/Button.js";
import { ErrorNotice } from "../../components/Notice.js";
import { PricesProblem, useOffer } from "./Offers.js";

/** `buying` is the mutation of `useBuyMedia`. */
export function PayButton({ product, items, buying }) {
  const { price, canBuy } = useOffer(product);
  const mediaIds = items.map((item) => item.id);
  return (
    <>
      <PricesProblem />
      <ErrorNotice error={buying.error} />
      <Button
        label={price ? `Paga ${price}` : "Paga"}
        busy={buying.isPending}
        disabled={!canBuy || items.length < product.count}
        onPress={() => buying.mutate({ productId: product.id, mediaIds })}
      />
    </>
  );
}
