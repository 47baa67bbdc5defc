import { aLeague, aLineup, anEvent, aPlayer, randomId } from "./league.js";
import { playThrough } from "./playedMatches.js";

export const A_REPORT = {
  title: "Decide un lampo",
  body: "Segna Mario Rossi.",
  analysis: "Ha vinto il pressing.",
};

export function aTop(playerIds, fields = {}) {
  const filing = { category: "eccellenza", season: "2026/27", matchday: 1 };
  return {
    kind: "top5plus1",
    ...filing,
    playerIds,
    title: "I migliori",
    body: "Che giornata.",
    ...fields,
  };
}

export function aGem(playerIds, fields = {}) {
  return { kind: "gemme", playerIds, title: "Un talento", body: "Farà strada.", ...fields };
}

/** What a form that was opened on `version` sends. */
export function aForm(id, fields, version = 0) {
  return { id, version, formId: randomId(), fields };
}

/** A player of the team for each surname. They are all called Mario. */
export async function somePlayers(editor, teamId, lastNames) {
  const playerIds = [];
  // One at a time: the emulator starts a process for each call that overlaps another.
  for (const lastName of lastNames) playerIds.push(await aPlayer(editor, teamId, { lastName }));
  return playerIds;
}

/** A finished 1–0. Rossi, the scorer, and Bianchi play Borgo's Neri, while Verdi stays on the bench. */
export async function aMatchToWriteAbout(editor, homeName = "Aurora") {
  const league = await aLeague(editor, { teamNames: [homeName, "Borgo"] });
  const teamId = league.teams[homeName];
  const [rossi, bianchi, verdi] = await somePlayers(editor, teamId, ["Rossi", "Bianchi", "Verdi"]);
  const [neri] = await somePlayers(editor, league.teams.Borgo, ["Neri"]);

  const matchId = await playThrough(
    editor,
    await league.aMatch(),
    aLineup("home", [rossi, bianchi], [verdi]),
    aLineup("away", [neri]),
    anEvent("goal", teamId, { playerId: rossi }),
  );
  return { league, teamId, matchId, rossi, bianchi, verdi, neri };
}

/** The input of `matches.saveUpdate`. Null for `text` removes the update. */
export function anUpdate(matchId, text, updateId = "update") {
  return { matchId, id: randomId(), updateId, fields: text === null ? null : { minute: 12, text } };
}
