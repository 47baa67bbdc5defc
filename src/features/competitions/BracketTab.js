import { useState } from "react";
import { StyleSheet } from "react-native";
import { matchesSearch } from "../../../functions/domain/search.js";
import { unpackBracket } from "../../../functions/domain/stages/publicBracket.js";
import { Chips } from "../../components/Chips.js";
import { EmptyState, Glyph } from "../../components/EmptyState.js";
import { Stack } from "../../components/Layout.js";
import { ScrollArea } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { QueryState } from "../../components/QueryState.js";
import { SearchBox } from "../../components/SearchBox.js";
import { Text } from "../../components/Text.js";
import { bracketSource } from "../../football/competitions/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { colors, space } from "../../theme/tokens.js";
import { describeRules } from "./bracketLabels.js";
import { branchesOf, currentPageOf, pagesOf, pathOf } from "./bracketPages.js";
import { Branch } from "./Branch.js";

const MIN_CONTESTS_FOR_SEARCH = 10;
const FIRST_BRANCH_COUNT = 4;

const NOT_DRAWN = {
  icon: "git-network-outline",
  title: "Il tabellone non c'è ancora",
  sentence: "Comparirà qui dopo il sorteggio.",
};

const NO_SUCH_TEAM = {
  icon: "search-outline",
  title: "Nessuna squadra trovata",
  sentence: "Prova con un altro nome: forse non è ancora stata sorteggiata.",
};

function Champion({ page: { round }, teams }) {
  const isFinal = round?.prize === "title" && round.ties.length === 1;
  const team = isFinal && teams[round.ties[0].winnerId];
  if (!team) return null;
  return (
    <Stack accessible gap={space.tiny} style={styles.champion}>
      <Glyph icon="trophy" color={colors.amber} />
      <Text variant="label" color={colors.amber} style={styles.championLabel}>
        Vincitrice
      </Text>
      <Text variant="title" align="center">
        {team.name}
      </Text>
    </Stack>
  );
}

function Bracket({ competition, query, onRefresh }) {
  const { teams, teamIds } = competition;
  const pages = pagesOf(query.data);
  const [{ pageId, tieId }, setShown] = useState({});
  // The page stays put when a result ends its round, but a saved bracket may be rounds behind.
  if (!pageId && query.isFetchedAfterMount) setShown({ pageId: currentPageOf(pages).value });
  const [typed, setTyped] = useState("");
  const page = pages.find(({ value }) => value === pageId) ?? currentPageOf(pages);
  const isSearching = typed.trim() !== "";
  const isTyped = (teamId) => matchesSearch(teams[teamId].name, typed);
  const isLarge = pages.flatMap(({ contests }) => contests).length >= MIN_CONTESTS_FOR_SEARCH;

  function turnTo(chosenId) {
    setTyped("");
    setShown({ pageId: chosenId });
  }

  const header = (
    <>
      {pages.length > 1 && (
        <Chips
          label="Turno"
          options={pages}
          value={isSearching ? null : page.value}
          onChange={turnTo}
        />
      )}
      {isLarge && <SearchBox label="Il cammino di una squadra" value={typed} onChange={setTyped} />}
    </>
  );
  const footer = page.round && (
    <>
      <Champion page={page} teams={teams} />
      <Text variant="meta">{describeRules(page.round)}</Text>
    </>
  );

  return (
    <QueryList
      key={tieId}
      query={query}
      onRefresh={onRefresh}
      items={isSearching ? pathOf(teamIds.filter(isTyped), pages) : branchesOf(page, pages, tieId)}
      initialNumToRender={FIRST_BRANCH_COUNT}
      header={header}
      renderItem={({ item }) => (
        <Branch
          branch={item}
          competition={competition}
          highlightedId={tieId}
          onFollow={(next) => setShown({ pageId: next.page.value, tieId: next.tie.id })}
        />
      )}
      empty={NO_SUCH_TEAM}
      footer={!isSearching && footer}
    />
  );
}

/** A competition's stages, one round at a time. */
export function BracketTab({ competition }) {
  const refresh = useRefreshScreen();
  const query = useLiveQuery(bracketSource(competition.id), { select: unpackBracket });
  if (query.data?.stages.length > 0) {
    return <Bracket competition={competition} query={query} onRefresh={refresh} />;
  }
  return (
    <ScrollArea onRefresh={refresh}>
      <QueryState query={query}>{() => <EmptyState {...NOT_DRAWN} />}</QueryState>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  champion: { alignItems: "center", paddingVertical: space.large },
  championLabel: { marginTop: space.medium },
});
