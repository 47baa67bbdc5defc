import { setRole } from "../../functions/features/accounts/roles.js";
import { features } from "../../functions/features/index.js";
import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { shopper } from "../support/billing.js";
import { aClubResult, asCorrespondent } from "../support/correspondents.js";
import {
  aLeague,
  aLineup,
  anEvent,
  aPlayer,
  aResult,
  create,
  randomId,
  send,
} from "../support/league.js";
import { aPhotoOnSale } from "../support/media.js";
import { anUpdate } from "../support/press.js";
import { withRules } from "../support/rules.js";
import { aServer } from "../support/server.js";
import { aKnockOut, aRound, aStagedCompetition, team } from "../support/stages.js";

const LOCKED_ACTIONS = [
  ["reports.getRatings", "rating"],
  ["matches.getUpdates", "update"],
  ["reports.getReport", "reportBody"],
  ["stats.getBoxScore", "minutesPlayed"],
  ["stats.getPlayerProfile", "strength"],
  ["stats.getTeamProfile", "teamAnalysis"],
  ["stats.getLeaderboard", "birthYear"],
  ["stats.getSuspensions", "bannedCoach"],
  ["stats.getOpponents", "bannedCoach"],
];

// Each value is one that nothing else in the database has.
const SECRETS = {
  rating: 8.5,
  ratingComment: "Un muro invalicabile",
  update: "Traversa su punizione",
  minutesPlayed: 67,
  birthYear: 1987,
  strength: "Tiro a giro",
  reportTitle: "Un derby senza reti",
  reportBody: "Il palo salva gli ospiti",
  reportAnalysis: "Pressing alto",
  teamAnalysis: "Difesa a tre",
  bannedCoach: "Furlan Ettore",
  endOfPlayersBan: "2031-03-19",
  cupRating: 3.5,
  cupMinutesPlayed: 73,
  folderOfSoldFiles: "originals/",
};

const FILING = { season: "2026/27", category: "eccellenza" };

const FOR_SUBSCRIBERS = {
  code: "permission-denied",
  message: "Questo contenuto è riservato agli abbonati.",
};

const server = aServer();
const rules = withRules();
const users = {};
let ids, cupIds;

function valuesIn(data) {
  return data && typeof data === "object" ? Object.values(data).flatMap(valuesIn) : [data];
}

function secretsIn(data) {
  const values = valuesIn(data);
  const text = values.join("\n");
  const isFound = (secret) => (typeof secret === "number" ? values : text).includes(secret);
  return Object.keys(SECRETS).filter((name) => isFound(SECRETS[name]));
}

/** The player scores the only goal, and goes off at that `minute`. */
async function play(editor, { matchId, teamId, playerId }, minute) {
  const substituteId = await aPlayer(editor, teamId, { lastName: "Bianchi" });
  const change = { minute, playerOutId: playerId, playerId: substituteId };

  await send(
    editor,
    matchId,
    aLineup("home", [playerId], [substituteId]),
    { type: "start" },
    aResult(1, 0),
  );
  await send(
    editor,
    matchId,
    { type: "reopen" },
    anEvent("goal", teamId, { playerId }),
    anEvent("substitution", teamId, change),
    { type: "close" },
  );
}

async function aCoveredMatch(editor) {
  const league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  const teamId = league.teams.Aurora;
  const biography = { birthYear: SECRETS.birthYear, strengths: [SECRETS.strength] };
  const playerId = await aPlayer(editor, teamId, biography);
  const matchId = await league.aMatch();

  await play(editor, { matchId, teamId, playerId }, SECRETS.minutesPlayed);
  return { competitionId: league.id, teamId, opponentId: league.teams.Borgo, playerId, matchId };
}

async function aRatedCupMatch(editor) {
  const fields = { name: "Coppa", formula: "cup", teamNames: ["Colle", "Dora"] };
  const cup = await aStagedCompetition(server, editor, fields);
  const final = aRound("Finale", { final: cup.fields.teamIds.map(team) });
  await cup.savePlan({ stages: [aKnockOut(final)] });
  const { id: matchId, homeTeamId: teamId } = await cup.findMatch("Colle–Dora");
  const playerId = await aPlayer(editor, teamId, { lastName: "Verdi" });

  await play(editor, { matchId, teamId, playerId }, SECRETS.cupMinutesPlayed);
  await editor.call("reports.saveRatings", { matchId, ratings: { [playerId]: SECRETS.cupRating } });
  return { competitionId: cup.id, teamId, playerId, matchId };
}

async function aSoldPhoto(editor, buyer, { matchId }) {
  const mediaId = await aPhotoOnSale(editor, matchId, { width: 600, height: 400 });
  const order = { matchId, productId: "photos_1", mediaIds: [mediaId] };
  const { orderId } = await buyer.call("media.placeOrder", order);
  await buyer.call("billing.confirmPurchase", await shopper.pay(buyer, "photos_1", orderId));
  return mediaId;
}

async function writeAbout(editor, { matchId, teamId, playerId }) {
  const publish = (action, id, fields) =>
    editor.call(action, { id, version: 0, formId: randomId(), fields });
  const { reportTitle: title, reportBody: body, reportAnalysis: analysis } = SECRETS;

  await editor.call("reports.saveRatings", {
    matchId,
    ratings: { [playerId]: SECRETS.rating },
    comments: { [playerId]: SECRETS.ratingComment },
  });
  await editor.call("matches.saveUpdate", anUpdate(matchId, SECRETS.update));
  await publish("reports.publishReport", matchId, { title, body, analysis });
  await publish("reports.publishAnalysis", teamId, { body: SECRETS.teamAnalysis });
}

