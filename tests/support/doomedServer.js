import { adminContextOf } from "../../dev/emulators/adminContext.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { localCaller } from "../../dev/localCaller.js";
import { send } from "../../dev/newsroomCalls.js";

// A server process that blows final whistles side by side. It is killed at the worst moment: a
// match is stored as finished, and its table is about to be written.
const [projectId, uid, ...matchIds] = process.argv.slice(2);
const context = adminContextOf({ ...TEST_SUITE, projectId });
const editor = { call: localCaller(context, { uid, token: { role: "editor" } }) };

const runTransaction = context.db.runTransaction.bind(context.db);
context.db.runTransaction = async (work) => {
  await runTransaction(work);
  process.kill(process.pid, "SIGKILL");
};

await Promise.all(
  matchIds.map((matchId) => send(editor, matchId, { id: "final", type: "finish" })),
);
