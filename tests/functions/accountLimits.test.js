import { FORMAT } from "../../functions/domain/format.js";
import { followIdOf, newFollow } from "../../functions/domain/alerts/follow.js";
import { MINUTE } from "../../functions/domain/time.js";
import { features } from "../../functions/features/index.js";
import { cloudFunctionsOf } from "../../functions/lib/cloudFunctions.js";
import { readQuery } from "../../functions/lib/documents.js";
import { writePhone } from "../../dev/follows.js";
import { aLeague, aPlayer, randomId } from "../support/league.js";
import { aServer } from "../support/server.js";

const server = aServer();
const { db } = server;

let editor, league, guest;

beforeAll(async () => {
  editor = await server.anEditor();
  league = await aLeague(editor);
});

beforeEach(async () => {
  guest = await server.aGuest();
});

function documentsOf(user, collection) {
  return readQuery(db.collection(collection).where("userId", "==", user.id));
}

describe("follows", () => {
  const follow = (targetType, id) => guest.call("alerts.startFollowing", { targetType, id });

  function storeFollows(user, count) {
    const batch = db.batch();
    for (const id of Array.from({ length: count }, randomId)) {
      const stored = newFollow({ userId: user.id, targetType: "team", target: { id }, now: 1 });
      batch.set(db.doc(`follows/${followIdOf(stored)}`), stored);
    }
    return batch.commit();
  }

  test("a player's has the topics of the player and of their squad", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);

    await follow("player", playerId);

    expect(await documentsOf(guest, "follows")).toMatchObject([
      { topics: [`player:${playerId}`, `squad:${league.teams.Aurora}`] },
    ]);
  });

  test("one that is sent again keeps its switches", async () => {
    const path = `follows/${guest.id}:team:${league.teams.Aurora}`;
    await follow("team", league.teams.Aurora);
    await db.doc(path).update({ "notify.goal": false });

    await follow("team", league.teams.Aurora);

    expect((await server.read(path)).notify.goal).toBe(false);
  });

  test("a team that does not exist cannot be followed", async () => {
    await expect(follow("team", "nowhere")).rejects.toThrow("non è più disponibile");
  });

  test("the 201st is refused", async () => {
    await storeFollows(guest, 200);

    await expect(follow("team", league.teams.Aurora)).rejects.toThrow(
      "Puoi seguire al massimo 200 tra competizioni, squadre e giocatori.",
    );
  });

  test("of two sent at once, only one takes the last place", async () => {
    await storeFollows(guest, 199);
    const { Aurora, Borgo } = league.teams;

    await Promise.allSettled([follow("team", Aurora), follow("team", Borgo)]);

    expect(await documentsOf(guest, "follows")).toHaveLength(200);
  });

  test("adopting guests brings an account to 400 at most", async () => {
    const reader = await server.aReader();
    await storeFollows(reader, 398);
    await storeFollows(guest, 3);

    await reader.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass"));

    expect(await documentsOf(reader, "follows")).toHaveLength(400);
  });
});

describe("phones", () => {
  const attach = (user, token) => user.call("alerts.attachPhone", { token, platform: "ios" });

  test("the 51st takes the place of the oldest", async () => {
    const tokens = Array.from({ length: 51 }, randomId).sort();
    const batch = db.batch();
    for (const token of tokens.slice(0, 50)) writePhone(db, batch, { userId: guest.id, token });
    await batch.commit();

    await attach(guest, tokens[50]);

    const { phones } = await server.read(`phoneLists/${guest.id}`);
    expect(phones.map(({ token }) => token)).toEqual(tokens.slice(1));
    expect((await documentsOf(guest, "pushTokens")).map(({ id }) => id)).toEqual(tokens.slice(1));
  });

  test("one that is attached again, as at every launch, writes nothing", async () => {
    const token = randomId();
    await attach(guest, token);
    const writesBefore = global.firestoreMeter.totals.writes;

    await attach(guest, token);

    expect(global.firestoreMeter.totals.writes).toBe(writesBefore);
  });

  test("one that passes to another account leaves the list of the first", async () => {
    const token = randomId();
    await attach(guest, token);

    await attach(await server.aReader(), token);

    expect(await server.read(`phoneLists/${guest.id}`)).toBeUndefined();
  });

  test("a token that would change the address it is sent to is refused", async () => {
    await expect(attach(guest, `${randomId()}?to=other`)).rejects.toThrow("non è valido");
  });

  test("a stranger cannot attach one", async () => {
    await expect(attach(server.stranger, randomId())).rejects.toThrow("Accedi per continuare.");
  });
});

describe("after 240 calls in a minute", () => {
  const READER = { uid: "reader", token: {} };
  const EDITOR = { uid: "editor", token: { role: "editor" } };
  let callAs;

  beforeEach(async () => {
    const { accounts } = cloudFunctionsOf("accounts", features.accounts, server.context);
    callAs = (auth) => accounts.run({ auth, data: { action: "checkApp", format: FORMAT } });
    for (let count = 0; count < 240; count += 1) await Promise.all([READER, EDITOR].map(callAs));
  });

  test("a reader's next is refused", async () => {
    await expect(callAs(READER)).rejects.toThrow(
      "Troppe richieste in poco tempo da questo account. Riprova tra un minuto.",
    );
  });

  test("that reader is served again a minute later", async () => {
    server.letTimePass(MINUTE);

    await expect(callAs(READER)).resolves.toBeNull();
  });

  test("another reader is served", async () => {
    await expect(callAs({ uid: "other", token: {} })).resolves.toBeNull();
  });

  test("an editor is still served", async () => {
    await expect(callAs(EDITOR)).resolves.toBeNull();
  });
});
