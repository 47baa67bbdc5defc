export const STAFF_GRANT_ID = "staff";
export const STAFF_GRANT = { planId: "staff", expiresAt: null };

function endOf(grant) {
  return grant.expiresAt ?? Number.MAX_SAFE_INTEGER;
}

/**
 * A user's Entitlement from their grants: one for each store subscription, and one for staff.
 * A grant is `{ planId, expiresAt }`, where a null `expiresAt` never ends. The longest one counts.
 */
export function entitlementFrom(userId, grants, now) {
  const [longest] = Object.values(grants).sort((first, second) => endOf(second) - endOf(first));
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
