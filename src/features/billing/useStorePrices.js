import { useQuery } from "@tanstack/react-query";
import { CONSUMABLES } from "../../../functions/domain/products.js";
import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { useServices } from "../../hooks/useServices.js";
import { withDeadline } from "../../lib/errors.js";
import { askStore } from "./storeErrors.js";

const CONSUMABLE_IDS = CONSUMABLES.map((product) => product.id);

function useStoreQuery(name, read) {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["store", name],
    queryFn: () => askStore(withDeadline(read(billing), 20 * SECOND)),
    staleTime: 5 * MINUTE,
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
