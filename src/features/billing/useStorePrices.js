import { useQuery } from "@tanstack/react-query";
import { CONSUMABLES } from "../../../functions/domain/shop/products.js";
import { SECOND } from "../../../functions/domain/time.js";
import { useServices } from "../../hooks/useServices.js";
import { billingError } from "../../lib/billingError.js";
import { Unreachable, withDeadline } from "../../lib/errors.js";
import { keyOf } from "../../lib/queryKeys.js";

const CONSUMABLE_IDS = CONSUMABLES.map((product) => product.id);

async function withStoreDeadline(promise) {
  try {
    return await withDeadline(promise, 20 * SECOND);
  } catch (error) {
    throw error instanceof Unreachable ? billingError("unreachable") : error;
  }
}

function useStoreQuery(name, read) {
  const { billing } = useServices();
  return useQuery({
    queryKey: keyOf("store", name),
    queryFn: () => withStoreDeadline(read(billing)),
    staleTime: 0,
    meta: { keepOffline: true },
  });
}

/** The plans on sale, each `{ id, name, months, price, amount }`. */
export function useStorePlans() {
  return useStoreQuery("plans", (billing) => billing.getPlans());
}

/** The store's price of each consumable on sale, as `{ photos_3: "6,99 €" }`. */
export function useStorePrices() {
  return useStoreQuery("prices", (billing) => billing.getPrices(CONSUMABLE_IDS));
}
