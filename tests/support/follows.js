import { storeFollow, writePhone } from "../../dev/follows.js";
import { dayOf, timeOf } from "../../functions/domain/time.js";
import { randomId } from "./league.js";

/** `project` is `aServer()` or `backend`. `notify` changes some of the default switches. */
export function follow(project, user, targetType, targetId, notify) {
  return storeFollow(project.context, { userId: user.id, targetType, targetId, notify });
}

export function attachPhone({ db }, user, token) {
  return writePhone(db, db.batch(), { userId: user.id, token }).commit();
}

/** The day and time of a fixture that starts so many milliseconds from now. */
export function kickoffIn(milliseconds) {
  const instant = Date.now() + milliseconds;
  return { day: dayOf(instant), time: timeOf(instant) };
}

export function publishReport(editor, matchId, title = "Un derby da ricordare") {
  const fields = { title, body: "Novanta minuti di battaglia." };
  return editor.call("reports.publishReport", { id: matchId, version: 0, formId: "form", fields });
}

/** Publishes a "Gemme" entry and gives its id. */
export async function publishColumn(editor, playerIds, title = "Un talento da seguire") {
  const id = randomId();
  const fields = { kind: "gemme", title, body: "Ne sentiremo parlare.", playerIds };
  await editor.call("columns.publish", { id, version: 0, formId: "form", fields });
  return id;
}
