import { Chips } from "../components/Chips.js";
import { Page, ScrollArea } from "../components/Page.js";
import { QueryPlaceholder } from "../components/QueryState.js";
import { CategoryScorers } from "../features/leaderboards/CategoryScorers.js";
import { categoryOptionsOf, shownCategoryOf } from "../features/leaderboards/scope.js";
import { useDirectory } from "../football/competitions/useDirectory.js";
import { useSeasonChoice } from "../football/competitions/useSeasonChoice.js";
import { SeasonPicker } from "../football/players/SeasonPicker.js";

export default function CategoryScorersScreen({ route: { params = {} }, navigation }) {
  const { seasons, season, chooseSeason } = useSeasonChoice(params.season);
  const directory = useDirectory(season);
  const competitions = directory.data ?? [];
  const category = shownCategoryOf(competitions, params);
  const options = categoryOptionsOf(competitions);
  const choose = (chosen) => navigation.setParams({ category: chosen });

  return (
    <Page
      title="Marcatori"
      subtitle="Tutti i gironi insieme"
      query={directory}
      actions={<SeasonPicker seasons={seasons} season={season} onChange={chooseSeason} />}
      toolbar={<Chips label="Categoria" options={options} value={category} onChange={choose} />}
    >
      {directory.data ? (
        <CategoryScorers season={season} category={category} />
      ) : (
        <ScrollArea>
          <QueryPlaceholder query={directory} />
        </ScrollArea>
      )}
    </Page>
  );
}
