import { matchesBySpell } from "../../../functions/domain/stats/career.js";
import { ListCard } from "../../components/ListCard.js";
import { MatchLogRow } from "./MatchLogRow.js";
import { SpellLinks } from "./SpellLinks.js";
import { matchChartsOf } from "./trends.js";
import { TrendsCard } from "./TrendsCard.js";

function SpellLog({ matches }) {
  const [{ competition, team }] = matches;
  const isRated = matches.some(({ tally }) => tally.ratings.length > 0);
  return (
    <ListCard>
      <SpellLinks team={team} competition={competition} />
      {matches.map((match) => (
        <MatchLogRow key={match.matchId} match={match} showsRating={isRated} />
      ))}
    </ListCard>
  );
}

export function MatchLogTab({ profile: { season, matches } }) {
  const newestFirst = [...matches].reverse();
  return (
    <>
      <TrendsCard key={season} title="Partita per partita" charts={matchChartsOf(matches)} />
      {matchesBySpell(newestFirst).map((spellMatches) => (
        <SpellLog key={spellMatches[0].matchId} matches={spellMatches} />
      ))}
    </>
  );
}
