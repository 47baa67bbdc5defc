import { aResult, send } from "./league.js";

/** Plays a match from kick-off to the final whistle, with these line-ups and events. */
export async function playThrough(editor, matchId, ...commands) {
  await send(editor, matchId, { type: "start" }, ...commands, { type: "finish" });
  return matchId;
}

/** The command for a home win to nil, with no minutes, in which one player scored every goal. */
export function aHomeWinBy(playerId, goals) {
  const home = Array.from({ length: goals }, () => ({ playerId }));
  return { ...aResult(goals, 0), scorers: { home, away: [] } };
}
