import { ListCard } from "../../components/ListCard.js";
import { Notice } from "../../components/Notice.js";
import { StatTiles } from "../../components/StatTiles.js";
import { AnalysisCard } from "../../football/articles/AnalysisCard.js";
import { formatPosition } from "../../football/results/labels.js";
import { TeamMatchRow } from "../../football/results/TeamMatchRow.js";
import { today } from "../../utils/dates.js";
import { countOf, UNKNOWN } from "../../utils/numbers.js";
import { LastFiveCard } from "./LastFiveCard.js";
import { PositionCard } from "./PositionCard.js";

function tilesOf({ records, positions }) {
  const { position, points, played, won, drawn, lost } = records.overall;
  const hasSeasonStarted = positions.length > 0;
  return [
    { label: "Posizione", value: hasSeasonStarted ? formatPosition(position) : UNKNOWN },
    { label: "Punti", value: points },
    { label: "Giocate", value: played },
    { label: "Vittorie", value: won },
    { label: "Pareggi", value: drawn },
    { label: "Sconfitte", value: lost },
  ];
}

function Standing({ season }) {
  return (
    <>
      <StatTiles tiles={tilesOf(season)} />
      {season.penalties.map(({ points, reason }, index) => (
        <Notice key={index} tone="warning">
          {`${countOf(points, "punto", "punti")} di penalizzazione: ${reason}`}
        </Notice>
      ))}
      <LastFiveCard matches={season.lastFive} />
      <PositionCard positions={season.positions} teamCount={season.teamCount} />
    </>
  );
}

function isAhead({ status, day }) {
  return status === "live" || (status === "scheduled" && day >= today());
}

export function SummaryTab({ profile: { season, analysis } }) {
  const nextMatch = season.fixtures.find(isAhead);
  return (
    <>
      {nextMatch && (
        <ListCard title={nextMatch.status === "live" ? "In campo adesso" : "Prossima partita"}>
          <TeamMatchRow match={nextMatch} />
        </ListCard>
      )}
      {!season.exclusion && <Standing season={season} />}
      <AnalysisCard analysis={analysis} players={season.players} />
    </>
  );
}
