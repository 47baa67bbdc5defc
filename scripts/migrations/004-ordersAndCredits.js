const DAY = 24 * 60 * 60 * 1000;

async function isSandboxReceipt(read, receiptId) {
  return (await read(`receipts/${receiptId}`))?.isSandbox === true;
}

/** Notes the public pictures of those items that are off sale, and gives the items without them. */
async function discardWithdrawnPictures(items, { db, batch, read }) {
  async function discardIfWithdrawn(item) {
    const pictureUrls = [item.previewUrl, item.thumbnailUrl].filter(Boolean);
    if (pictureUrls.length === 0 || (await read(`media/${item.id}`))) return item;
    batch.set(db.doc(`discardedFiles/pictures-${item.id}`), { pictureUrls, keys: [] });
    return { ...item, previewUrl: null, thumbnailUrl: null };
  }

  return Promise.all(items.map(discardIfWithdrawn));
}

function letCheckoutExpire(checkout, { batch }) {
  batch.update(checkout.ref, { expiresAt: new Date(checkout.get("createdAt") + 30 * DAY) });
}

async function letOrderExpire(snapshot, tools) {
  const { items, ...order } = snapshot.data();
  await discardWithdrawnPictures(items, tools);
  const expiresAt = new Date(order.createdAt + 3 * DAY);
  if (order.userId === null) tools.batch.delete(snapshot.ref);
  else tools.batch.set(snapshot.ref, { ...order, expiresAt });
}

async function updatePurchase(purchase, tools) {
  tools.batch.update(purchase.ref, {
    items: await discardWithdrawnPictures(purchase.get("items"), tools),
    isSandbox: await isSandboxReceipt(tools.read, purchase.get("transactionId")),
  });
}

async function isBought(db, mediaId) {
  const purchases = db.collection("purchases").where("mediaIds", "array-contains", mediaId);
  return !(await purchases.limit(1).get()).empty;
}

async function keepOriginalIfNeeded(snapshot, { db, batch, read }) {
  const { id, ref } = snapshot;
  const { isOrdered, ...original } = snapshot.data();
  if ((await read(`media/${id}`)) || (await isBought(db, id))) {
    batch.set(ref, original);
  } else {
    batch.set(db.doc(`discardedFiles/original-${id}`), { pictureUrls: [], keys: [original.key] });
    batch.delete(ref);
  }
}

async function markSandboxGrants(entitlement, { batch, read }) {
  const grants = entitlement.get("grants");
  for (const [receiptId, grant] of Object.entries(grants)) {
    if (await isSandboxReceipt(read, receiptId)) grant.isSandbox = true;
  }
  batch.update(entitlement.ref, { grants });
}

// For documents that do not say how old they are.
function letExpireAfterNextYear(snapshot, { batch }) {
  const expiresAt = new Date(Date.UTC(new Date().getUTCFullYear() + 2, 0, 1));
  batch.update(snapshot.ref, { expiresAt });
}

export default {
  format: 4,
  title:
    "orders and working documents expire, sandbox purchases are marked, and what is off sale loses its public files",
  steps: [
    { collection: "checkouts", change: letCheckoutExpire },
    { collection: "mediaOrders", change: letOrderExpire },
    { collection: "purchases", change: updatePurchase },
    { collection: "mediaOriginals", change: keepOriginalIfNeeded },
    { collection: "entitlements", change: markSandboxGrants },
    { collection: "guestPasses", change: letExpireAfterNextYear },
    { collection: "alertLogs", change: letExpireAfterNextYear, pageSize: 400 },
  ],
};
