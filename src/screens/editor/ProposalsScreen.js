import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { ProposalCard } from "../../newsroom/proposals/ProposalCard.js";
import { useProposals } from "../../newsroom/proposals/useProposals.js";

const NO_PROPOSALS = {
  icon: "file-tray-outline",
  title: "Niente da decidere",
  sentence: "Ciò che un cronista invia tardi, su una partita che non è più sua, arriva qui.",
};

export default function ProposalsScreen() {
  const { query, pending, answered } = useProposals();
  return (
    <Page title="Proposte" query={query}>
      <QueryList
        query={query}
        items={[...pending, ...answered]}
        empty={NO_PROPOSALS}
        renderItem={({ item }) => <ProposalCard proposal={item} namesMatch />}
      />
    </Page>
  );
}
