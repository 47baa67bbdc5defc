import { categoryAndAreaOf } from "../../../functions/domain/competitions/directory.js";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Chips } from "../../components/Chips.js";
import { Stack } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryList } from "../../components/QueryList.js";
import { SearchBox } from "../../components/SearchBox.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

function subtitleOf({ teamCount, liveCovered }) {
  const teams = countOf(teamCount, "squadra", "squadre");
  return liveCovered ? `${teams} · con diretta` : teams;
}

function Group({ group, onPress }) {
  return (
    <Stack gap={space.small}>
      <SectionLabel>{categoryAndAreaOf(group.competitions[0])}</SectionLabel>
      <ListCard>
        {group.competitions.map((competition) => (
          <ListRow
            key={competition.id}
            icon="trophy-outline"
            title={competition.name}
            subtitle={subtitleOf(competition)}
            onPress={() => onPress(competition)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}

/** The search box and the seasons of a `useCompetitionBrowser`. */
export function CompetitionFinder({ browser }) {
  const { seasons, season, chooseSeason, typed, setTyped } = browser;
  const options = seasons.map((value) => ({ value, label: value }));
  const { categories, category, chooseCategory } = browser;
  const categoryOptions = categories.map((value) => ({ value, label: CATEGORY_LABELS[value] }));
  return (
    <>
      <SearchBox label="Cerca una competizione" value={typed} onChange={setTyped} />
      {seasons.length > 1 && (
        <Chips label="Stagione" options={options} value={season} onChange={chooseSeason} />
      )}
      {categories.length > 1 && (
        <Chips
          label="Categoria"
          options={[{ value: null, label: "Tutte" }, ...categoryOptions]}
          value={category}
          onChange={chooseCategory}
        />
      )}
    </>
  );
}

/** What a `useCompetitionBrowser` found. */
export function CompetitionList({ browser, header, onPress }) {
  const { query, groups, season, typed } = browser;
  const sentence = typed
    ? "Prova con un altro nome o con un'altra stagione."
    : `La stagione ${season} non ha ancora competizioni.`;
  return (
    <QueryList
      query={query}
      items={groups}
      header={header}
      renderItem={({ item }) => <Group group={item} onPress={onPress} />}
      empty={{ icon: "trophy-outline", title: "Nessuna competizione", sentence }}
    />
  );
}
