import { groupBy } from "../../domain/groupBy.js";
import { withChangeNoted } from "../../domain/players/acceptedChanges.js";
import { likenessKeysOf } from "../../domain/players/namesakes.js";
import { birthYearFaultOf, newPlayer, playerWith } from "../../domain/players/player.js";
import { planRoster } from "../../domain/spreadsheets/planRoster.js";
import { personKeyOf } from "../../domain/spreadsheets/rosterLayout.js";
import { askAboutSamePeople } from "../../domain/spreadsheets/samePerson.js";
import { versionAfter } from "../../domain/versioning.js";
import { readAll, readHoldingAny, readQuery } from "../../lib/documents.js";
import { commitTransaction } from "../../lib/commit.js";
import { collectionOf, readEntity, readOwned } from "../../lib/entities.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { randomId } from "../../lib/randomId.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { readHiddenCheck, withHidingChecked } from "../../storage/hiddenPlayers.js";
import { readImportMemory } from "../../storage/importMemory.js";
import { storeAliases } from "../../storage/playerAliases.js";
import { createMissing } from "./createMissing.js";

const COMPARED_FIELDS = [
  "teamId",
  "firstName",
  "lastName",
  "birthYear",
  "position",
  "ownerId",
  "aliases",
  "importedPosition",
  "formId",
];

const isNew = ({ outcome }) => outcome === "new";

/** The `{ clubId, category }` of each team that the sheet names, by id. */
async function readClubsOfTeams(db, { teamIdByName, plannedTeams }) {
  const references = [...teamIdByName.values()].map((id) => db.collection("teams").doc(id));
  const stored = (await readAll(db, references)).filter(Boolean);
  return new Map(
    [...plannedTeams, ...stored].map(({ id, clubId, category }) => [id, { clubId, category }]),
  );
}

async function readKnownPlayers(db, { competition, teamIdByName }) {
  const players = collectionOf(db, "player").select(...COMPARED_FIELDS);
  const teamIds = [...new Set(teamIdByName.values())];
  const squads = await mapConcurrently(teamIds, (teamId) =>
    readQuery(players.where("teamId", "==", teamId)),
  );
  const imported = await readQuery(players.where("importedInto", "==", competition.id));
  const transferred = imported.filter(({ teamId }) => !teamIds.includes(teamId));
  return [...squads.flat(), ...transferred].map((player) => ({ aliases: [], ...player }));
}

async function withHiddenKeptHidden(db, steps) {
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

export async function planPlayers({ db, now }, target) {
  const { competition, editorId, teamIdByName, answers, idOf } = target;
  const clubsOfTeams = await readClubsOfTeams(db, target);
  const rows = target.rows.map((row) => {
    const teamId = teamIdByName.get(row.team);
    const id = idOf("player", teamId, personKeyOf(row), row.birthYear);
    return { ...row, id, teamId, ...clubsOfTeams.get(teamId) };
  });
  const { deletedRowIds } = await readImportMemory(db, competition.id);
  const setting = { editorId, answers, deletedRowIds, season: competition.season };
  const steps = planRoster(rows, await readKnownPlayers(db, target), setting);

  const keys = steps.filter(isNew).flatMap(likenessKeysOf);
  const lookalikes = await readHoldingAny(collectionOf(db, "player"), "likenessKeys", keys);
  // To anyone but its owner, the question would say whose a hidden name is.
  const mayBeNamed = ({ hidden, ownerId }) => !hidden || ownerId === editorId;
  const asked = askAboutSamePeople(steps, lookalikes.filter(mayBeNamed), setting);
  const checked = asked.map((step) => withBirthYearChecked(step, now()));
  return { steps: await withHiddenKeptHidden(db, checked), idleTeamNames: [] };
}

// A row's id follows from the name, so it is only a private alias of the player whom it makes.
function createPlayers(context, newSteps, { teamId, competitionId }) {
  return createMissing(context, "playerAliases", newSteps, async (store, steps) => {
    // Read in the transaction that stores its players, a team cannot be deleted under them.
    const team = await readEntity(store, "team", teamId);
    for (const { id, firstName, lastName, birthYear, position, hidden } of steps) {
      const fields = { teamId, firstName, lastName, birthYear, position, strengths: [] };
      const player = {
        ...newPlayer(randomId()),
        aliases: [id],
        hidden,
        importedInto: competitionId,
        ...(position && { importedPosition: position }),
        acceptanceIds: [store.acceptanceId],
      };
      storeAliases(store, player);
      storeEntity(store, "player", null, playerWith(player, fields, team));
    }
  });
}

/** A stored player with a step's `facts`, their team aside. */
function withFacts(player, { id, facts, firstName, lastName, birthYear, position }) {
  const changes = {
    alias: { aliases: [...new Set([...player.aliases, id])] },
    archived: { archived: false },
    name: { firstName, lastName },
    birthYear: { birthYear },
    position: { position, importedPosition: position },
  };
  return Object.assign(
    { ...player, ...versionAfter(player) },
    ...facts.map((fact) => changes[fact]),
  );
}

function updatePlayer(context, step, editorId) {
  return commitTransaction(context, async (store) => {
    const before = await readOwned(store, "player", step.playerId, editorId);
    const teamId = step.facts.includes("team") ? step.teamId : before.teamId;
    const team = await readEntity(store, "team", teamId);
    const player = withFacts(before, step);
    const { firstName, lastName } = player;
    const after = await withHidingChecked(
      store.db,
      playerWith(player, { firstName, lastName }, team),
    );
    storeAliases(store, after);
    storeEntity(store, "player", before, withChangeNoted(before, after, store.acceptanceId));
  });
}

export async function storePlayers(context, { competition, editorId, steps }) {
  const squads = groupBy(steps.filter(isNew), ({ teamId }) => teamId);
  await mapConcurrently(squads, ([teamId, newSteps]) =>
    createPlayers(context, newSteps, { teamId, competitionId: competition.id }),
  );
  const changedSteps = steps.filter(({ outcome }) => outcome === "changed");
  await mapConcurrently(changedSteps, (step) => updatePlayer(context, step, editorId));
}
