import { generateRegion } from "../../dev/demo/generateRegion.js";
import { addDemoInbox, sampleChatOf, sampleComunicatoOf } from "../../dev/demo/inbox.js";
import { playOneMinute } from "../../dev/demo/liveMatches.js";
import { storeRegion } from "../../dev/demo/storeRegion.js";
import { MINUTE } from "../../functions/domain/time.js";
import { anEvent, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const START = Date.parse("2027-01-08T15:00+01:00");
const NEAR_ITS_END = "u17-2026-4-1";

const aLeague = (category, fields) => {
  return {
    id: category,
    name: category,
    category,
    liveCovered: false,
    teamCount: 4,
    firstClub: 0,
    ...fields,
  };
};

async function aDemo(...leagues) {
  let now = START;
  const server = aServer({ now: () => now });
  const desk = await server.anEditor();
  const region = generateRegion({ seed: 1, now, ownerId: desk.id, leagues, seasonCount: 1 });
  await storeRegion(server.db, region);

  function playAfter(minutes) {
    now += minutes * MINUTE;
    return playOneMinute(server.context, desk);
  }

  return { server, desk, region, playAfter };
}

describe("the demo's live matches", () => {
  const aLiveDemo = () => aDemo(aLeague("u17", { liveCovered: true }));

  test("play on with their alerts, from a goal to the kick-off of another match", async () => {
    const { server, playAfter } = await aLiveDemo();

    for (const minutes of [0, 33, 15, 48, 1]) await playAfter(minutes);

    const { docs } = await server.db.collection("alertJobs").orderBy("queuedAt").get();
    expect(docs.map((job) => job.get("alert.type"))).toEqual(["goal", "final", "final", "start"]);
  });

  test("leave alone a match in which a person has entered something", async () => {
    const { server, desk, playAfter } = await aLiveDemo();
    const { record } = await send(desk, NEAR_ITS_END, anEvent("yellow", "club-0-u17"));

    await playAfter(30);

    expect((await server.read(`matchRecords/${NEAR_ITS_END}`)).revision).toBe(record.revision);
  });
});

describe("the demo's sample", () => {
  let desk, region;

  beforeAll(async () => {
    const provincial = { level: "provincial", province: "Portalba", resultsOnly: true };
    ({ desk, region } = await aDemo(aLeague("u19"), aLeague("u14", provincial)));
    await addDemoInbox({ region, users: { desk } });
  });

  async function verdictsOn(text) {
    const { items } = await desk.call("inbox.read", { source: { text } });
    return items.map(({ doubt, options }) => doubt ?? options[0].verdict);
  }

  test("chat has a result that the desk has accepted, and a new one", async () => {
    expect(await verdictsOn(sampleChatOf(region))).toEqual(["known", "new"]);
  });

  test("comunicato corrects a result, confirms one, moves a match and bans a player", async () => {
    const verdicts = await verdictsOn(sampleComunicatoOf(region));

    expect(verdicts).toEqual(["different", "known", "new", "new"]);
  });
});
