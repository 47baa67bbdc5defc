import { mayBeOnePerson } from "../../../domain/players/namesakes.js";
import { hiddenPlayer, playerIn } from "../../../domain/players/player.js";
import { teamIn } from "../../../domain/teams/team.js";
import { versionAfter } from "../../../domain/versioning.js";
import { withdrawnDraft } from "../../../domain/writing/draft.js";
import { readQuery } from "../../../lib/documents.js";
import { collectionOf, entityRef, readEntity } from "../../../lib/entities.js";
import { storeEntity, storeMovedSquad } from "../../../storage/changeEntities.js";
import { readHiddenCheck } from "../../../storage/hiddenPlayers.js";
import { idsOf } from "../../../storage/merges.js";
import { markCopiesStale } from "../../../storage/staleCopies.js";
import { indexDraft, unindexText } from "../../../storage/textIndex.js";
import { joinClubs, splitClubs } from "./clubMerge.js";

const analysisRef = (db, team) => db.collection("teamAnalyses").doc(team.id);

function readRoster({ db, reader }, team) {
  return readQuery(collectionOf(db, "player").where("teamId", "==", team.id), reader);
}

// It is no transfer, so a colleague's player stays theirs.
function movedTo(team, player) {
  return {
    ...playerIn(player, team),
    ...versionAfter(player),
    ownerId: player.ownerId,
    isCompared: false,
  };
}

async function survey(source, kept, gone) {
  const { db, reader = db } = source;
  const sharedId = gone.competitionIds.find((id) => kept.competitionIds.includes(id));
  const shared = sharedId && (await readEntity(source, "competition", sharedId));
  const roster = await readRoster(source, gone);
  const [analysis] = await reader.getAll(analysisRef(db, gone));
  return {
    obstacle: shared
      ? `Sono iscritte tutte e due a «${shared.name}» ${shared.season}. Se sono la stessa squadra, togline prima una.`
      : null,
    effects: { playerCount: roster.length, dropsAnalysis: analysis.exists },
    roster,
    analysis: analysis.data() ?? null,
  };
}

/** Within one club a part of a hidden player's name is enough, and two clubs are becoming one. */
async function readHidingCheck(db, arrivals) {
  const mayBeHidden = await readHiddenCheck(db, arrivals);
  const mayBe = (player, other) =>
    other.hidden && !player.distinctFrom.includes(other.id) && mayBeOnePerson(player, other);
  return (player) =>
    !player.hidden && (mayBeHidden(player) || arrivals.some((other) => mayBe(player, other)));
}

async function join(store, { id: mergeId, kept, gone }, { roster, analysis }) {
  const { db, writer } = store;
  const residents = await readRoster(store, kept);
  const arrivals = roster.map((player) => movedTo(kept, player));
  const mustHide = await readHidingCheck(db, arrivals);
  const ofClubs = await joinClubs(store, kept, gone);

  storeMovedSquad(
    store,
    gone,
    arrivals.filter((player) => !mustHide(player)),
  );
  for (const before of [...roster, ...residents]) {
    const player = movedTo(kept, before);
    if (mustHide(player)) storeEntity(store, "player", before, hiddenPlayer(player));
  }

  writer.delete(entityRef(db, "team", gone.id));
  writer.delete(analysisRef(db, gone));
  unindexText(store, "analysis", gone.id);

  const { competitionIds } = gone;
  storeEntity(store, "team", kept, {
    ...kept,
    archived: kept.archived && gone.archived,
    competitionIds: [...competitionIds, ...kept.competitionIds],
    mergedIds: [...(kept.mergedIds ?? []), ...idsOf(gone)],
  });
  markCopiesStale(store, "mergedTeam", kept, { formerId: gone.id, competitionIds, mergeId });

  return { ...ofClubs, keptId: kept.id, playerIds: roster.map(({ id }) => id), analysis };
}

async function split(store, merged, merge) {
  const { db, writer } = store;
  const { gone, analysis } = merge;
  const cameWithGone = (player) => idsOf(player).some((id) => merge.playerIds.includes(id));
  const roster = (await readRoster(store, merged)).filter(cameWithGone);
  const club = await splitClubs(store, merged, merge);

  const competitionIds = gone.competitionIds.filter((id) => merged.competitionIds.includes(id));
  const distinctFrom = [...(gone.distinctFrom ?? []), merged.id];
  const restored = teamIn({ ...gone, ownerId: merged.ownerId, competitionIds, distinctFrom }, club);
  storeEntity(store, "team", null, restored);
  storeEntity(store, "team", merged, {
    ...merged,
    competitionIds: merged.competitionIds.filter((id) => !competitionIds.includes(id)),
    mergedIds: merged.mergedIds.filter((id) => !idsOf(gone).includes(id)),
  });
  storeMovedSquad(
    store,
    merged,
    roster.map((player) => movedTo(restored, player)),
  );
  if (analysis) {
    // It may name a player who was hidden while no review could find it.
    const draft = withdrawnDraft(analysis);
    writer.set(analysisRef(db, gone), draft);
    indexDraft(store, "analysis", gone.id, draft);
  }
  const details = { formerId: merged.id, competitionIds, mergeId: merge.id };
  markCopiesStale(store, "unmergedTeam", restored, details);
}

export const teamMerge = { survey, join, split };
