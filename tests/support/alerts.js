import { writePhone } from "../../dev/follows.js";
import { followIdOf, newFollow } from "../../functions/domain/alerts/follow.js";
import { sendQueuedAlerts } from "../../functions/features/alerts/sendAlerts.js";
import { commitInBatches } from "../../functions/lib/commit.js";
import { attachPhone, follow, kickoffIn } from "./follows.js";
import { aCurrentLeague, aPlayer, randomId, send } from "./league.js";
import { aServer } from "./server.js";

/** A `pushSender` that keeps what it delivers. A test adds tokens to `dead` and `failing`. */
function aPushService() {
  const deliveries = [];
  const dead = new Set();
  const failing = new Set();

  async function deliver(message, phones) {
    const tokens = phones.map(({ token }) => token);
    const reached = tokens.filter((token) => !dead.has(token) && !failing.has(token));
    deliveries.push(...reached.map((token) => ({ token, ...message })));
    return {
      deadTokens: tokens.filter((token) => dead.has(token)),
      failedTokens: tokens.filter((token) => failing.has(token)),
    };
  }

  return { send: jest.fn(deliver), deliver, deliveries, dead, failing };
}

/** A server on which Aurora, with Mario Rossi, is about to play Borgo. */
export async function aMatchDay() {
  const pushSender = aPushService();
  const server = aServer({ pushSender });
  const { db } = server;
  const editor = await server.anEditor();
  const league = await aCurrentLeague(editor);
  const rossi = await aPlayer(editor, league.teams.Aurora);
  const matchId = await league.aMatch("Aurora", "Borgo", kickoffIn(0));

  /** A reader with a phone. Each follow is `[targetType, targetId, notify]`. */
  async function aFan(...follows) {
    const id = randomId();
    const token = `phone-of-${id}`;
    await attachPhone(server, { id }, token);
    for (const target of follows) await follow(server, { id }, ...target);
    const alerts = () => pushSender.deliveries.filter((delivery) => delivery.token === token);
    const titles = () => alerts().map(({ title }) => title.replace("Eccellenza · ", ""));
    return { id, token, alerts, titles };
  }

  /** Gives the sorted tokens of fans of Aurora, of whom all but the first follow Borgo too. */
  async function aCrowd(size) {
    const userIds = Array.from({ length: size }, (_, index) => `fan-${index}`).sort();
    const { Aurora, Borgo } = league.teams;

    function storeFan({ writer }, userId) {
      writePhone(db, writer, { userId, token: userId });
      for (const id of userId === userIds[0] ? [Aurora] : [Aurora, Borgo]) {
        const stored = newFollow({ userId, targetType: "team", target: { id }, now: 1 });
        writer.set(db.doc(`follows/${followIdOf(stored)}`), stored);
      }
    }

    await commitInBatches({ db }, userIds, storeFan, 150);
    return userIds;
  }

  /** The events that Firestore would fire for the jobs that are waiting. */
  async function readEvents() {
    const { docs } = await db.collection("alertJobs").orderBy("revision").get();
    return docs.map((data) => ({ data }));
  }

  const fire = (event) => sendQueuedAlerts(server.context, event);
  const enter = (...commands) => send(editor, matchId, ...commands);

  async function fireAll() {
    for (const event of await readEvents()) await fire(event);
  }

  async function play(...commands) {
    for (const command of commands) {
      await enter(command);
      await fireAll();
    }
  }

  const cast = { server, pushSender, editor, league, ...league.teams, rossi, matchId };
  return { ...cast, aFan, aCrowd, enter, play, readEvents, fire, fireAll };
}
