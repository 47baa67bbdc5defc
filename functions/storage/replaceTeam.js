import { withoutTeam, withTeamCopied } from "../domain/competitions/competition.js";
import { copiedInto } from "../domain/match/fixture.js";
import { withMatch, withRecord } from "../domain/match/matchRecord.js";
import { teamMatchesPath } from "../domain/projections/statsPaths.js";
import { withNewTeamIds } from "../domain/teams/teamIds.js";
import { versionAfter } from "../domain/versioning.js";
import { commitTransaction } from "../lib/commit.js";
import { readAll } from "../lib/documents.js";
import { entityRef } from "../lib/entities.js";
import { noteChange } from "./matchHistory.js";
import { stepsMovingFollows, stepsReturningFollows } from "./movedFollows.js";
import { readMatchStates, readSchedule } from "./readMatches.js";
import { readSanctionsOfTeam, storeSanction } from "./sanctions.js";
import { deleteIfEmpty } from "./sharedDocuments.js";
import { stagePlanRef, storeStagePlan } from "./stagePlans.js";
import { storeCompetition } from "./storeEntities.js";
import { storeMatches } from "./storeMatch.js";

async function readStatesOf(source, { competitionId, teamId }) {
  const matchIds = (await readSchedule(source, competitionId))
    .filter(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId].includes(teamId))
    .map(({ id }) => id);
  return readMatchStates(source, matchIds);
}

// One transaction, so that no table or bracket is ever worked out from half of a team's results.
function replaceInCompetition(context, competitionId, { id, formerId }) {
  const { db } = context;
  const newIds = new Map([[formerId, id]]);

  return commitTransaction(context, async (store) => {
    const [team, stored] = await readAll(store.reader, [
      entityRef(db, "team", id),
      entityRef(db, "competition", competitionId),
    ]);
    const isStillDue = team?.competitionIds.includes(competitionId) && stored?.teams[formerId];
    if (!isStillDue || stored.teams[id]) return;

    const plan = (await store.reader.get(stagePlanRef(db, competitionId))).data();
    const states = await readStatesOf(store, { competitionId, teamId: formerId });
    const sanctions = await readSanctionsOfTeam(store, { competitionId, teamId: formerId });
    const competition = withTeamCopied(withoutTeam(withNewTeamIds(stored, newIds), formerId), team);

    // No alert is raised: nothing has happened in the match.
    function changeOf(before) {
      const renamed = withNewTeamIds(before, newIds);
      const copied = withMatch(renamed, copiedInto(renamed.match, competition));
      const revised = withRecord(copied, { revision: before.record.revision + 1 });
      return { before, after: noteChange(store, before, revised) };
    }

    storeCompetition(store, competition, competition);
    if (plan) {
      storeStagePlan(store, competitionId, {
        ...withNewTeamIds(plan, newIds),
        ...versionAfter(plan),
      });
    }
    storeMatches(store, states.map(changeOf));
    for (const sanction of sanctions) storeSanction(store, sanction, { ...sanction, teamId: id });
  });
}

function stepsInCompetitions(note) {
  const newestFirst = note.competitionIds.toReversed();
  return newestFirst.map((id) => (context) => replaceInCompetition(context, id, note));
}

function moveOf({ id, formerId, mergeId }) {
  return { kind: "team", fromId: formerId, toId: id, mergeId };
}

/** Puts the team `id` in the place of `formerId`, in its follows and in `competitionIds`. */
export async function planMergedTeam({ db }, note) {
  const steps = [...(await stepsMovingFollows(db, moveOf(note))), ...stepsInCompetitions(note)];
  return [steps, [() => deleteIfEmpty(db, teamMatchesPath(note.formerId))]];
}

/** Gives the team `id` back the follows and the `competitionIds` that it brought to a merge. */
export async function planUnmergedTeam({ db }, note) {
  return [[...(await stepsReturningFollows(db, moveOf(note))), ...stepsInCompetitions(note)]];
}
