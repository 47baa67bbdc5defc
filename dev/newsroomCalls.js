import { randomUUID } from "node:crypto";

export function randomId() {
  return randomUUID().replaceAll("-", "").slice(0, 24);
}

/** Creates a "Competition", "Ground", "Team", "Player" or "Match" as its form does, and gives its id. */
export async function create(editor, kind, fields) {
  const id = randomId();
  await editor.call(`newsroom.save${kind}`, { id, version: 0, formId: randomId(), fields });
  return id;
}

/** Saves the first plan of a competition's stages. */
export function addStages(editor, competitionId, plan) {
  const form = { id: competitionId, version: 0, formId: randomId(), fields: plan };
  return editor.call("newsroom.saveStages", form);
}

/** Sends commands to a match in one call, and gives its new `{ match, record }`. */
export function send(editor, matchId, ...commands) {
  const withIds = commands.map((command) => ({ id: randomId(), ...command }));
  return editor.call("matches.applyCommands", { matchId, commands: withIds });
}

/** Pastes some lines into the inbox, and accepts all that it finds in them. */
export async function acceptInInbox(editor, ...lines) {
  const id = randomId();
  const { items } = await editor.call("inbox.read", { source: { text: lines.join("\n") } });
  for (const { match, fact, verdict, sanction } of items.map(({ options }) => options[0])) {
    if (sanction) {
      await editor.call("inbox.acceptSanctions", { id, decisions: [{ sanction }] });
    } else {
      const { id: matchId, homeTeamId, awayTeamId } = match;
      const replaces = verdict === "different" ? match.standing : null;
      const decision = { matchId, homeTeamId, awayTeamId, fact, replaces };
      await editor.call("inbox.accept", { id, decisions: [decision] });
    }
  }
}
