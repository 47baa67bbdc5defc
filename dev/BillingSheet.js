import { useEffect, useState } from "react";
import { ScrollView } from "react-native";
import { isPlan } from "../functions/domain/shop/products.js";
import { Chip, Chips } from "../src/components/Chips.js";
import { Row, Stack } from "../src/components/Layout.js";
import { ErrorNotice } from "../src/components/Notice.js";
import { SectionLabel } from "../src/components/SectionLabel.js";
import { Sheet } from "../src/components/Sheet.js";

const OUTCOMES = [
  { value: "succeed", label: "Riesce" },
  { value: "fail", label: "Fallisce" },
  { value: "cancel", label: "Annullato" },
  { value: "pending", label: "In attesa" },
  { value: "interrupt", label: "Interrotto" },
  { value: "unreachable", label: "Store irraggiungibile" },
];

const EVENT_LABELS = {
  approve: "Approva",
  renew: "Rinnova",
  stopRenewal: "Disdici",
  grace: "Tolleranza",
  hold: "Sospendi",
  expire: "Fai scadere",
  refund: "Rimborsa",
};

function eventsFor({ productId, state }) {
  if (state === "pending") return ["approve", "expire"];
  if (state === "refunded") return [];
  if (!isPlan(productId)) return ["refund"];
  return ["renew", "stopRenewal", "grace", "hold", "expire", "refund"];
}

function PurchaseControls({ purchase, onEvent }) {
  return (
    <>
      <SectionLabel>{`${purchase.productId} · ${purchase.state}`}</SectionLabel>
      <Row wrap>
        {eventsFor(purchase).map((event) => (
          <Chip key={event} label={EVENT_LABELS[event]} onPress={() => onEvent(purchase, event)} />
        ))}
      </Row>
    </>
  );
}

export function BillingSheet({ billing, onClose }) {
  const [outcome, setOutcome] = useState(billing.getOutcome);
  const [purchases, setPurchases] = useState([]);
  const [error, setError] = useState(null);

  useEffect(() => {
    billing.listPurchases().then(setPurchases, setError);
  }, [billing, outcome]);

  function choose(chosen) {
    billing.setOutcome(chosen);
    setOutcome(chosen);
    setError(null);
  }

  function simulate(purchase, event) {
    billing.simulate(purchase, event).then(billing.listPurchases).then(setPurchases, setError);
  }

  return (
    <Sheet title="Store di prova" subtitle="Solo in sviluppo: non si paga nulla" onClose={onClose}>
      <ScrollView>
        <Stack>
          <SectionLabel>Il prossimo acquisto</SectionLabel>
          <Chips wrap label="Esito" options={OUTCOMES} value={outcome} onChange={choose} />
          <ErrorNotice error={error} />
          {purchases.map((purchase) => (
            <PurchaseControls key={purchase.transactionId} purchase={purchase} onEvent={simulate} />
          ))}
        </Stack>
      </ScrollView>
    </Sheet>
  );
}
