import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { AcceptClubResults } from "../../newsroom/proposals/ClubResults.js";
import { ProposalCard } from "../../newsroom/proposals/ProposalCard.js";
import { useProposals } from "../../newsroom/proposals/useProposals.js";

const NO_PROPOSALS = {
  icon: "file-tray-outline",
  title: "Niente da decidere",
  sentence: "Qui arrivano i risultati dei corrispondenti, e ciò che un cronista invia tardi.",
};

export default function ProposalsScreen() {
  const { query, pending, answered } = useProposals();
  return (
    <Page title="Proposte" query={query}>
      <QueryList
        query={query}
        items={[...pending, ...answered]}
        header={<AcceptClubResults pending={pending} />}
        empty={NO_PROPOSALS}
        renderItem={({ item }) => <ProposalCard proposal={item} namesMatch />}
      />
    </Page>
  );
}
