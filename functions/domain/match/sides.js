export const SIDES = ["home", "away"];

export function teamIdOn(match, side) {
  return side === "home" ? match.homeTeamId : match.awayTeamId;
}

/** The name, short name and crest of a side, with its id. */
export function teamOn(match, side) {
  return { id: teamIdOn(match, side), ...(side === "home" ? match.homeTeam : match.awayTeam) };
}

export function sideOf(match, teamId) {
  return teamId === match.homeTeamId ? "home" : "away";
}

export function otherSide(side) {
  return side === "home" ? "away" : "home";
}
