import { groupsOf } from "../groupBy.js";
import { firstYearOf } from "../time.js";
import { sumOf } from "./arithmetic.js";
import { figuresOf } from "./tally.js";

export function figuresOfMatches(matches) {
  return figuresOf(matches.map(({ tally }) => tally));
}

export function spellKeyOf({ team, competition, stage }) {
  return [team.id, competition.id, stage?.id].join(" ");
}

/** A spell is a player's matches for one team in one competition, or in one stage of it. */
export function matchesBySpell(matches) {
  return groupsOf(matches, spellKeyOf);
}

function spellsOf(matches) {
  return matchesBySpell(matches).map((spellMatches) => {
    const { team, competition, stage } = spellMatches.at(-1);
    return { team, competition, ...(stage && { stage }), figures: figuresOfMatches(spellMatches) };
  });
}

/** A player's seasons, oldest first. */
export function seasonsOf(matches) {
  return groupsOf(matches, ({ competition }) => competition.season)
    .map((seasonMatches) => ({
      season: seasonMatches[0].competition.season,
      figures: figuresOfMatches(seasonMatches),
      spells: spellsOf(seasonMatches),
    }))
    .sort((first, second) => firstYearOf(first.season) - firstYearOf(second.season));
}

/** The competition in which a player spent the most minutes, or null with no match. */
export function mainCompetitionOf(matches) {
  const minutesIn = (group) => sumOf(group, ({ tally }) => tally.minutes ?? 0);
  const [busiest] = groupsOf(matches, ({ competition }) => competition.id).sort(
    (first, second) => minutesIn(second) - minutesIn(first),
  );
  return busiest?.at(-1).competition ?? null;
}
