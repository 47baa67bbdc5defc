import { randomId } from "./league.js";

const COLLECTIONS = {
  Competition: "competitions",
  Ground: "grounds",
  Club: "clubs",
  Team: "teams",
  Player: "playerDetails",
  Match: "matches",
};

/**
 * Opens the form of a stored entity, such as a "Team", and gives the function
 * `save(editor, changes)`. `server` is `aServer()` or the `backend`.
 */
export async function aFormOf(server, kind, id) {
  const stored = await server.read(`${COLLECTIONS[kind]}/${id}`);
  const opening = { id, version: stored.version, formId: randomId() };
  return (editor, changes) =>
    editor.call(`newsroom.save${kind}`, { ...opening, fields: { ...stored, ...changes } });
}

export async function edit(server, editor, kind, id, changes) {
  const save = await aFormOf(server, kind, id);
  return save(editor, changes);
}

/** Publishes a new report, analysis or column through its action, and gives its id. */
export async function publish(editor, action, fields, id = randomId()) {
  await editor.call(action, { id, version: 0, formId: randomId(), fields });
  return id;
}

export function aGemAbout(editor, playerId, fields = {}) {
  const gem = {
    kind: "gemme",
    playerIds: [playerId],
    title: "Un mancino da seguire",
    body: "Corre e segna.",
  };
  return publish(editor, "columns.publish", { ...gem, ...fields });
}
