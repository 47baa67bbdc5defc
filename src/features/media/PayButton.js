import { Button } from "../../components/Button.js";
import { ErrorNotice } from "../../components/Notice.js";
import { PricesProblem, useOffer } from "./Offers.js";

function labelOf(missingCount, price) {
  if (missingCount > 0) return `Scegli ancora ${missingCount} foto`;
  return price ? `Paga ${price}` : "Paga";
}

/** `buying` is the mutation of `useBuyMedia`. */
export function PayButton({ product, items, buying }) {
  const { price, canBuy } = useOffer(product);
  const missingCount = product.count - items.length;
  const mediaIds = items.map((item) => item.id);
  return (
    <>
      <PricesProblem />
      <ErrorNotice error={buying.error} />
      <Button
        label={labelOf(missingCount, price)}
        busy={buying.isPending}
        disabled={!canBuy || missingCount > 0}
        onPress={() => buying.mutate({ productId: product.id, mediaIds })}
      />
    </>
  );
}
