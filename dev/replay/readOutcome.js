import { deleteApp } from "firebase/app";
import pMap from "p-map";
import { competitionSource, standingsSource } from "../../src/football/competitions/queries.js";
import { readFromServer } from "../../src/lib/firestore.js";
import { createEmulatedFirebase } from "../emulatedFirebase.js";
import { LOOPBACK } from "../emulators/suites.js";

async function readTable(suite, competitionId) {
  const { db } = createEmulatedFirebase({ ...suite, host: LOOPBACK });
  const { teams } = await readFromServer(competitionSource(competitionId).target(db));
  const { table } = await readFromServer(standingsSource(competitionId).target(db));
  await deleteApp(db.app);
  return table.map(({ teamId, played, won, drawn, lost, gf, ga, points }) => {
    return { team: teams[teamId].name, played, won, drawn, lost, gf, ga, points };
  });
}

// An editor's staff Entitlement opens the profiles that subscribers see.
async function readPlayer(editor, { id, team, player }) {
  const { career } = await editor.call("stats.getPlayerProfile", { playerId: id });
  const { appearances, goals, penalties, minutes } = career;
  return { team, player, appearances, goals, penalties, minutes };
}

/** Reads an entered season back as the app does. */
export async function readOutcome(suite, editor, { competitionId, players }) {
  return {
    table: await readTable(suite, competitionId),
    players: await pMap(players, (player) => readPlayer(editor, player), { concurrency: 4 }),
  };
}
