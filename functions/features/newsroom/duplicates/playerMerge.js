import { spelledOut } from "../../../domain/dayLabels.js";
import { fieldsFilledBy, mergedPlayer, unmergedPlayers } from "../../../domain/players/merging.js";
import { playerIn } from "../../../domain/players/player.js";
import { playerStatsPath } from "../../../domain/projections/statsPaths.js";
import { entriesInOrder } from "../../../domain/stats/entries.js";
import { readAll } from "../../../lib/documents.js";
import { entityRef, readEntity } from "../../../lib/entities.js";
import { replacePlayer, storeEntity } from "../../../storage/changeEntities.js";
import { withHidingChecked } from "../../../storage/hiddenPlayers.js";
import { deleteAliases, storeAliases } from "../../../storage/playerAliases.js";
import { readColumnIdsListing, readMatchIdsNaming } from "../../../storage/replaceFormerId.js";
import { markCopiesStale } from "../../../storage/staleCopies.js";

// A match that comes to name a player reads them in its transaction, so it waits for a merge.
async function readHoldings(db, { id }) {
  const [matchIds, columnIds, career] = await Promise.all([
    readMatchIdsNaming(db, id),
    readColumnIdsListing(db, id),
    db.doc(playerStatsPath(id)).get(),
  ]);
  const goals = entriesInOrder(career.data()).reduce(
    (sum, { tally }) => sum + (tally.goals ?? 0),
    0,
  );
  return { matchIds, columnIds, goals };
}

async function readObstacle(db, kept, gone) {
  const matchId = gone.matchIds.find((id) => kept.matchIds.includes(id));
  if (matchId) {
    const { homeTeam, awayTeam, day } = await readEntity({ db }, "match", matchId);
    return `Compaiono tutti e due in ${homeTeam.name} – ${awayTeam.name} di ${spelledOut(day)}. Se sono la stessa persona, correggi prima quella partita.`;
  }
  if (gone.columnIds.some((id) => kept.columnIds.includes(id))) {
    return "Una rubrica li elenca tutti e due. Se sono la stessa persona, correggila prima.";
  }
  return null;
}

async function survey({ db }, kept, gone) {
  const [ofKept, ofGone] = await Promise.all([readHoldings(db, kept), readHoldings(db, gone)]);
  const merged = await withHidingChecked(db, mergedPlayer(kept, gone));
  const filledFields = fieldsFilledBy(gone, kept);
  const lostPhotoUrls = [kept.photoUrl, gone.photoUrl].filter(
    (url) => url && url !== merged.photoUrl,
  );
  return {
    obstacle: await readObstacle(db, ofKept, ofGone),
    effects: {
      matchCounts: [ofKept.matchIds.length, ofGone.matchIds.length],
      goalCounts: [ofKept.goals, ofGone.goals],
      filledFields,
      hides: merged.hidden,
      deletesPhoto: lostPhotoUrls.length > 0,
    },
    merged,
    lostPhotoUrls,
    brought: { matchIds: ofGone.matchIds, columnIds: ofGone.columnIds, filledFields },
  };
}

function join(store, { id: mergeId, kept, gone }, { merged, lostPhotoUrls, brought }) {
  const heir = replacePlayer(store, gone, merged, { mergeId, discardedPictureUrls: lostPhotoUrls });
  return { ...brought, keptId: storeEntity(store, "player", kept, heir).id };
}

async function split(store, merged, merge) {
  const { db } = store;
  const { kept, gone } = unmergedPlayers(merged, merge);
  const teamRefs = [gone, kept].map(({ teamId }) => entityRef(db, "team", teamId));
  // Their own team may have been deleted or merged since.
  const team = (await readAll(store.reader, teamRefs)).find(Boolean);
  const placed = { ...playerIn(gone, team), ownerId: gone.ownerId };
  const checked = await withHidingChecked(db, placed);

  deleteAliases(store, { aliases: [gone.id] });
  storeAliases(store, gone);
  // A photo that goes back must not be discarded.
  storeEntity(store, "player", { ...merged, photoUrl: kept.photoUrl }, kept);
  const restored = storeEntity(store, "player", placed, checked);
  markCopiesStale(store, "unmergedPlayer", restored, { mergeId: merge.id });
}

export const playerMerge = { survey, join, split };
