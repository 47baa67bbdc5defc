import { Chips } from "../../components/Chips.js";
import { QueryList } from "../../components/QueryList.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { CompetitionCard, OwnMatchesCard } from "./MatchCards.js";
import { hasManyMatches } from "./sections.js";

// Folded cards are short, so a tall phone shows more than a list draws at first by default.
const FIRST_CARD_COUNT = 14;
const ALL_CATEGORIES = { value: null, label: "Tutte" };

/**
 * A QueryList of what `useMatchList` gives: the reader's matches, then a card a competition. A short
 * list has no filter of categories, unless it is told to `showCategories`.
 */
export function MatchList({ list, showEvents, showCategories, ...props }) {
  const { playing, filter, ownMatches, sections, setOpen } = list;
  const refresh = useRefreshScreen();
  const needsFilter = showCategories || filter.value !== null || hasManyMatches(playing.data ?? []);
  const hasFilter = needsFilter && filter.options.length > 1;
  const hasOwnMatches = ownMatches.length > 0;

  const header = (
    <>
      {hasFilter && (
        <Chips
          label="Categoria"
          options={[ALL_CATEGORIES, ...filter.options]}
          value={filter.value}
          onChange={filter.choose}
        />
      )}
      {hasOwnMatches && <OwnMatchesCard matches={ownMatches} showEvents={showEvents} />}
    </>
  );

  return (
    <QueryList
      query={playing}
      items={sections}
      renderItem={({ item }) => (
        <CompetitionCard section={item} showEvents={showEvents} setOpen={setOpen} />
      )}
      header={(hasFilter || hasOwnMatches) && header}
      initialNumToRender={FIRST_CARD_COUNT}
      windowSize={5}
      onRefresh={refresh}
      {...props}
    />
  );
}
