import { isLive } from "../match/status.js";

const NO_SCORE = {
  homeScore: null,
  awayScore: null,
  awarded: null,
  extraTime: false,
  shootOut: null,
};

function scoreOf({ homeScore, awayScore, awarded, extraTime = false, shootOut = null }) {
  const kicks = shootOut && { homeScore: shootOut.homeScore, awayScore: shootOut.awayScore };
  return { homeScore, awayScore, awarded, extraTime, shootOut: kicks };
}

/** A stage's match as the ledger holds it. Nothing in it changes between kick-off and the end. */
export function stageMatchOf(match) {
  const { id, matchday, day, time, kickoff, homeTeamId, awayTeamId, voidReason, stage } = match;
  const fixture = { id, matchday, day, time, kickoff, homeTeamId, awayTeamId, voidReason, stage };
  return {
    ...fixture,
    tie: match.tie ?? null,
    status: isLive(match) ? "live" : match.status,
    isEdited: match.version > 1,
    ...(match.status === "finished" ? scoreOf(match) : NO_SCORE),
  };
}

export function legKeyOf(tieId, leg) {
  return `${tieId} ${leg}`;
}

export function meetingKeyOf(groupId, teamIds, meeting) {
  return [groupId, ...[...teamIds].sort(), meeting].join(" ");
}

/** What tells a match from all others of its competition's stages. */
export function stageMatchKeyOf({ tie, stage: { group }, homeTeamId, awayTeamId }) {
  if (tie) return legKeyOf(tie.id, tie.leg);
  return meetingKeyOf(group.id, [homeTeamId, awayTeamId], group.meeting);
}

/** A match that was edited, postponed or begun stays where it is when its plan moves. */
export function followsPlan(match) {
  return !match.isEdited && match.status === "scheduled";
}

/** The `{ day, time }` of a match, which may not be `stored` yet. Its day is null while unknown. */
export function dateOf(stored, planned) {
  const keepsItsOwn = stored && (!followsPlan(stored) || !planned?.day);
  const { day = null, time = null } = (keepsItsOwn ? stored : planned) ?? {};
  return { day, time };
}
