import { newPlayer, playerWith } from "../../domain/player.js";
import { planRoster } from "../../domain/sheets/planRoster.js";
import { personKeyOf } from "../../domain/sheets/rosterSheet.js";
import { versionAfter } from "../../domain/versioning.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { requireOwner } from "../../lib/guards.js";
import { changePlayer } from "../newsroom/changeEntities.js";
import { readHiddenCheck } from "../newsroom/hiddenPlayers.js";
import { sideBySide } from "../newsroom/sideBySide.js";
import { storePlayer } from "../newsroom/storeEntities.js";
import { createMissing } from "./createMissing.js";

const COMPARED_FIELDS = ["teamId", "firstName", "lastName", "birthYear", "position", "ownerId"];

async function withHiddenKeptHidden(db, steps) {
  const mayBeHidden = await readHiddenCheck(db);
  return steps.map((step) => {
    const hidden = step.outcome === "new" && mayBeHidden({ ...step, teamName: step.team });
    const detail = hidden ? `${step.detail} · Nascosto, come un suo omonimo` : step.detail;
    return { ...step, hidden, detail };
  });
}

async function plan({ db }, rows, { competition, editorId, teamIdByName }) {
  const rowsWithIds = rows.map((row) => {
    const teamId = teamIdByName.get(row.team);
    const id = derivedId(competition.id, "player", teamId, personKeyOf(row), row.birthYear);
    return { ...row, id, teamId };
  });
  const players = db.collection("playerDetails").select(...COMPARED_FIELDS);
  const teamIds = [...new Set(teamIdByName.values())];
  const squads = await sideBySide(teamIds, (teamId) =>
    readQuery(players.where("teamId", "==", teamId)),
  );
  const imported = await readQuery(players.where("importedInto", "==", competition.id));
  const transferred = imported.filter(({ teamId }) => !teamIds.includes(teamId));
  const steps = planRoster(rowsWithIds, [...squads.flat(), ...transferred], { editorId });
  return withHiddenKeptHidden(db, steps);
}

async function carryOut(context, { newSteps, changedSteps }, { competition, editorId }) {
  const { db } = context;
  const teams = await readAll(
    db,
    competition.teamIds.map((id) => db.collection("teams").doc(id)),
  );

  await createMissing(db, "playerDetails", newSteps, (store, steps) => {
    for (const { id, teamId, firstName, lastName, birthYear, position, hidden } of steps) {
      const fields = { teamId, firstName, lastName, birthYear, position, strengths: [] };
      const player = { ...newPlayer(id, editorId), hidden, importedInto: competition.id };
      storePlayer(
        store,
        playerWith(
          player,
          fields,
          teams.find((team) => team.id === teamId),
        ),
      );
    }
  });

  await sideBySide(changedSteps, (step) =>
    changePlayer(context, step.id, (player) => {
      requireOwner(player.ownerId, editorId);
      const birthYear = step.birthYear ?? player.birthYear;
      const position = step.position ?? player.position;
      return { ...player, birthYear, position, ...versionAfter(player) };
    }),
  );
}

export const rosterImport = { plan, carryOut };
