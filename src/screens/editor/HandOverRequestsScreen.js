import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { receivedRequestsSource } from "../../newsroom/duplicates/queries.js";
import { RequestCard } from "../../newsroom/duplicates/RequestCard.js";

const NO_REQUESTS = {
  icon: "hand-left-outline",
  title: "Nessuna richiesta",
  sentence: "Se un collega chiede un tuo giocatore o una tua squadra, lo trovi qui.",
};

export default function HandOverRequestsScreen() {
  const query = useLiveQuery(receivedRequestsSource(useAccount().userId));
  return (
    <Page title="Schede richieste" query={query}>
      <QueryList
        query={query}
        empty={NO_REQUESTS}
        renderItem={({ item }) => <RequestCard request={item} />}
      />
    </Page>
  );
}
