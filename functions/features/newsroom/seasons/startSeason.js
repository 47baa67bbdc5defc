import {
  competitionSchema,
  competitionWith,
  hasLeague,
  newCompetition,
} from "../../../domain/competitions/competition.js";
import { seasonAfter } from "../../../domain/competitions/season.js";
import { invalidInput, notPossibleNow } from "../../../domain/refusal.js";
import { hasNoRepeats, idSchema, parseInput, z } from "../../../domain/schema.js";
import { nextPlanOf } from "../../../domain/seasons/nextPlan.js";
import { SENIOR_CATEGORIES } from "../../../domain/teams/categories.js";
import { teamIn } from "../../../domain/teams/team.js";
import { FIRST_VERSION, versionAfter } from "../../../domain/versioning.js";
import { commitTransaction } from "../../../lib/commit.js";
import { derivedId } from "../../../lib/derivedId.js";
import { readAll, readQuery } from "../../../lib/documents.js";
import { entityRef, requireEntity } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { storeEntity } from "../../../storage/changeEntities.js";
import { stagePlanRef, storeStagePlan } from "../../../storage/stagePlans.js";
import { competitionsOf, seasonInputSchema } from "./getSeasonEnd.js";

const MAX_COMPETITIONS = 150;

const inputSchema = seasonInputSchema.extend({
  competitions: z
    .array(z.object({ id: idSchema, teamIds: competitionSchema.shape.teamIds }))
    .max(MAX_COMPETITIONS, `Al massimo ${MAX_COMPETITIONS} competizioni alla volta.`)
    .refine(
      (all) => hasNoRepeats(all.map(({ id }) => id)),
      "Una competizione è elencata due volte.",
    ),
});

async function readById({ db, reader }, kind, ids) {
  const references = [...new Set(ids)].map((id) => entityRef(db, kind, id));
  const snapshots = references.length > 0 ? await reader.getAll(...references) : [];
  return new Map(snapshots.map((snapshot) => [snapshot.id, requireEntity(kind, snapshot)]));
}

/** Each wanted competition that has no next season yet, as `{ id, teamIds, previous, plan }`. */
async function readUnstarted(store, { season, competitions }, editorId) {
  const { db, reader } = store;
  const nextSeason = seasonAfter(season);
  const stored = await readById(
    store,
    "competition",
    competitions.map(({ id }) => id),
  );
  const wanted = competitions.map(({ id, teamIds }) => {
    const previous = stored.get(id);
    requireOwner(previous.ownerId, editorId);
    if (previous.season !== season) throw invalidInput(`«${previous.name}» non è della ${season}.`);
    return { id: derivedId(previous.seriesId, nextSeason), teamIds, previous };
  });

  const made = await readAll(
    reader,
    wanted.map(({ id }) => entityRef(db, "competition", id)),
  );
  const plans = await readAll(
    reader,
    competitions.map(({ id }) => stagePlanRef(db, id)),
  );
  const following = await readQuery(competitionsOf(db, nextSeason).select("seriesId"));
  return wanted.flatMap((one, index) => {
    if (following.some(({ seriesId }) => seriesId === one.previous.seriesId)) return [];
    if (made[index]) {
      throw notPossibleNow(
        `La ${nextSeason} di «${one.previous.name}» era già stata creata, e poi le è stato cambiato l'anno.`,
      );
    }
    return { ...one, plan: plans[index] };
  });
}

/** The first teams that go to a league of another category, each with its new `category`. */
function categoryChangesOf(unstarted, teams) {
  const categories = new Map();
  for (const { previous, teamIds } of unstarted) {
    if (!hasLeague(previous) || !SENIOR_CATEGORIES.includes(previous.category)) continue;
    const newcomerIds = teamIds.filter((id) => !previous.teamIds.includes(id));
    for (const id of newcomerIds) categories.set(teams.get(id), previous.category);
  }
  return [...categories]
    .map(([team, category]) => ({ team, category }))
    .filter(
      ({ team, category }) =>
        SENIOR_CATEGORIES.includes(team.category) && team.category !== category,
    );
}

function storeNextSeason(store, { id, teamIds, previous, plan }, teams) {
  const blank = { penalties: [], exclusions: [], tieOrders: [] };
  const season = seasonAfter(previous.season);
  const { data: fields, error } = competitionSchema.safeParse({
    ...previous,
    ...blank,
    season,
    teamIds,
  });
  if (error) throw invalidInput(`«${previous.name}»: ${error.issues[0].message}`);

  const base = { ...newCompetition(id, previous.ownerId), seriesId: previous.seriesId };
  // The places of a play-out are counted from the foot of the table.
  const nextPlan = plan && teamIds.length === previous.teamIds.length && nextPlanOf(plan);
  if (nextPlan) {
    base.stageNames = nextPlan.stages.map(({ name }) => name);
    storeStagePlan(store, id, { ...nextPlan, ...FIRST_VERSION });
  }
  const entrants = teamIds.map((teamId) => teams.get(teamId));
  storeEntity(store, "competition", null, competitionWith(base, fields, entrants));
}

/**
 * Makes the season after `season` for each of the `competitions`, with its `teamIds`, or for none.
 * A season that exists stays as it is, so the call is safe to repeat.
 */
export async function startSeason(context, request) {
  const editorId = await requireEditor(context, request);
  const input = parseInput(inputSchema, request.data);

  await commitTransaction(context, async (store) => {
    const unstarted = await readUnstarted(store, input, editorId);
    const teams = await readById(
      store,
      "team",
      unstarted.flatMap(({ teamIds }) => teamIds),
    );
    const changes = categoryChangesOf(unstarted, teams).filter(
      ({ team }) => team.ownerId === editorId,
    );
    const clubs = await readById(
      store,
      "club",
      changes.map(({ team }) => team.clubId),
    );

    // Teams go first, since storing a competition then adds it to each of them.
    for (const { team, category } of changes) {
      const changed = teamIn({ ...team, ...versionAfter(team), category }, clubs.get(team.clubId));
      storeEntity(store, "team", team, changed);
    }
    for (const one of unstarted) storeNextSeason(store, one, teams);
  });
}
