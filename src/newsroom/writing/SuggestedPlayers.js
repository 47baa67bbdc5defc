import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { MAX_COLUMN_PLAYERS } from "../../../functions/domain/writing/column.js";
import { Button } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { Text } from "../../components/Text.js";
import { RatingChip } from "../../football/ratings/RatingChip.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { colors } from "../../theme/tokens.js";
import { Menu } from "../desk/Menu.js";
import { useFiling } from "./useFiling.js";

const SHOWN_AT_FIRST = 8;

function Candidates({ candidates }) {
  const { setValue, formState } = useFormContext();
  const playerIds = useWatch({ name: "playerIds" });
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const choose = (ids) => setValue("playerIds", ids, { shouldValidate: formState.isSubmitted });

  function renderCandidate({ id, name, teamName, goals, rating }) {
    const isChosen = playerIds.includes(id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isChosen}
        disabled={!isChosen && playerIds.length >= MAX_COLUMN_PLAYERS}
        leading={
          <Icon
            name={isChosen ? "checkmark-circle" : "add-circle-outline"}
            color={isChosen ? colors.green : colors.cyan}
            size={24}
          />
        }
        title={name}
        subtitle={goals > 0 ? `${teamName} · ${goals} gol` : teamName}
        trailing={rating === null ? null : <RatingChip rating={rating} />}
        onPress={() =>
          choose(isChosen ? playerIds.filter((other) => other !== id) : [...playerIds, id])
        }
      />
    );
  }

  if (candidates.length === 0) {
    return <Text variant="meta">In questa giornata non ci sono ancora voti né marcatori.</Text>;
  }
  return (
    <Menu>
      {candidates.slice(0, shownCount).map(renderCandidate)}
      {candidates.length > shownCount && (
        <Button
          variant="plain"
          compact
          label="Mostra tutti"
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </Menu>
  );
}

/** The best-rated players and the scorers of the matchday that the Top 5+1 is filed under. */
export function SuggestedPlayers() {
  const filing = useFiling();
  const query = useServerQuery("columns.suggestPlayers", filing, { enabled: Boolean(filing) });

  return (
    <>
      <SectionLabel>I migliori della giornata</SectionLabel>
      {filing ? (
        <QueryState query={query}>
          {(candidates) => <Candidates candidates={candidates} />}
        </QueryState>
      ) : (
        <Text variant="meta">
          Indica giornata e stagione per vedere i voti più alti e i marcatori.
        </Text>
      )}
    </>
  );
}
