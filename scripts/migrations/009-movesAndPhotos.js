function addSwitches(follow, { batch }) {
  const isOn = follow.get("targetType") !== "competition";
  batch.update(follow.ref, { "notify.change": isOn, "notify.photos": isOn });
}

async function notePhoto(item, { db, batch, read }) {
  const path = `matches/${item.get("matchId")}`;
  if (item.get("kind") !== "photo" || !(await read(path))) return;
  batch.update(db.doc(path), { photosPublishedAt: item.get("createdAt") });
}

export default {
  format: 9,
  title: "follows hear of moved matches and of photos, and a match says that it has photos",
  steps: [
    { collection: "follows", change: addSwitches },
    { collection: "media", change: notePhoto },
  ],
};
