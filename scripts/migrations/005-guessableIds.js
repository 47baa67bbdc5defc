// Until now an import made a player's id by hashing their team, name and birth year.
function markImported(player, { batch }) {
  if (player.get("importedInto")) batch.update(player.ref, { hasGuessableId: true });
}

export default {
  format: 5,
  title: "imported players are marked, so that hiding one changes their id",
  steps: [{ collection: "playerDetails", change: markImported, pageSize: 400 }],
};
