import { setRole } from "../../functions/features/accounts/roles.js";
import { newsroom } from "../../functions/features/newsroom/index.js";
import { aSendingOff } from "../support/discipline.js";
import { aLeague, aPlayer, aTeam, create, randomId } from "../support/league.js";
import { aServer } from "../support/server.js";

const server = aServer();
let owner;
let otherEditor;
let reader;
let formerEditor;

beforeAll(async () => {
  owner = await server.anEditor();
  otherEditor = await server.anEditor("Ugo Altro");
  reader = await server.aReader();
  formerEditor = await server.anEditor();
  await setRole(server.context, formerEditor.id, "reader");
});

const aSmallLeague = () => aLeague(owner, { teamNames: ["Aurora", "Borgo"] });
const anOwnedMatch = async () => (await aSmallLeague()).aMatch();
const anOwnedGround = () => create(owner, "Ground", { name: "Comunale" });
const anOwnedPlayer = async () => aPlayer(owner, await aTeam(owner));
const anOwnedSanction = async () => (await aSendingOff(owner)).aSanction();
const saving = (id, fields) => ({ id, version: 1, formId: randomId(), fields });

async function aMerge() {
  return { id: randomId(), kind: "team", keptId: await aTeam(owner), goneId: await aTeam(owner) };
}

// These work on whatever their caller owns, or on what is a colleague's.
const FOR_ANY_EDITOR = ["listDuplicates", "askForHandOver", "getSeasonEnd", "moveSquadsUp"];

// For each action on a document, an input that its owner may send.
const OWNER_INPUTS = {
  async saveCompetition() {
    const { id, fields } = await aSmallLeague();
    return saving(id, fields);
  },
  saveGround: async () => saving(await anOwnedGround(), { surface: "grass" }),
  saveClub: async () => saving(await aTeam(owner), { name: "Alba" }),
  saveTeam: async () => saving(await aTeam(owner), { category: "u15" }),
  savePlayer: async () =>
    saving(await anOwnedPlayer(), { lastName: "Neri", teamId: await aTeam(owner) }),
  async saveMatch() {
    const id = await anOwnedMatch();
    return saving(id, await server.read(`matches/${id}`));
  },
  deleteCompetition: async () => ({ id: (await aSmallLeague()).id }),
  deleteGround: async () => ({ id: await anOwnedGround() }),
  async deleteClub() {
    const id = await aTeam(owner);
    await server.db.doc(`teams/${id}`).delete();
    return { id };
  },
  deleteTeam: async () => ({ id: await aTeam(owner) }),
  deletePlayer: async () => ({ id: await anOwnedPlayer() }),
  deleteMatch: async () => ({ id: await anOwnedMatch() }),
  deleteFixtures: async () => ({ competitionId: (await aSmallLeague()).id }),
  setArchived: async () => ({ kind: "team", id: await aTeam(owner), archived: true }),
  handOver: async () => ({ kind: "team", id: await aTeam(owner), toEditorId: otherEditor.id }),
  assignMatch: async () => ({
    matchId: await anOwnedMatch(),
    assignees: { ownerId: otherEditor.id },
  }),
  async assignMatchday() {
    const league = await aSmallLeague();
    await league.aMatch();
    return { competitionId: league.id, matchday: 1, assignees: { ownerId: otherEditor.id } };
  },
  assignSeason: async () => ({
    competitionId: (await aSmallLeague()).id,
    assignees: { ownerId: otherEditor.id },
  }),
  async addPlayerAtPitch() {
    const league = await aSmallLeague();
    const fields = { lastName: "Neri", teamId: league.teams.Aurora };
    return { id: randomId(), matchId: await league.aMatch(), fields };
  },
  getPlayer: async () => ({ playerId: await anOwnedPlayer() }),
  transferPlayer: async () => ({ playerId: await anOwnedPlayer(), teamId: await aTeam(owner) }),
  setPlayerHidden: async () => ({ playerId: await anOwnedPlayer(), hidden: true }),
  listLookalikes: async () => ({ playerId: await anOwnedPlayer() }),
  listArticlesToReview: async () => ({ playerId: await anOwnedPlayer() }),
  saveStages: async () => ({ ...saving((await aSmallLeague()).id, { stages: [] }), version: 0 }),
  clearDisputedMatches: async () => ({ competitionId: (await aSmallLeague()).id, id: "final" }),
  async startSeason() {
    const { id, fields } = await aSmallLeague();
    return { season: fields.season, competitions: [{ id, teamIds: fields.teamIds }] };
  },
  saveSanction: async () => saving(await anOwnedSanction(), { matches: 3 }),
  getSanction: async () => ({ id: await anOwnedSanction() }),
  deleteSanction: async () => ({ id: await anOwnedSanction() }),
  listSanctions: async () => ({ competitionId: (await aSmallLeague()).id }),
  previewMerge: aMerge,
  merge: aMerge,
  listMerges: async () => ({ kind: "team", id: await aTeam(owner) }),
  async undoMerge() {
    const merge = await aMerge();
    await owner.call("newsroom.merge", merge);
    return { id: merge.id };
  },
  markDistinct: async () => ({ kind: "team", id: await aTeam(owner), otherId: await aTeam(owner) }),
  async answerRequest() {
    const team = { kind: "team", id: await aTeam(owner) };
    return { ...(await otherEditor.call("newsroom.askForHandOver", team)), isGranted: true };
  },
};

function outcomeOf(call) {
  return call.then(
    () => "accepted",
    (refusal) => refusal.code,
  );
}

test("every action is tested here for who may call it", () => {
  const tested = [...Object.keys(OWNER_INPUTS), ...FOR_ANY_EDITOR, "listStaff"];

  expect(tested.sort()).toEqual(Object.keys(newsroom.actions).sort());
});

test.each(Object.keys(newsroom.actions))("%s is for editors alone", async (action) => {
  const callAs = (user) => outcomeOf(user.call(`newsroom.${action}`, {}));

  expect(await callAs(server.stranger)).toBe("unauthenticated");
  expect(await callAs(reader)).toBe("permission-denied");
  expect(await callAs(formerEditor)).toBe("permission-denied");
});

test.each(Object.keys(newsroom.actions))(
  "%s refuses an input that is no object",
  async (action) => {
    expect(await outcomeOf(owner.call(`newsroom.${action}`, "tutto"))).toBe("invalid-argument");
  },
);

test.each(Object.keys(OWNER_INPUTS))(
  "%s is for the owner, not for another editor",
  async (action) => {
    const input = await OWNER_INPUTS[action]();
    const callAs = (user) => outcomeOf(user.call(`newsroom.${action}`, input));

    expect(await callAs(otherEditor)).toBe("permission-denied");
    expect(await callAs(owner)).toBe("accepted");
  },
);

test("listStaff names the current editors in alphabetical order", async () => {
  expect(await otherEditor.call("newsroom.listStaff", {})).toEqual([
    { id: owner.id, displayName: "Rita Redattrice", email: owner.email },
    { id: otherEditor.id, displayName: "Ugo Altro", email: otherEditor.email },
  ]);
});
