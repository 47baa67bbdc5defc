import { isDeepStrictEqual } from "node:util";
import { competitionSummaryOf } from "../domain/competitions/competition.js";
import { playerSummaryOf } from "../domain/players/player.js";
import { groundSummaryOf } from "../domain/teams/ground.js";
import { commitTransaction } from "../lib/commit.js";
import { readEntity } from "../lib/entities.js";
import { randomId } from "../lib/randomId.js";
import { pictureUrlsOf } from "./pictures.js";
import { passIdsOn } from "./playerAliases.js";
import { markCopiesStale } from "./staleCopies.js";
import {
  storeClub,
  storeCompetition,
  storeGround,
  storePlayer,
  storeTeam,
} from "./storeEntities.js";

function givenByClub({ name, shortName, formerNames, crestUrl, ground }) {
  return [name, shortName, formerNames, crestUrl, ground];
}

// How each kind is stored, and the part of it that other documents hold a copy of.
const KINDS = {
  competition: {
    write: storeCompetition,
    copiedPartOf: (competition) => [
      competitionSummaryOf(competition),
      competition.ownerId,
      competition.assignees,
      competition.exclusions,
    ],
  },
  ground: {
    write: storeGround,
    copiedPartOf: groundSummaryOf,
  },
  club: {
    write: storeClub,
    copiedPartOf: givenByClub,
  },
  team: {
    write: (store, team) => storeTeam(store, { ...team, isCompared: false }),
    copiedPartOf: (team) => [givenByClub(team), team.clubId, team.category],
  },
  player: {
    write: (store, player, before) => storePlayer(store, { ...player, isCompared: false }, before),
    copiedPartOf: playerSummaryOf,
  },
};

function noteWhatIsStale(store, kind, before, after) {
  const { copiedPartOf } = KINDS[kind];
  // A team's crest is its club's, and stays there when the team leaves.
  const ownUrls = kind === "team" ? [] : pictureUrlsOf(before);
  const discardedPictureUrls = ownUrls.filter((url) => !pictureUrlsOf(after).includes(url));
  const hasChanged = !isDeepStrictEqual(copiedPartOf(before), copiedPartOf(after));
  if (hasChanged || discardedPictureUrls.length > 0) {
    markCopiesStale(store, kind, after, { discardedPictureUrls });
  }
  if (kind === "player" && before.teamId !== after.teamId) {
    markCopiesStale(store, "squad", { ...after, id: before.teamId }, { playerIds: [after.id] });
  }
}

/**
 * Makes `heir` stand for `player` from now on: the player's matches, columns and followers
 * are turned to the heir, and a tap that names the player still arrives. Gives the heir to store.
 */
export function replacePlayer(store, player, heir, details) {
  markCopiesStale(store, "formerId", heir, { ...details, formerId: player.id });
  return passIdsOn(store, player, heir);
}

// Whoever can work an id out from a name could use it to confirm that name.
function withSafeId(store, entity) {
  if (!entity.hidden || !entity.hasGuessableId) return entity;
  return replacePlayer(store, entity, { ...entity, id: randomId(), hasGuessableId: false });
}

/**
 * Writes an entity and has its copies refreshed later. `before` is null for a new one. Gives
 * what it stored, since a hidden player may get a new id.
 */
export function storeEntity(store, kind, before, entity) {
  const after = withSafeId(store, entity);
  if (before) noteWhatIsStale(store, kind, before, after);
  KINDS[kind].write(store, after, before);
  return after;
}

/** Writes players who have left `formerTeam`, and are otherwise the same. They share one note. */
export function storeMovedSquad(store, formerTeam, players) {
  if (players.length === 0) return;
  for (const player of players) storePlayer(store, player);
  markCopiesStale(store, "squad", formerTeam, { playerIds: players.map(({ id }) => id) });
}

/** `prepare(transaction)` reads, checks, and gives the `{ before, after }` to store. */
export function commitEntity(context, kind, prepare) {
  return commitTransaction(context, async (store) => {
    const { before, after } = await prepare(store.reader);
    return storeEntity(store, kind, before, after);
  });
}

/** `change(stored, transaction)` checks who is asking and gives the next entity. */
export function changeEntity(context, kind, id, change) {
  return commitEntity(context, kind, async (transaction) => {
    const before = await readEntity({ db: context.db, reader: transaction }, kind, id);
    return { before, after: await change(before, transaction) };
  });
}
