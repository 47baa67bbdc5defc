import { decidersOf } from "../match/deciders.js";
import { isGoal, publicTimelineOf, scoringTeamId } from "../match/events.js";
import { topicOf } from "./follow.js";

/** The topics of a match's competition and of its two teams. */
export function fixtureTopicsOf(match) {
  const teamTopics = match.teamIds.map((teamId) => topicOf("team", teamId));
  return [topicOf("competition", match.competition.seriesId), ...teamTopics];
}

/** The same, and those of the teams' players. No event changes them. */
export function squadTopicsOf(match) {
  return [...fixtureTopicsOf(match), ...match.teamIds.map((teamId) => topicOf("squad", teamId))];
}

/**
 * Everyone whom a match concerns. Line-ups are for subscribers, so a player counts as part of
 * their team's squad, or when the public timeline names them.
 */
export function matchTopicsOf({ match, record }) {
  const namedIds = publicTimelineOf(record).map(({ playerId }) => playerId);
  return [
    ...squadTopicsOf(match),
    ...[...new Set(namedIds)].filter(Boolean).map((playerId) => topicOf("player", playerId)),
  ];
}

function matchSummaryOf(match) {
  const { id, competition, matchday, day, status, homeScore, awayScore, awarded, voidReason } =
    match;
  const { homeTeamId, homeTeam, awayTeamId, awayTeam } = match;
  const sides = { homeTeamId, homeTeam, awayTeamId, awayTeam };
  const outcome = {
    status,
    homeScore,
    awayScore,
    awarded,
    voidReason,
    ...decidersOf(match),
    ...(match.tie && { tie: match.tie }),
  };
  return {
    id,
    competition,
    matchday,
    day,
    ...(match.stage && { stage: match.stage }),
    ...outcome,
    ...sides,
  };
}

function namedGoalsOf({ match, record }) {
  return publicTimelineOf(record)
    .filter((event) => isGoal(event) && event.playerId !== null)
    .map((goal) => {
      const { type, playerId, playerName } = goal;
      return { type, playerId, playerName, forTeamId: scoringTeamId(goal, match) };
    });
}

function resultItemOf(state) {
  return {
    kind: "result",
    at: state.match.kickoff,
    topics: matchTopicsOf(state),
    match: matchSummaryOf(state.match),
    goals: namedGoalsOf(state),
  };
}

/** It says only that there is a report: the title is for subscribers too. */
function reportItemOf(state) {
  return {
    kind: "report",
    at: state.match.reportPublishedAt,
    topics: matchTopicsOf(state),
    match: matchSummaryOf(state.match),
  };
}

/** It has no score, so that a goal does not write it again. */
function photosItemOf({ match }) {
  const { id, competition, matchday, stage, homeTeam, awayTeam } = match;
  return {
    kind: "photos",
    at: match.photosPublishedAt,
    topics: squadTopicsOf(match),
    match: { id, competition, matchday, ...(stage && { stage }), homeTeam, awayTeam },
  };
}

export function feedPathsOf(matchId) {
  return {
    result: `feed/result-${matchId}`,
    report: `feed/report-${matchId}`,
    photos: `feed/photos-${matchId}`,
  };
}

/** The feed items that follow from a match's `{ match, record }`, by path. */
export function feedDocumentsOf(state) {
  const { id, status, reportPublishedAt, photosPublishedAt } = state.match;
  const paths = feedPathsOf(id);
  const documents = {};
  if (status === "finished") documents[paths.result] = resultItemOf(state);
  if (reportPublishedAt) documents[paths.report] = reportItemOf(state);
  if (photosPublishedAt) documents[paths.photos] = photosItemOf(state);
  return documents;
}

/** A column concerns its players, their teams, and its competition if it has one. */
export function columnItemOf({ body, ...column }, { players, competition }) {
  const topics = players.flatMap(({ id, teamId }) => [
    topicOf("player", id),
    topicOf("team", teamId),
  ]);
  if (competition) topics.push(topicOf("competition", competition.seriesId));
  return { kind: "column", at: column.publishedAt, topics: [...new Set(topics)], column };
}
