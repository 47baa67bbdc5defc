import { mayBeOnePerson } from "../../../domain/players/namesakes.js";
import { hiddenPlayer, playerIn } from "../../../domain/players/player.js";
import { clubWith, withSpelling } from "../../../domain/teams/club.js";
import { teamIn } from "../../../domain/teams/team.js";
import { versionAfter } from "../../../domain/versioning.js";
import { dataOf, readAll } from "../../../lib/documents.js";
import { collectionOf, entityRef, readEntity } from "../../../lib/entities.js";
import { storeEntity, storeMovedSquad } from "../../../storage/changeEntities.js";
import { readHiddenCheck } from "../../../storage/hiddenPlayers.js";
import { markCopiesStale } from "../../../storage/staleCopies.js";
import { indexDraft, unindexText } from "../../../storage/textIndex.js";
import { readSoleClub } from "../teams/deleteClub.js";
import { idsOf } from "./records.js";

const analysisRef = (db, team) => db.collection("teamAnalyses").doc(team.id);

async function readRoster({ db, reader = db }, team) {
  const query = collectionOf(db, "player").where("teamId", "==", team.id);
  const { docs } = await (reader === db ? query.get() : reader.get(query));
  return docs.map(dataOf);
}

function readClubs({ db, reader = db }, ...teams) {
  const references = teams.map(({ clubId }) => entityRef(db, "club", clubId));
  return readAll(reader, references);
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
  const [keptClub, club] = await readClubs(store, kept, gone);
  const emptiedClub = await readSoleClub(store, gone);
  const residents = await readRoster(store, kept);
  const arrivals = roster.map((player) => movedTo(kept, player));
  const mustHide = await readHidingCheck(db, arrivals);

  storeMovedSquad(
    store,
    gone,
    arrivals.filter((player) => !mustHide(player)),
  );
  for (const before of [...roster, ...residents]) {
    const player = movedTo(kept, before);
    if (mustHide(player)) storeEntity(store, "player", before, hiddenPlayer(player));
  }

  // The next sheet that has the other name must not make the team again.
  const spelled = keptClub.ownerId === kept.ownerId ? withSpelling(keptClub, club.name) : keptClub;
  if (spelled !== keptClub) storeEntity(store, "club", keptClub, spelled);
  if (emptiedClub) writer.delete(entityRef(db, "club", club.id));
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

  const addedSpelling = spelled === keptClub ? null : club.name;
  return { keptId: kept.id, playerIds: roster.map(({ id }) => id), club, addedSpelling, analysis };
}

async function split(store, merged, merge) {
  const { db, writer } = store;
  const { gone, addedSpelling, analysis } = merge;
  const [keptClub, storedClub] = await readClubs(store, merged, gone);
  const cameWithGone = (player) => idsOf(player).some((id) => merge.playerIds.includes(id));
  const roster = (await readRoster(store, merged)).filter(cameWithGone);

  if (!storedClub) storeEntity(store, "club", null, { ...merge.club, ownerId: merged.ownerId });
  if (keptClub.spellings.includes(addedSpelling)) {
    const spellings = keptClub.spellings.filter((spelling) => spelling !== addedSpelling);
    const fields = { ...keptClub, spellings, ...versionAfter(keptClub) };
    storeEntity(store, "club", keptClub, clubWith(keptClub, fields, keptClub.ground));
  }

  const competitionIds = gone.competitionIds.filter((id) => merged.competitionIds.includes(id));
  const distinctFrom = [...(gone.distinctFrom ?? []), merged.id];
  const restored = teamIn(
    { ...gone, ownerId: merged.ownerId, competitionIds, distinctFrom },
    storedClub ?? merge.club,
  );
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
    writer.set(analysisRef(db, gone), analysis);
    indexDraft(store, "analysis", gone.id, analysis);
  }
  const details = { formerId: merged.id, competitionIds, mergeId: merge.id };
  markCopiesStale(store, "unmergedTeam", restored, details);
}

export const teamMerge = { survey, join, split };
