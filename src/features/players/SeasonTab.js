import { Card } from "../../components/Card.js";
import { DataTable } from "../../components/DataTable.js";
import { StatTiles } from "../../components/StatTiles.js";
import { Text } from "../../components/Text.js";
import { basisOf, METRICS, readingOf } from "../../football/players/metrics.js";
import { PercentilesCard } from "./PercentilesCard.js";
import { StrengthsCard } from "./StrengthsCard.js";

const OUTFIELD = {
  tiles: ["appearances", "minutes", "averageRating", "goals", "penalties", "goalsPer90"],
  others: ["starts", "goalsPerMatch", "missedPenalties"],
};
const GOALKEEPER = {
  tiles: ["appearances", "minutes", "averageRating", "starts", "cleanSheets", "goals"],
  others: ["cleanSheetShare", "penalties"],
};
const OTHERS_FOR_ALL = ["winShare", "ratedMatches", "yellows", "reds", "ownGoals"];

export function SeasonTab({ profile }) {
  const { player, season, seasons, career, peerRanking } = profile;
  const { figures } = seasons.find((candidate) => candidate.season === season);
  const { tiles, others } = player.position === "GK" ? GOALKEEPER : OUTFIELD;
  const columns = [
    { heading: season, width: 60, isKey: true },
    { heading: "Carriera", width: 72 },
  ];
  const rows = [...others, ...OTHERS_FOR_ALL].map((metric) => {
    const { label, format } = METRICS[metric];
    return { title: label, cells: [format(figures[metric]), format(career[metric])] };
  });

  return (
    <>
      <StatTiles tiles={tiles.map((metric) => readingOf(figures, metric))} />
      <Text variant="meta">{basisOf(figures)}</Text>
      <StrengthsCard strengths={player.strengths} />
      <PercentilesCard position={player.position} ranking={peerRanking} />
      <Card title="Gli altri numeri">
        <DataTable columns={columns} rows={rows} />
      </Card>
    </>
  );
}
