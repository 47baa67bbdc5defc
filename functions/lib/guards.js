import { notAllowed, Refusal } from "../domain/refusal.js";
import { isEntitled, withoutSandboxGrants } from "../domain/shop/entitlement.js";
import { isSandboxOpen } from "../domain/shop/sandbox.js";
import { entitlementRef } from "./entitlements.js";
import { tombstoneRef } from "./tombstones.js";

export function requireUser(request) {
  if (!request.auth) throw new Refusal("unauthenticated", "Accedi per continuare.");
  return request.auth.uid;
}

/** For an action that stores its caller's id: a token outlives its account by up to an hour. */
export async function requireExistingUser({ db }, request) {
  const userId = requireUser(request);
  const tombstone = await tombstoneRef(db, userId).get();
  if (tombstone.exists) {
    throw new Refusal(
      "unauthenticated",
      "Questo account è stato eliminato. Se lo vedi ancora nel Profilo, ripeti l'eliminazione.",
    );
  }
  return userId;
}

export function roleRef(db, userId) {
  return db.collection("roles").doc(userId);
}

/** Half of `requireEditor`, for a handler that reads the stored role with its other documents. */
export function requireEditorClaim(request) {
  const userId = requireUser(request);
  requireEditorRole(request.auth.token);
  return userId;
}

export function requireEditorRole(tokenOrStoredRole) {
  if (tokenOrStoredRole?.role !== "editor") {
    throw notAllowed("Questa funzione è riservata alla redazione.");
  }
}

/** A removed claim lives on in its token for up to an hour, so the stored role is checked too. */
export async function requireEditor({ db }, request) {
  const editorId = requireEditorClaim(request);
  const roleSnapshot = await roleRef(db, editorId).get();
  requireEditorRole(roleSnapshot.data());
  return editorId;
}

export function requireOwner(ownerId, editorId) {
  if (ownerId !== editorId) {
    throw notAllowed("Solo il redattore che ne è responsabile può fare questa modifica.");
  }
}

/** For what only a match's owner and its competition's may see. */
export function requireOwnerOrDesk(match, editorId) {
  if (editorId !== match.ownerId && editorId !== match.competitionOwnerId) {
    throw notAllowed("Questa partita è affidata a un altro redattore.");
  }
}

export async function requireEntitlement(context, request) {
  const { db, now } = context;
  const userId = requireUser(request);
  const stored = (await entitlementRef(db, userId).get()).data();
  const counted = stored && !isSandboxOpen(context) ? withoutSandboxGrants(stored, now()) : stored;
  if (!isEntitled(counted, now())) {
    throw notAllowed("Questo contenuto è riservato agli abbonati.");
  }
  return userId;
}
