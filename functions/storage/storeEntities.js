import { FieldValue } from "firebase-admin/firestore";
import { disciplinePath, disciplineRulesOf } from "../domain/discipline/entries.js";
import { likenessKeysOf } from "../domain/players/namesakes.js";
import { publicPlayerOf } from "../domain/players/player.js";
import { tableRulesOf } from "../domain/standings/table.js";
import { teamLikenessKeyOf } from "../domain/teams/likeness.js";
import { storeListing } from "./directories.js";
import { storeHiding } from "./hiddenPlayers.js";
import { noteCompetitionChange } from "./leaderboards/refresh.js";
import { storeShared } from "./sharedDocuments.js";
import { storeSpellings } from "./spellings.js";

/** `before` is null for a new competition. */
export function storeCompetition(store, competition, before) {
  const { db, writer } = store;
  const { id, teamIds } = competition;
  const teamIdsBefore = before?.teamIds ?? [];
  const teamRef = (teamId) => db.collection("teams").doc(teamId);

  writer.set(db.collection("competitions").doc(id), competition);
  for (const teamId of teamIds.filter((candidate) => !teamIdsBefore.includes(candidate))) {
    writer.update(teamRef(teamId), { competitionIds: FieldValue.arrayUnion(id) });
  }
  for (const teamId of teamIdsBefore.filter((candidate) => !teamIds.includes(candidate))) {
    writer.update(teamRef(teamId), { competitionIds: FieldValue.arrayRemove(id) });
  }
  storeListing(store, before, competition);
  noteCompetitionChange(store, before, competition);
  storeShared(store, `ledgers/${id}`, { fields: { rules: tableRulesOf(competition) } });
  storeShared(store, disciplinePath(id), { fields: { rules: disciplineRulesOf(competition) } });
}

export function storeGround({ db, writer }, ground) {
  writer.set(db.collection("grounds").doc(ground.id), ground);
}

/** `before` is needed only if the club may have lost spellings. */
export function storeClub({ db, writer }, club, before = null) {
  writer.set(db.collection("clubs").doc(club.id), club);
  storeSpellings({ db, writer }, before, club);
}

export function storeTeam({ db, writer }, team) {
  const likenessKeys = [teamLikenessKeyOf(team.name)];
  writer.set(db.collection("teams").doc(team.id), { isCompared: false, ...team, likenessKeys });
}

// Rules cannot hide a field, so a player is stored as private details and a public document.
export function storePlayer({ db, writer }, player, before = null) {
  const details = { isCompared: false, ...player, likenessKeys: likenessKeysOf(player) };
  writer.set(db.collection("playerDetails").doc(player.id), details);
  writer.set(db.collection("players").doc(player.id), publicPlayerOf(player));
  storeHiding({ db, writer }, before, player);
}
