import { randomId } from "./league.js";

export async function readItems(editor, text) {
  return (await editor.call("inbox.read", { source: { text } })).items;
}

/** Accepts an item's first option, and gives its outcome with the acceptance's `id`. */
export async function acceptItem(editor, { options: [option] }, fields) {
  const id = randomId();
  const { match, fact, spelling, answerId } = option;
  const { id: matchId, homeTeamId, awayTeamId } = match;
  const decisions = [{ matchId, homeTeamId, awayTeamId, fact, spelling, answerId, ...fields }];
  const { outcomes } = await editor.call("inbox.accept", { id, decisions });
  return { id, ...outcomes[0] };
}