function banCoach(editor, { competitionId, teamId }) {
  const coach = { competitionId, teamId, role: "coach", name: SECRETS.bannedCoach };
  return create(editor, "Sanction", { ...coach, day: "2026-07-01", kind: "matches", matches: 2 });
}

function banPlayer(editor, { competitionId, teamId, playerId }) {
  const terms = { day: "2026-07-01", kind: "until", until: SECRETS.endOfPlayersBan };
  return create(editor, "Sanction", { competitionId, teamId, playerId, ...terms });
}

async function aBuyer(laterEvent) {
  const user = await server.aReader();
  const transaction = await shopper.buy(user, "monthly");
  if (laterEvent) await shopper.change(server.context, transaction, laterEvent);
  return user;
}

beforeAll(async () => {
  users.editor = await server.anEditor();
  users.reader = await server.aReader();
  users.guest = await server.aGuest();
  users.subscribed = await aBuyer();
  users.expired = await aBuyer("expire");
  users.refunded = await aBuyer("refund");
  ids = await aCoveredMatch(users.editor);
  await writeAbout(users.editor, ids);
  ids.sanctionId = await banCoach(users.editor, ids);
  await banPlayer(users.editor, ids);
  ids.mediaId = await aSoldPhoto(users.editor, users.subscribed, ids);
  cupIds = await aRatedCupMatch(users.editor);
  await refreshLeaderboards(server.context);
  users.correspondent = await asCorrespondent(await server.aReader(), users.editor, ids.teamId);
});

describe.each(LOCKED_ACTIONS)("%s", (action, secret) => {
  const callAs = (user) => user.call(action, { ...ids, ...FILING });

  test("is refused signed out", async () => {
    await expect(callAs(server.stranger)).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });

  test.each(["guest", "reader", "correspondent", "expired", "refunded"])(
    "is refused: %s",
    async (who) => {
      await expect(callAs(users[who])).rejects.toMatchObject(FOR_SUBSCRIBERS);
    },
  );

  test.each(["subscribed", "editor"])("is answered: %s", async (who) => {
    expect(secretsIn(await callAs(users[who]))).toContain(secret);
  });
});

test("an editor loses the ratings with the role", async () => {
  const editor = await server.anEditor();

  await setRole(server.context, editor.id, "reader");

  await expect(editor.call("reports.getRatings", ids)).rejects.toMatchObject(FOR_SUBSCRIBERS);
});

test("an editor who also pays keeps the ratings without the role", async () => {
  const editor = await server.anEditor();
  await shopper.buy(editor, "monthly");

  await setRole(server.context, editor.id, "reader");

  expect(secretsIn(await editor.call("reports.getRatings", ids))).toContain("rating");
});

describe("everything within reach", () => {
  async function readableDocuments(user) {
    // The rules know the user as "reader", so that their own documents are within reach too.
    const asReaders = (text) => text.replaceAll(user.id, "reader");
    const documents = Object.entries(await server.dump());
    const readable = documents.map(async ([path, data]) => {
      await rules.store(asReaders(path), JSON.parse(asReaders(JSON.stringify(data))));
      const snapshot = await rules.as.reader.doc(asReaders(path)).get().catch(ignoreRefusal);
      return snapshot?.data();
    });
    return (await Promise.all(readable)).filter(Boolean);
  }

  function ignoreRefusal(error) {
    if (error.name !== "Refusal" && error.code !== "permission-denied") throw error;
  }

  async function repliesOfEveryAction(user) {
    const actions = Object.entries(features).flatMap(([name, feature]) =>
      Object.keys(feature.actions ?? {}).map((action) => `${name}.${action}`),
    );
    const teamIds = [ids.teamId, ids.opponentId];
    const ofClub = { clubId: ids.teamId, teamIds, command: aClubResult(2, 1) };
    const inputs = Object.values(ids).map((id) => ({ ...ids, ...FILING, ...ofClub, id }));
    inputs.push({ ...cupIds, ...FILING, id: cupIds.matchId });
    const calls = actions.flatMap((action) => inputs.map((input) => user.call(action, input)));
    return Promise.all(calls.map((call) => call.catch(ignoreRefusal)));
  }

  test.each(["reader", "correspondent"])(
    "of a %s holds no rating, report, minutes, strength, analysis, ban or sold file",
    async (who) => {
      const reached = [await repliesOfEveryAction(users[who]), await readableDocuments(users[who])];

      expect(valuesIn(reached)).toContain("Mario Rossi");
      expect(secretsIn(reached)).toEqual([]);
    },
  );

  test("of a non-subscriber holds a category's scorers, and nothing else about them", async () => {
    const { rows } = await users.reader.call("stats.getCategoryScorers", FILING);

    expect(Object.keys(rows[0]).sort().join(" ")).toBe(
      "competition goals name penalties playerId rank team",
    );
  });

  test("of a subscriber who bought the photo holds all of them", async () => {
    expect(secretsIn(await repliesOfEveryAction(users.subscribed))).toEqual(Object.keys(SECRETS));
  });
});
