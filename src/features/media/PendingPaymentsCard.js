import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { matchSource } from "../../football/matches/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { colors } from "../../theme/tokens.js";
import { productLabelOf } from "./labels.js";
import { Thumbnail } from "./Thumbnail.js";

const SENTENCES = {
  pending: "Arriva appena lo store approva il pagamento.",
  requested: "Arriva appena la richiesta è approvata. Se è stata rifiutata, puoi ripeterla.",
  paid: "Pagato: manca solo la nostra conferma.",
};

function PendingRow({ payment }) {
  const { productId, matchId, state } = payment;
  const { data: match } = useFirestoreQuery(matchSource(matchId), { enabled: matchId !== null });
  return (
    <ListRow
      title={[productLabelOf(productId), match && matchTitleOf(match)].filter(Boolean).join(" · ")}
      subtitle={SENTENCES[state]}
      leading={<Thumbnail icon="time-outline" color={colors.amber} />}
    />
  );
}

export function PendingPaymentsCard({ payments }) {
  return (
    <ListCard title={payments.length === 1 ? "Pagamento in attesa" : "Pagamenti in attesa"}>
      {payments.map((payment) => (
        <PendingRow key={payment.id} payment={payment} />
      ))}
    </ListCard>
  );
}
