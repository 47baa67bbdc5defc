import { chunksOf, MAX_QUERY_VALUES } from "../../domain/chunks.js";
import {
  birthYearFaultOf,
  newPlayer,
  playerIn,
  playerWith,
  sortNameOf,
} from "../../domain/players/player.js";
import { planRoster } from "../../domain/spreadsheets/planRoster.js";
import { mayHaveMoved, planTransfers } from "../../domain/spreadsheets/planTransfers.js";
import { personKeyOf } from "../../domain/spreadsheets/rosterLayout.js";
import { versionAfter } from "../../domain/versioning.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { readEntity } from "../../lib/entities.js";
import { requireOwner } from "../../lib/guards.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { randomId } from "../../lib/randomId.js";
import { changePlayer, storeEntity } from "../../storage/changeEntities.js";
import { readHiddenCheck, withHidingChecked } from "../../storage/hiddenPlayers.js";
import { storeAliases } from "../../storage/playerAliases.js";
import { createMissing } from "./createMissing.js";

const COMPARED_FIELDS = ["teamId", "firstName", "lastName", "birthYear", "position", "ownerId"];

/** The editor's players, in any team, who are named like a row that would be a new player. */
async function readNamesakes(db, steps, editorId) {
  const names = [...new Set(steps.filter(mayHaveMoved).map(sortNameOf))];
  const found = await mapConcurrently(chunksOf(names, MAX_QUERY_VALUES), (chunk) =>
    readQuery(db.collection("playerDetails").where("sortName", "in", chunk)),
  );
  return found.flat().filter((player) => player.ownerId === editorId && !player.archived);
}

/** The `{ clubId, category }` of each team that the sheet names, by id. */
async function readClubsOfTeams(db, { competition, teamIdByName, newTeams }) {
  const references = [...teamIdByName.values()].map((id) => db.collection("teams").doc(id));
  const stored = (await readAll(db, references)).filter(Boolean);
  const planned = newTeams.map((team) => ({ ...team, category: competition.category }));
  return new Map(
    [...planned, ...stored].map(({ id, clubId, category }) => [id, { clubId, category }]),
  );
}

async function withHiddenKeptHidden(db, steps) {
  const isNew = ({ outcome }) => outcome === "new";
  const mayBeHidden = await readHiddenCheck(db, steps.filter(isNew));
  return steps.map((step) => {
    const hidden = isNew(step) && mayBeHidden(step);
    const detail = hidden ? `${step.detail} · Nascosto, come un suo omonimo` : step.detail;
    return { ...step, hidden, detail };
  });
}

function withBirthYearChecked(step, now) {
  const isStored = step.outcome === "new" || step.outcome === "changed";
  const fault = isStored && birthYearFaultOf(step, now);
  return fault ? { ...step, outcome: "wrong", detail: fault } : step;
}

async function plan({ db, now }, rows, target) {
  const { competition, editorId, teamIdByName, answers } = target;
  const clubsOfTeams = await readClubsOfTeams(db, target);
  const rowsWithIds = rows.map((row) => {
    const teamId = teamIdByName.get(row.team);
    const id = derivedId(competition.id, "player", teamId, personKeyOf(row), row.birthYear);
    return { ...row, id, teamId, ...clubsOfTeams.get(teamId) };
  });
  const players = db.collection("playerDetails").select(...COMPARED_FIELDS, "aliases");
  const teamIds = [...new Set(teamIdByName.values())];
  const squads = await mapConcurrently(teamIds, (teamId) =>
    readQuery(players.where("teamId", "==", teamId)),
  );
  const imported = await readQuery(players.where("importedInto", "==", competition.id));
  const transferred = imported.filter(({ teamId }) => !teamIds.includes(teamId));
  const steps = planRoster(rowsWithIds, [...squads.flat(), ...transferred], { editorId });
  const namesakes = await readNamesakes(db, steps, editorId);
  const withTransfers = planTransfers(steps, namesakes, { season: competition.season, answers });
  const checked = withTransfers.map((step) => withBirthYearChecked(step, now()));
  return withHiddenKeptHidden(db, checked);
}

async function carryOut(context, { newSteps, changedSteps }, { competition, editorId }) {
  // Read in the transaction that stores its players, a team cannot be deleted under them.
  const readTeam = (reader, teamId) => readEntity({ db: context.db, reader }, "team", teamId);

  // A row's id follows from the name, so it is only a private alias of the player whom it makes.
  await createMissing(context, "playerAliases", newSteps, async (store, steps) => {
    const teamIds = new Set(steps.map(({ teamId }) => teamId));
    const teams = await mapConcurrently(teamIds, (teamId) => readTeam(store.reader, teamId));
    const teamOf = ({ teamId }) => teams.find(({ id }) => id === teamId);
    for (const { id, teamId, firstName, lastName, birthYear, position, hidden } of steps) {
      const fields = { teamId, firstName, lastName, birthYear, position, strengths: [] };
      const player = {
        ...newPlayer(randomId()),
        aliases: [id],
        hidden,
        importedInto: competition.id,
      };
      storeAliases(store, player);
      storeEntity(store, "player", null, playerWith(player, fields, teamOf(fields)));
    }
  });

  await mapConcurrently(changedSteps, (step) =>
    changePlayer(context, step.id, async (player, reader) => {
      requireOwner(player.ownerId, editorId);
      const team = await readTeam(reader, step.teamId);
      const birthYear = step.birthYear ?? player.birthYear;
      const position = step.position ?? player.position;
      const changed = { ...playerIn(player, team), birthYear, position };
      return withHidingChecked(context.db, { ...changed, ...versionAfter(player) });
    }),
  );
}

export const rosterImport = { plan, carryOut };
