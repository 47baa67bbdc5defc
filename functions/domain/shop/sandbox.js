/** A sandbox purchase costs nothing, so it counts only until the operator's date, if there is one. */
export function isSandboxOpen({ now, sandboxUntil = 0 }) {
  return now() < sandboxUntil;
}

/** Whether the payment behind a Purchase or a credit still counts. */
export function isPaidFor(context, { refundedAt, isSandbox }) {
  return refundedAt === null && (!isSandbox || isSandboxOpen(context));
}
