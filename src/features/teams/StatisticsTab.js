import { StatTiles } from "../../components/StatTiles.js";
import { formatSigned } from "../../utils/numbers.js";
import { GoalBandsCard } from "./GoalBandsCard.js";
import { HomeAndAwayCard } from "./HomeAndAwayCard.js";
import { ScorersCard } from "./ScorersCard.js";

function tilesOf({ gf, ga }) {
  return [
    { label: "Gol fatti", value: gf },
    { label: "Gol subiti", value: ga },
    { label: "Differenza", value: formatSigned(gf - ga) },
  ];
}

export function StatisticsTab({ profile: { competition, season } }) {
  const scorersCard = <ScorersCard scorers={season.scorers} season={competition.season} />;
  if (season.exclusion) return scorersCard;
  return (
    <>
      <StatTiles tiles={tilesOf(season.records.overall)} />
      <GoalBandsCard timing={season.goalTiming} />
      {scorersCard}
      <HomeAndAwayCard records={season.records} isPenalised={season.penalties.length > 0} />
    </>
  );
}
