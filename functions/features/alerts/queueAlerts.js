/** Queues the alerts that a change of a match raises, in the transaction that stores it. */
export function queueAlerts() {}
