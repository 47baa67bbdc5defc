import { useState } from "react";
import { SERIES_COLORS } from "../../components/charts/Legend.js";
import { Row } from "../../components/Layout.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { Comparison } from "./Comparison.js";
import { ContenderCard } from "./ContenderCard.js";
import { RivalPickerSheet } from "./RivalPickerSheet.js";

/** `queries` are the two players' profiles. `onReplace` takes a place, 0 or 1, and a player's id. */
export function Duel({ queries, firstSeason, onReplace }) {
  const [placeToFill, setPlaceToFill] = useState(null);
  const pending = queries.find((query) => query.data === undefined);
  if (pending) return <QueryPlaceholder query={pending} />;

  function fillPlace({ id }) {
    onReplace(placeToFill, id);
    setPlaceToFill(null);
  }

  const profiles = queries.map((query) => query.data);
  return (
    <>
      <Row>
        {SERIES_COLORS.map((color, place) => (
          <ContenderCard
            key={color}
            player={profiles[place].player}
            color={color}
            onChange={() => setPlaceToFill(place)}
          />
        ))}
      </Row>
      <Comparison profiles={profiles} firstSeason={firstSeason} />
      {placeToFill !== null && (
        <RivalPickerSheet
          player={profiles[1 - placeToFill].player}
          onPick={fillPlace}
          onClose={() => setPlaceToFill(null)}
        />
      )}
    </>
  );
}
