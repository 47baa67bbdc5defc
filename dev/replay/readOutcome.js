import pMap from "p-map";
import { unpackBracket } from "../../functions/domain/stages/publicBracket.js";
import { rowsOf, unpackTable } from "../../functions/domain/standings/publicTable.js";
import { bracketSource, tableSource } from "../../src/football/competitions/queries.js";
import { readFromServer } from "../../src/lib/firestore.js";
import { inOtherOrder, planIdOf, tiesOf } from "./knockouts.js";

function tableOf(competition) {
  const ranked = rowsOf(competition).filter(({ position }) => position !== null);
  return ranked.map(({ teamId, played, won, drawn, lost, gf, ga, points }) => {
    return { team: competition.teams[teamId].name, played, won, drawn, lost, gf, ga, points };
  });
}

/** The ties of a competition's bracket, by id. */
export async function readBracketTies(db, competitionId) {
  const { stages } = unpackBracket(await readFromServer(bracketSource(competitionId).target(db)));
  const ties = stages.flatMap(({ rounds }) => rounds).flatMap((one) => one.ties);
  return new Map(ties.map((tie) => [tie.id, tie]));
}

async function readTies(db, season, competitionId, teams) {
  const bracketTies = await readBracketTies(db, competitionId);
  const nameOf = (teamId) => teams[teamId]?.name ?? null;
  return tiesOf(season).map((tie) => {
    const { sides, winnerId } = bracketTies.get(planIdOf(season, tie.id));
    const names = sides.map(({ teamId }) => nameOf(teamId));
    return { id: tie.id, teams: inOtherOrder(tie, names), winner: nameOf(winnerId) };
  });
}

// An editor's staff Entitlement opens the profiles that subscribers see.
async function readPlayer(editor, { id, team, player }) {
  const { career } = await editor.call("stats.getPlayerProfile", { playerId: id });
  const { appearances, goals, penalties, minutes } = career;
  return { team, player, appearances, goals, penalties, minutes };
}

/** Reads an entered season back as the app does. `db` is a phone's Firestore client. */
export async function readOutcome({ editor, db }, season, { competitionId, players }) {
  const competition = unpackTable(await readFromServer(tableSource(competitionId).target(db)));
  return {
    table: tableOf(competition),
    players: await pMap(players, (player) => readPlayer(editor, player), { concurrency: 4 }),
    ties: await readTies(db, season, competitionId, competition.teams),
  };
}
