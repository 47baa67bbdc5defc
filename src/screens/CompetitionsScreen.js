import { Page } from "../components/Page.js";
import { RegionLinks } from "../features/leaderboards/RegionLinks.js";
import { CompetitionFinder, CompetitionList } from "../football/competitions/CompetitionList.js";
import { useCompetitionBrowser } from "../football/competitions/useCompetitionBrowser.js";

export default function CompetitionsScreen({ navigation }) {
  const browser = useCompetitionBrowser();
  const open = (competition) =>
    navigation.navigate("Competition", { competitionId: competition.id });

  return (
    <Page
      title="Competizioni"
      subtitle="Classifiche, risultati e marcatori"
      query={browser.query}
      toolbar={<CompetitionFinder browser={browser} />}
    >
      <CompetitionList
        browser={browser}
        header={
          !browser.typed && <RegionLinks season={browser.season} category={browser.category} />
        }
        onPress={open}
      />
    </Page>
  );
}
