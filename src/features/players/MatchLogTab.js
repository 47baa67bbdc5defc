import { matchesBySpell } from "../../../functions/domain/stats/career.js";
import { Row } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { Text } from "../../components/Text.js";
import { EventIcon } from "../../football/matches/EventIcon.js";
import { EVENT_LABELS } from "../../football/matches/labels.js";
import { RatingChip } from "../../football/ratings/RatingChip.js";
import { spokenRating } from "../../football/ratings/ratingLook.js";
import { TeamMatchRow } from "../../football/results/TeamMatchRow.js";
import { useToday } from "../../hooks/useNow.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { SpellLinks } from "./SpellLinks.js";
import { matchChartsOf } from "./trends.js";
import { TrendsCard } from "./TrendsCard.js";

const EVENT_TYPE_BY_COUNT = {
  goals: "goal",
  ownGoals: "ownGoal",
  missedPenalties: "penaltyMiss",
  yellows: "yellow",
  reds: "red",
};

function deedsOf(tally) {
  return Object.entries(EVENT_TYPE_BY_COUNT)
    .filter(([name]) => tally[name] > 0)
    .map(([name, type]) => ({ type, count: tally[name] }));
}

function timeOf({ appearances, minutes = 0, matchesWithoutLineup }) {
  if (appearances) return countOf(minutes, "minuto", "minuti");
  return matchesWithoutLineup ? "Minuti non noti" : "In panchina";
}

function MatchLogRow({ match, showsRating }) {
  const deeds = deedsOf(match.tally);
  const time = timeOf(match.tally);
  const rating = match.tally.ratings[0] ?? null;
  const spokenDeeds = deeds.map(({ type, count }) => `${count} ${EVENT_LABELS[type]}`);

  return (
    <TeamMatchRow
      match={match}
      spokenDetails={[time, ...spokenDeeds, spokenRating(rating)]}
      trailing={showsRating && <RatingChip rating={rating} />}
    >
      <Row wrap gap={space.tiny}>
        <Text variant="pill" color={colors.text}>
          {time}
        </Text>
        {deeds.map(({ type, count }) => (
          <Row key={type} gap={0}>
            <EventIcon event={{ type }} />
            {count > 1 && <Text variant="pill">{`×${count}`}</Text>}
          </Row>
        ))}
      </Row>
    </TeamMatchRow>
  );
}

function SpellLog({ matches }) {
  const [{ competition, team, stage }] = matches;
  const isRated = matches.some(({ tally }) => tally.ratings.length > 0);
  return (
    <ListCard>
      <SpellLinks team={team} competition={competition} stage={stage} />
      {matches.map((match) => (
        <MatchLogRow key={match.matchId} match={match} showsRating={isRated} />
      ))}
    </ListCard>
  );
}

export function MatchLogTab({ profile: { season, matches } }) {
  const charts = matchChartsOf(matches, useToday());
  const newestFirst = [...matches].reverse();
  return (
    <>
      <TrendsCard key={season} title="Partita per partita" charts={charts} />
      {matchesBySpell(newestFirst).map((spellMatches) => (
        <SpellLog key={spellMatches[0].matchId} matches={spellMatches} />
      ))}
    </>
  );
}
