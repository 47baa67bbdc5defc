import { METRICS } from "../../football/players/metrics.js";
import { uniqueById } from "../../utils/uniqueById.js";

const UNKNOWN_FIGURES = Object.fromEntries(Object.keys(METRICS).map((metric) => [metric, null]));

export function seasonsPlayedBy(profile) {
  return profile.seasons.map(({ season }) => season);
}

/** The latest season that both played, or else that either did; undefined when there is none. */
export function defaultSeasonOf(profiles) {
  const [first, second] = profiles.map(seasonsPlayedBy);
  const shared = first.filter((season) => second.includes(season));
  return shared.at(-1) ?? [...first, ...second].sort().at(-1);
}

/** The teams that a season's figures come from. With no match in it, the player's present one. */
export function teamsOf({ player, seasons }, season) {
  const played = seasons.find((candidate) => candidate.season === season);
  if (!played) return [{ id: player.teamId, name: player.teamName }];
  return uniqueById(played.spells.map(({ team }) => team));
}

/** One side of a comparison. In a season that the player missed, every figure is unknown. */
export function contenderOf({ player, seasons }, season) {
  const played = seasons.find((candidate) => candidate.season === season);
  return { player, hasPlayed: played !== undefined, figures: played?.figures ?? UNKNOWN_FIGURES };
}

export function areGoalkeepers(contenders) {
  return contenders.every(({ player }) => player.position === "GK");
}
