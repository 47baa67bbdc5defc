import { disciplinePath, sanctionEntryOf } from "../domain/discipline/entries.js";
import { initialsOfName } from "../domain/discipline/sanction.js";
import { suspensionsOf } from "../domain/discipline/suspensions.js";
import { likenessKeysOf } from "../domain/players/namesakes.js";
import { publicNameOf } from "../domain/players/player.js";
import { playerStatsPath } from "../domain/projections/statsPaths.js";
import { dayOf } from "../domain/time.js";
import { readOne, readQuery } from "../lib/documents.js";
import { readEntity } from "../lib/entities.js";
import { writeMapEntries } from "../lib/mapEntries.js";
import { readHiddenCheck } from "./hiddenPlayers.js";
import { readCurrentId } from "./playerAliases.js";

export function sanctionRef(db, id) {
  return db.collection("sanctions").doc(id);
}

export async function readSanctionsOfTeam({ db, reader }, { competitionId, teamId }) {
  // Every change to a competition's sanctions writes this document, so locking it is enough. A query
  // inside the transaction would make a notice's competitions wait for each other.
  await reader.getAll(db.doc(disciplinePath(competitionId)), { fieldMask: [] });
  const ofCompetition = db.collection("sanctions").where("competitionId", "==", competitionId);
  return readQuery(ofCompetition.where("teamId", "==", teamId));
}

/** What `suspensionsOf` gives today, in one read. */
export async function readSuspensions({ db, now }, { competitionId, matchId, teamIds }) {
  const discipline = await readOne(db, db.doc(disciplinePath(competitionId)));
  return suspensionsOf(discipline, { today: dayOf(now()), matchId, teamIds });
}

/** A sanction with its player's id and public name. A bare name that may be a hidden player's is cut to initials. */
export async function withPublicName(source, sanction) {
  const { playerId, teamId, name, role } = sanction;
  if (playerId) {
    const player = await readEntity(source, "player", await readCurrentId(source, playerId));
    return { ...sanction, playerId: player.id, name: publicNameOf(player), likenessKeys: [] };
  }
  if (role !== "player") return { ...sanction, likenessKeys: [] };

  const { clubId, category } = await readEntity(source, "team", teamId);
  const person = { firstName: null, lastName: name, birthYear: null, clubId, category };
  const mayBeHidden = await readHiddenCheck(source.db, [person]);
  if (mayBeHidden(person)) return { ...sanction, name: initialsOfName(name), likenessKeys: [] };
  return { ...sanction, likenessKeys: likenessKeysOf(person) };
}

/** Writes a sanction with what is derived from it. Null is one that does not exist. */
export function storeSanction({ db, writer }, before, after) {
  const { id, competitionId } = after ?? before;
  const writeEntry = (path, entry) =>
    writeMapEntries(writer, db.doc(path), { map: "sanctions", entries: { [id]: entry } });

  if (after) writer.set(sanctionRef(db, id), after);
  else writer.delete(sanctionRef(db, id));
  writeEntry(disciplinePath(competitionId), after && sanctionEntryOf(after));

  // From this a player's page learns which competitions to look in, with no read of its own.
  if (before?.playerId && before.playerId !== after?.playerId) {
    writeEntry(playerStatsPath(before.playerId), null);
  }
  if (after?.playerId) {
    writeEntry(playerStatsPath(after.playerId), { competitionId, day: after.until ?? after.day });
  }
}
