import { surnameKeysOf } from "../domain/players/namesakes.js";
import { commitTransaction } from "../lib/commit.js";
import { readHoldingAny, readOne, readQuery } from "../lib/documents.js";
import { sanctionRef, storeSanction, withPublicName } from "./sanctions.js";

function readSanctionsOfPlayer(db, playerId) {
  return readQuery(db.collection("sanctions").where("playerId", "==", playerId).select());
}

function stepsChanging(db, sanctions, change) {
  async function changeOne(store, id) {
    const before = await readOne(store.reader, sanctionRef(db, id));
    if (before) storeSanction(store, before, await withPublicName(store, change(before)));
  }

  const stepOf = (sanction) => () =>
    commitTransaction({ db }, (store) => changeOne(store, sanction.id));
  return sanctions.map(stepOf);
}

/** Carries a player's public name into their sanctions, and into those that only name a hidden one. */
export async function stepsNamingSanctions(db, player) {
  const keys = player.hidden ? surnameKeysOf(player) : [];
  const found = await Promise.all([
    readSanctionsOfPlayer(db, player.id),
    readHoldingAny(db.collection("sanctions"), "likenessKeys", keys),
  ]);
  return stepsChanging(db, found.flat(), (sanction) => sanction);
}

/** Turns the sanctions of `formerId` to the player for whom that is now an alias. */
export async function stepsMovingSanctions(db, { formerId, mergeId }) {
  const noteMerge = (sanction) =>
    mergeId && sanction.playerId === formerId
      ? { ...sanction, mergeIds: [...sanction.mergeIds, mergeId] }
      : sanction;
  return stepsChanging(db, await readSanctionsOfPlayer(db, formerId), noteMerge);
}

/** Gives `playerId` back the sanctions that they brought to a merge. */
export async function stepsReturningSanctions(db, { playerId, mergeId }) {
  function giveBack(sanction) {
    const index = sanction.mergeIds.indexOf(mergeId);
    if (index === -1) return sanction;
    return { ...sanction, playerId, mergeIds: sanction.mergeIds.slice(0, index) };
  }

  const moved = db.collection("sanctions").where("mergeIds", "array-contains", mergeId);
  return stepsChanging(db, await readQuery(moved.select()), giveBack);
}
