import { setRole } from "../functions/features/accounts/roles.js";
import { countHeldBy, handOverAll } from "../functions/features/newsroom/staff/handOverAll.js";
import { readStaff } from "../functions/features/newsroom/staff/staff.js";
import { mapConcurrently } from "../functions/lib/mapConcurrently.js";

/** What the operator can put right, told in one sentence. */
export class OperatorMistake extends Error {}

async function userWith({ auth }, email) {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (!["auth/user-not-found", "auth/invalid-email"].includes(error.code)) throw error;
    throw new OperatorMistake(
      `No account has the email ${email}. They must register in the app first.`,
    );
  }
}

async function editorWith(context, email) {
  const user = await userWith(context, email);
  const staff = await readStaff(context.db);
  if (!staff.some(({ id }) => id === user.uid))
    throw new OperatorMistake(`${email} is not an editor.`);
  return user;
}

function describe({ competition, match, club, team, player, ground, column }) {
  return `competitions ${competition}, matches ${match}, clubs ${club}, teams ${team}, players ${player}, grounds ${ground}, columns ${column}`;
}

async function describeEditor({ auth }, { id, displayName, email }) {
  const { users } = await auth.getUsers([{ uid: id }]);
  return `${displayName} <${email}>${users[0]?.emailVerified ? "" : " (not verified)"}`;
}

async function list(context) {
  const staff = await readStaff(context.db);
  const lines = await mapConcurrently(staff, (editor) => describeEditor(context, editor));
  return lines.join("\n") || "There is no editor yet.";
}

async function add(context, email) {
  const { uid, displayName, emailVerified, metadata } = await userWith(context, email);
  if (!emailVerified) {
    throw new OperatorMistake(
      `${email} is not verified. They must tap "Verifica l'indirizzo" in the app's Profilo, and open the link that it sends.`,
    );
  }
  await setRole(context, uid, "editor");
  return `${displayName ?? email}, registered on ${metadata.creationTime}, is an editor.`;
}

async function remove(context, email) {
  const { uid } = await editorWith(context, email);
  await setRole(context, uid, "reader");

  const held = await countHeldBy(context, uid);
  const lines = [`${email} is no longer an editor.`];
  if (Object.values(held).some((count) => count > 0)) {
    lines.push(`Use "move" to give a colleague what they still hold: ${describe(held)}.`);
  }
  return lines.join("\n");
}

async function move(context, from, toEmail) {
  // Someone who has deleted their account has no email any more, only an id on their documents.
  const fromEditorId = from.includes("@") ? (await userWith(context, from)).uid : from;
  const toEditorId = (await editorWith(context, toEmail)).uid;

  const held = await countHeldBy(context, fromEditorId);
  await handOverAll(context, { fromEditorId, toEditorId });
  return `Moved to ${toEmail}: ${describe(held)}.`;
}

/** Each `run(context, ...arguments)` gives the text to print. */
export const STAFF_COMMANDS = {
  list: { run: list, parameters: [] },
  add: { run: add, parameters: ["EMAIL"] },
  remove: { run: remove, parameters: ["EMAIL"] },
  move: { run: move, parameters: ["FROM_EMAIL_OR_ID", "TO_EMAIL"] },
};
