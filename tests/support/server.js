import { adminContextOf } from "../../dev/emulators/adminContext.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { callerWithoutTriggers, localCaller } from "../../dev/localCaller.js";
import { setRole } from "../../functions/features/accounts/roles.js";
import { dumpDatabase, subscribe } from "./database.js";
import { randomId } from "./league.js";

function anEmptySuite() {
  const { ports } = global.firestoreMeter?.suite ?? TEST_SUITE;
  return { projectId: `demo-${randomId()}`, ports };
}

/**
 * The server's handlers, run in this process on an empty project of the emulators. Calls can run
 * side by side, as they do in production. No trigger fires: a test calls a trigger's handler itself.
 * Only copies are refreshed before a call returns, unless it is made by `user.withoutTriggers`.
 * `services` replaces parts of the handlers' context. `uncheckedDb` is for storing damaged or older
 * data: no schema is held against what it writes.
 */
export function aServer(services = {}, suite = anEmptySuite()) {
  const uncheckedDb = adminContextOf({ ...suite, ports: TEST_SUITE.ports }).db;
  let timeAhead = 0;
  const context = {
    ...adminContextOf(suite),
    now: () => Date.now() + timeAhead,
    ...services,
  };

  async function aUser(login, token) {
    const { uid } = await context.auth.createUser(login);
    const auth = { uid, token: { ...login, ...token } };
    return {
      id: uid,
      ...login,
      call: localCaller(context, auth),
      withoutTriggers: { call: callerWithoutTriggers(context, auth) },
    };
  }

  function aReader(displayName = "Lia Lettrice", claims = {}) {
    const login = { email: `${randomId()}@tribunetta.test`, displayName };
    return aUser(login, { firebase: { sign_in_provider: "password" }, ...claims });
  }

  async function aSubscriber() {
    const reader = await aReader();
    await subscribe(context, reader.id);
    return reader;
  }

  async function anEditor(displayName = "Rita Redattrice") {
    const editor = await aReader(displayName, { role: "editor" });
    await context.auth.updateUser(editor.id, { emailVerified: true });
    await setRole(context, editor.id, "editor");
    return editor;
  }

  return {
    suite,
    context,
    db: context.db,
    uncheckedDb,
    stranger: { call: localCaller(context, undefined) },
    aGuest: () => aUser({}, { firebase: { sign_in_provider: "anonymous" } }),
    aReader,
    aSubscriber,
    anEditor,
    read: async (path) => (await context.db.doc(path).get()).data(),
    dump: () => dumpDatabase(context.db),
    letTimePass(milliseconds) {
      timeAhead += milliseconds;
    },
  };
}
