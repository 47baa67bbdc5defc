export const STAFF_GRANT_ID = "staff";
export const STAFF_GRANT = { planId: "staff", expiresAt: null };

function endOf(grant) {
  return grant.expiresAt ?? Number.MAX_SAFE_INTEGER;
}

function longestOf(grants) {
  return Object.values(grants).sort((first, second) => endOf(second) - endOf(first))[0];
}

/**
 * A user's Entitlement from their grants: one for each store subscription, and one for staff.
 * A grant is `{ planId, expiresAt }`, where a null `expiresAt` never ends. The longest one counts.
 */
export function entitlementFrom(userId, grants, now) {
  const longest = longestOf(grants);
  return {
    userId,
    grants,
    active: longest !== undefined && endOf(longest) > now,
    planId: longest?.planId ?? null,
    expiresAt: longest?.expiresAt ?? null,
  };
}

/** `active` was true when it was written, so the date is checked too. */
export function isEntitled(entitlement, now) {
  return Boolean(entitlement?.active) && endOf(entitlement) > now;
}

/** The Entitlement that is left when sandbox purchases do not count. */
export function withoutSandboxGrants({ userId, grants }, now) {
  const paid = Object.entries(grants).filter(([, grant]) => !grant.isSandbox);
  return entitlementFrom(userId, Object.fromEntries(paid), now);
}

/** While the store retries a failed payment, "grace" keeps access and "hold" does not. */
export function givesAccess(state) {
  return state === "active" || state === "grace";
}

/** A store subscription's grant. One that has ended is kept, so that the Profile can say why. */
export function grantOf({ store, productId, state, expiresAt, willRenew, isSandbox }, now) {
  const wasNeverPaid = state === "pending" || !expiresAt;
  if (wasNeverPaid) return null;

  const end = givesAccess(state) ? expiresAt : Math.min(expiresAt, now);
  return { planId: productId, expiresAt: end, store, state, willRenew, isSandbox };
}

/** The store subscription that ends last, or null for someone who has never had one. */
export function storeGrantOf(entitlement) {
  const { [STAFF_GRANT_ID]: staffGrant, ...storeGrants } = entitlement?.grants ?? {};
  return longestOf(storeGrants) ?? null;
}
