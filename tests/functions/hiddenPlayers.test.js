import { upload } from "../../dev/mediaCalls.js";
import { readStandings } from "../../dev/readStandings.js";
import { finishCopies } from "../../functions/storage/refreshCopies.js";
import { aGemAbout, edit } from "../support/forms.js";
import { aLeague, aLineup, anEvent, aPlayer } from "../support/league.js";
import { aJpeg, statusOf } from "../support/media.js";
import { playThrough } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";

const NAME = /tancredi|angiolillo/i;

let server;
let owner;
let league;
let playerId;
let matchId;

beforeEach(async () => {
  server = aServer();
  owner = await server.anEditor();
  league = await aLeague(owner, { category: "u15", teamNames: ["Aurora", "Borgo"] });
  playerId = await aPlayer(owner, league.teams.Aurora, {
    firstName: "Tancredi",
    lastName: "Angiolillo",
  });
  const goal = anEvent("goal", league.teams.Aurora, { playerId });
  matchId = await playThrough(owner, await league.aMatch(), aLineup("home", [playerId]), goal);
});

const setHidden = (hidden) => owner.call("newsroom.setPlayerHidden", { playerId, hidden });

async function pathsWithTheName() {
  const documents = Object.entries(await server.dump());
  return documents.filter(([, data]) => NAME.test(JSON.stringify(data))).map(([path]) => path);
}

async function aPhotoUrl() {
  await upload(owner, "playerPhoto", playerId, await aJpeg());
  return (await server.read(`players/${playerId}`)).photoUrl;
}

test("only the owner's private record holds a hidden player's name", async () => {
  await aGemAbout(owner, playerId);

  await setHidden(true);

  expect(await pathsWithTheName()).toEqual([`playerDetails/${playerId}`]);
});

test("a hidden player has initials and no search terms, also after their form is saved", async () => {
  await setHidden(true);

  await edit(server, owner, "Player", playerId, { birthYear: 2012 });

  expect(await server.read(`players/${playerId}`)).toMatchObject({
    name: "T. A.",
    searchTerms: [],
  });
});

test("replies to a colleague give a hidden player's initials only", async () => {
  const colleague = await server.anEditor();
  await owner.call("newsroom.assignMatch", { matchId, assignees: { ownerId: colleague.id } });
  await setHidden(true);
  const calls = {
    "matches.getRecord": { matchId },
    "reports.getRatings": { matchId },
    "stats.getBoxScore": { matchId },
    "stats.getPlayerProfile": { playerId },
    "stats.getTeamProfile": { teamId: league.teams.Aurora },
    "columns.suggestPlayers": { category: "u15", season: "2026/27", matchday: 1 },
  };

  for (const [action, input] of Object.entries(calls)) {
    const reply = `${action} ${JSON.stringify(await colleague.call(action, input))}`;
    expect(reply).toContain("T. A.");
    expect(reply).not.toMatch(NAME);
  }
});

describe("a subscriber", () => {
  let subscriber;

  beforeEach(async () => {
    subscriber = await server.aSubscriber();
    const biography = { birthYear: 2012, position: "FW", strengths: ["Dribbling"] };
    await edit(server, owner, "Player", playerId, biography);
    await setHidden(true);
  });

  test("gets no biography in a hidden player's profile", async () => {
    const { player } = await subscriber.call("stats.getPlayerProfile", { playerId });

    expect(player).toMatchObject({ birthYear: null, position: null, strengths: [] });
  });

  test("gets no birth year or position of a hidden player in his squad", async () => {
    const { season } = await subscriber.call("stats.getTeamProfile", {
      teamId: league.teams.Aurora,
    });

    expect(season.players).toMatchObject([{ name: "T. A.", birthYear: null, position: null }]);
  });
});

test("hiding takes the photo down", async () => {
  const photoUrl = await aPhotoUrl();

  await setHidden(true);

  expect(await statusOf(photoUrl)).toBe(404);
});

test("a second try takes the photo down if the file store did not answer", async () => {
  const photoUrl = await aPhotoUrl();
  jest.spyOn(server.context.fileStore, "unpublish").mockRejectedValueOnce(new Error("No answer."));
  await expect(setHidden(true)).rejects.toMatchObject({ errors: [{ message: "No answer." }] });

  await finishCopies(server.context);

  expect(await statusOf(photoUrl)).toBe(404);
});

test("showing a player again brings the name back", async () => {
  await setHidden(true);

  await setHidden(false);

  expect((await readStandings(server.db, league.id)).scorers[0].name).toBe("Tancredi Angiolillo");
});
