import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { useToday } from "../../hooks/useNow.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { clubAgendaOf } from "../../newsroom/correspondents/clubAgenda.js";
import { ClubMatchCard } from "../../newsroom/correspondents/ClubMatchCard.js";
import { useClubMatches, useSentResults } from "../../newsroom/correspondents/useClubMatches.js";
import { StorageFaultNotice } from "../../newsroom/outbox/StorageProblems.js";

const NO_MATCHES = {
  icon: "calendar-clear-outline",
  title: "Nessuna partita in questi giorni",
  sentence: "Qui trovi le partite delle tue squadre, da una settimana prima a due dopo.",
};

export default function MyClubScreen() {
  const { clubNames, teamIds, query } = useClubMatches();
  const sentFor = useSentResults();
  const refresh = useRefreshScreen();
  const today = useToday();

  function renderRow({ item: { title, match } }) {
    if (title) return <SectionLabel>{title}</SectionLabel>;
    const teamId = match.teamIds.find((id) => teamIds.includes(id));
    return <ClubMatchCard match={match} teamId={teamId} sent={sentFor(match.id)} today={today} />;
  }

  return (
    <Page
      title="La mia società"
      subtitle={clubNames.join(" · ")}
      query={query}
      toolbar={<StorageFaultNotice />}
    >
      <QueryList
        query={query}
        items={clubAgendaOf(query.data ?? [], today, sentFor)}
        renderItem={renderRow}
        onRefresh={refresh}
        empty={NO_MATCHES}
      />
    </Page>
  );
}
