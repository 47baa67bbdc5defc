import { alertsRaisedBy } from "../../domain/alerts.js";

/**
 * Queues the alerts that a change of a match raises, in the transaction that stores it. The
 * reporter waits for one small write a goal, however many follow the match.
 */
export function queueAlerts({ db, writer }, before, after, now) {
  const matchId = after.match.id;
  const { revision } = after.record;
  for (const [position, alert] of alertsRaisedBy(before, after, now).entries()) {
    const job = { matchId, revision, position, alert, queuedAt: now, isStarted: false };
    writer.create(db.collection("alertJobs").doc(), job);
  }
}
