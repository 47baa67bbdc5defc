import { useMutation } from "@tanstack/react-query";
import { storeGrantOf } from "../../../functions/domain/shop/entitlement.js";
import { Button } from "../../components/Button.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { useServices } from "../../hooks/useServices.js";
import { useEntitlement } from "./useEntitlement.js";

const ELSEWHERE = {
  apple: "Lo gestisci nell'App Store, con l'account Apple con cui l'hai acquistato.",
  google: "Lo gestisci in Google Play, con l'account Google con cui l'hai acquistato.",
};

/** Opens the store's page for the subscription, or says which other store has it. */
export function ManageButton() {
  const { billing } = useServices();
  const { store, planId } = storeGrantOf(useEntitlement().entitlement);
  const opening = useMutation({ mutationFn: () => billing.manageSubscription(planId) });
  if (store !== billing.store && ELSEWHERE[store]) return <Notice>{ELSEWHERE[store]}</Notice>;

  return (
    <>
      <ErrorNotice error={opening.error} />
      <Button
        label="Gestisci nello store"
        icon="open-outline"
        variant="secondary"
        onPress={() => opening.mutate()}
      />
    </>
  );
}
