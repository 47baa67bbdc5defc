import { isFinalAnswer } from "../../lib/errors.js";

const NONE_APPLIED = { appliedIds: [] };

/**
 * Gives `send({ matchId, commands })`. Matches that are sent at the same moment, as a matchday's
 * results are, share one call. One that fails there is sent again alone, to get its own reason.
 */
export function createGroupSender(call) {
  let matches = [];
  let reply = null;

  async function sendGroup() {
    const group = matches;
    matches = [];
    reply = null;
    if (group.length === 1) return NONE_APPLIED;
    try {
      return await call("matches.applyToMatches", { matches: group });
    } catch (error) {
      if (isFinalAnswer(error)) return NONE_APPLIED;
      throw error;
    }
  }

  return async function send(match) {
    matches.push(match);
    reply ??= Promise.resolve().then(sendGroup);
    const { appliedIds } = await reply;
    if (!appliedIds.includes(match.matchId)) await call("matches.applyCommands", match);
  };
}
