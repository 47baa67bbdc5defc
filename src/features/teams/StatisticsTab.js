import { GoalBandsCard } from "./GoalBandsCard.js";
import { HomeAndAwayCard } from "./HomeAndAwayCard.js";
import { ScorersCard } from "./ScorersCard.js";

export function StatisticsTab({ profile: { season } }) {
  return (
    <>
      <ScorersCard scorers={season.scorers} />
      {!season.exclusion && (
        <>
          <GoalBandsCard timing={season.goalTiming} />
          <HomeAndAwayCard records={season.records} isPenalised={season.penalties.length > 0} />
        </>
      )}
    </>
  );
}
