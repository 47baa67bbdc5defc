import { isDeepStrictEqual } from "node:util";
import { playerTopicsOf, topicOf } from "../../domain/follow.js";
import { writeInBatches } from "../../lib/documents.js";

/** After a transfer, turns a player's followers to the new team. It is safe to run again. */
export async function refreshPlayerInFollows({ db }, player) {
  const topics = playerTopicsOf(player);
  const follows = await db
    .collection("follows")
    .where("topics", "array-contains", topicOf("player", player.id))
    .get();
  const outdated = follows.docs.filter(
    (follow) => !isDeepStrictEqual(follow.get("topics"), topics),
  );
  await writeInBatches(db, outdated, (batch, follow) => batch.update(follow.ref, { topics }));
}
