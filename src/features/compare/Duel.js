import { SERIES_COLORS } from "../../components/charts/Legend.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Row } from "../../components/Layout.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { Comparison } from "./Comparison.js";
import { ContenderCard } from "./ContenderCard.js";

/** `queries` are the profiles of the one or two players chosen. `onChange` takes a place, 0 or 1. */
export function Duel({ queries, firstSeason, onChange }) {
  const pending = queries.find((query) => query.data === undefined);
  if (pending) return <QueryPlaceholder query={pending} />;

  const profiles = queries.map((query) => query.data);
  return (
    <>
      <Row>
        {SERIES_COLORS.map((color, place) => (
          <ContenderCard
            key={color}
            player={profiles[place]?.player}
            color={color}
            onChange={() => onChange(place)}
          />
        ))}
      </Row>
      {profiles.length === 2 ? (
        <Comparison profiles={profiles} firstSeason={firstSeason} />
      ) : (
        <EmptyState
          icon="git-compare-outline"
          title="Con chi lo confronti?"
          sentence="Un compagno, un avversario o un giocatore di un'altra categoria."
          action={{ label: "Scegli un giocatore", onPress: () => onChange(1) }}
        />
      )}
    </>
  );
}
