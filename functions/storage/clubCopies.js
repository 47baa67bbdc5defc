import { FieldValue } from "firebase-admin/firestore";
import { withMatch } from "../domain/match/matchRecord.js";
import { groundSummaryOf } from "../domain/teams/ground.js";
import { teamIn } from "../domain/teams/team.js";
import { commitInBatches, commitTransaction } from "../lib/commit.js";
import { readOne, readQuery } from "../lib/documents.js";
import { collectionOf, entityRef } from "../lib/entities.js";
import { mapConcurrently } from "../lib/mapConcurrently.js";
import { planTeam } from "./copies.js";
import { matchSteps, URGENCY_FIELDS } from "./matchSteps.js";
import { storeClub, storeTeam } from "./storeEntities.js";

// A copy goes from a ground to a club, to its teams, and on from there as in copies.js.

/** A club, team or match with today's summary of the ground that `groundId` names, if any. */
export async function withGroundCopied({ db, reader = db }, holder, groundId = holder.groundId) {
  if (!groundId) return holder;
  const ground = await readOne(reader, entityRef(db, "ground", groundId));
  return ground ? { ...holder, ground: groundSummaryOf(ground) } : holder;
}

/** A team with what its club and its own ground now give it. */
export async function teamWithCopies({ db, reader = db }, team) {
  const club = await readOne(reader, entityRef(db, "club", team.clubId));
  return club ? teamIn(await withGroundCopied({ db, reader }, team), club) : team;
}

function readHolders(db, kind, field, id, selected = []) {
  return readQuery(
    collectionOf(db, kind)
      .where(field, "==", id)
      .select(...selected),
  );
}

/** Brings the teams up to date, and gives their steps: each team's first, then each one's second. */
async function planTeams(context, teams) {
  const { db } = context;
  for (const { id } of teams) {
    await commitTransaction({ db }, async (store) => {
      const team = await readOne(store.reader, entityRef(db, "team", id));
      if (team) storeTeam(store, await teamWithCopies(store, team));
    });
  }
  const plans = await mapConcurrently(teams, (team) => planTeam(context, team));
  return plans
    .flatMap((plan) => [...plan.flat().entries()])
    .sort(([first], [second]) => first - second)
    .map(([, step]) => step);
}

async function releaseCorrespondents(db, clubId) {
  const { docs } = await db.collection("roles").where("clubIds", "array-contains", clubId).get();
  const change = { clubIds: FieldValue.arrayRemove(clubId) };
  await commitInBatches({ db }, docs, ({ writer }, { ref }) => writer.update(ref, change));
}

/** Carries a club's names, crest and ground into its teams. A deleted one loses its correspondents. */
export async function planClub(context, { id }) {
  const club = await entityRef(context.db, "club", id).get();
  if (!club.exists) await releaseCorrespondents(context.db, id);
  return [await planTeams(context, await readHolders(context.db, "team", "clubId", id))];
}

/** Carries a ground's name, address and surface to the clubs, teams and matches that use it. */
export async function planGround(context, { id: groundId }) {
  const { db } = context;
  const readUsers = (kind, selected) => readHolders(db, kind, "ground.id", groundId, selected);

  for (const { id } of await readUsers("club")) {
    await commitTransaction({ db }, async (store) => {
      const club = await readOne(store.reader, entityRef(db, "club", id));
      if (club) storeClub(store, await withGroundCopied(store, club));
    });
  }
  const teamSteps = await planTeams(context, await readUsers("team"));

  function change(state, { snapshots: [ground] }) {
    if (!ground.exists || state.match.ground?.id !== groundId) return state;
    return withMatch(state, { ground: groundSummaryOf(ground.data()) });
  }

  const matches = await readUsers("match", URGENCY_FIELDS);
  return [matchSteps(context, matches, change, [entityRef(db, "ground", groundId)]), teamSteps];
}
