import { edit } from "../support/forms.js";
import { aLeague, aPlayer, aTeam, randomId } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const NAME = { firstName: "Tancredi", lastName: "Angiolillo" };

const server = aServer();
let owner, league, Aurora, Borgo, playerId;

setUpOnce(server, async () => {
  owner = await server.anEditor();
  league = await aLeague(owner, { category: "u15", teamNames: ["Aurora", "Borgo"] });
  ({ Aurora, Borgo } = league.teams);
  playerId = await aPlayer(owner, Aurora, { ...NAME, birthYear: 2012 });
});

const setHidden = (id, hidden) => owner.call("newsroom.setPlayerHidden", { playerId: id, hidden });
const listLookalikes = () => owner.call("newsroom.listLookalikes", { playerId });

async function publicNames() {
  const players = await server.db.collection("players").get();
  return players.docs.map((player) => player.get("name")).sort();
}

function importRoster(competitionId, line) {
  const source = { text: `Squadra;Cognome;Nome;Anno\n${line}` };
  return owner.call("imports.importSpreadsheet", { competitionId, kind: "roster", source });
}

async function aColleaguesDuplicate() {
  const colleague = await server.anEditor();
  const id = await aPlayer(colleague, await aTeam(colleague, { category: "u16" }), NAME);
  return { id, ownerId: colleague.id };
}

describe("a hidden player who is entered again has initials only", () => {
  beforeEach(() => setHidden(playerId, true));

  test("when a reporter copies him from a team sheet", async () => {
    await owner.call("newsroom.addPlayerAtPitch", {
      id: randomId(),
      matchId: await league.aMatch(),
      fields: { ...NAME, teamId: Aurora },
    });

    expect(await publicNames()).toEqual(["T. A.", "T. A."]);
  });

  test("when a colleague fills in a form", async () => {
    await aColleaguesDuplicate();

    expect(await publicNames()).toEqual(["T. A.", "T. A."]);
  });

  test("when the roster of his club's next side gives only his surname", async () => {
    const under16 = await aLeague(owner, { category: "u16", teamNames: [] });

    await importRoster(under16.id, "Aurora;Angiolillo;;");

    expect(await publicNames()).toEqual(["A.", "T. A."]);
  });

  test("when another club's roster has no years", async () => {
    await importRoster(league.id, "Borgo;Angiolillo;Tancredi;");

    expect(await publicNames()).toEqual(["T. A.", "T. A."]);
  });

  test("when a typo in his name is corrected later", async () => {
    const id = await aPlayer(owner, Aurora, { ...NAME, lastName: "Angiolilo" });

    await edit(server, owner, "Player", id, NAME);

    expect(await publicNames()).toEqual(["T. A.", "T. A."]);
  });

  test("when his surname was put in the wrong team, and is transferred", async () => {
    const id = await aPlayer(owner, Borgo, { ...NAME, firstName: null });

    await owner.call("newsroom.transferPlayer", { playerId: id, teamId: Aurora });

    expect(await publicNames()).toEqual(["A.", "T. A."]);
  });
});

test("hiding a player hides the owner's earlier duplicate", async () => {
  await aPlayer(owner, Aurora, NAME);

  await setHidden(playerId, true);

  expect(await publicNames()).toEqual(["T. A.", "T. A."]);
});

test("an import hides an earlier look-alike that it changes", async () => {
  await aPlayer(owner, Borgo, NAME);
  await setHidden(playerId, true);

  await importRoster(league.id, "Borgo;Angiolillo;Tancredi;2012");

  expect(await publicNames()).toEqual(["T. A.", "T. A."]);
});

test("a namesake whom the owner has shown again stays shown at the next save", async () => {
  await setHidden(playerId, true);
  const id = await aPlayer(owner, Borgo, NAME);
  await setHidden(id, false);

  await edit(server, owner, "Player", id, { position: "GK" });

  expect(await publicNames()).toEqual(["T. A.", "Tancredi Angiolillo"]);
});

describe("the look-alikes of a hidden player", () => {
  test("include a colleague's earlier duplicate, with whom to ask", async () => {
    const duplicate = await aColleaguesDuplicate();

    await setHidden(playerId, true);

    expect(await listLookalikes()).toMatchObject([{ ...duplicate, hidden: false }]);
  });

  test("include his misspelt name, and no other teammate", async () => {
    await aPlayer(owner, Aurora, { ...NAME, lastName: "Angiolilo" });
    await aPlayer(owner, Aurora, { ...NAME, lastName: "Verdi" });

    expect(await listLookalikes()).toMatchObject([{ name: "Tancredi Angiolilo" }]);
  });

  test("leave out a colleague's hidden player", async () => {
    await setHidden(playerId, true);
    await aColleaguesDuplicate();

    expect(await listLookalikes()).toEqual([]);
  });
});

test("a save reads no more when more players are hidden", async () => {
  async function readsOfASave() {
    const readsBefore = global.firestoreMeter.totals.reads;
    await edit(server, owner, "Player", playerId, { strengths: ["Dribbling"] });
    return global.firestoreMeter.totals.reads - readsBefore;
  }

  const withNoneHidden = await readsOfASave();
  for (const lastName of ["Verdi", "Neri", "Gialli"]) {
    await setHidden(await aPlayer(owner, Aurora, { ...NAME, lastName }), true);
  }

  expect(await readsOfASave()).toBe(withNoneHidden);
});
