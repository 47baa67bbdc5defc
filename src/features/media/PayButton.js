import { Button } from "../../components/Button.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { isSurelyOpen } from "../billing/pendingPayments.js";
import { usePendingMedia } from "../billing/usePendingPayments.js";
import { PricesProblem, useOffer } from "./Offers.js";

const ONE_AT_A_TIME = {
  photo:
    "Hai già un pagamento in attesa per un pacchetto uguale, e lo store ne vende uno alla volta. Aspetta, o scegli un altro pacchetto.",
  video: "Hai già un pagamento in attesa per un video, e lo store ne vende uno alla volta.",
};

/** `buying` is the mutation of `useBuyMedia`. */
export function PayButton({ product, items, buying }) {
  const { price, credit, canBuy } = useOffer(product);
  const openProductIds = usePendingMedia()
    .filter(isSurelyOpen)
    .map(({ productId }) => productId);
  const mustWait = !credit && !buying.isPending && openProductIds.includes(product.id);
  const mediaIds = items.map((item) => item.id);
  const payLabel = price ? `Paga ${price}` : "Paga";

  return (
    <>
      {!credit && <PricesProblem />}
      <ErrorNotice error={buying.error} />
      {mustWait && !buying.error && (
        <Notice tone="warning" icon="time-outline">
          {ONE_AT_A_TIME[product.kind]}
        </Notice>
      )}
      <Button
        label={credit ? "Usa il credito" : payLabel}
        busy={buying.isPending}
        disabled={!canBuy || mustWait || items.length < product.count}
        onPress={() => buying.mutate({ productId: product.id, mediaIds, creditId: credit?.id })}
      />
    </>
  );
}
