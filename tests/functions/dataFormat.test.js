import express from "express";
import { FORMAT } from "../../functions/domain/format.js";
import { features } from "../../functions/features/index.js";
import { cloudFunctionsOf } from "../../functions/lib/cloudFunctions.js";
import { dataFormatRef, FORMAT_TRUSTED_FOR } from "../../functions/lib/dataFormat.js";
import { runAction } from "../../functions/lib/runAction.js";
import { requireFirstReleaseGone } from "../../scripts/migrate/firstRelease.js";
import { aLeague, anEvent, aTeam, send } from "../support/league.js";
import { serve } from "../support/loopbackApi.js";
import { aServer } from "../support/server.js";

// The first release keeps its waiting taps only on "internal" and "unauthenticated".
const TOO_OLD = { code: "internal", details: { reason: "appTooOld" } };
const UPGRADING = { code: "internal", reason: "serverUpgrading" };

const MIGRATING = { format: FORMAT, progress: { step: "Rebuild", afterPath: null, startsAt: 0 } };
const OTHER_FORMATS = [
  ["is the first release's", (reference) => reference.delete()],
  ["is being migrated", (reference) => reference.set(MIGRATING)],
  ["is newer", (reference) => reference.update({ format: FORMAT + 1 })],
];

describe("the app's format", () => {
  function callWith(fields) {
    const { stats } = cloudFunctionsOf("stats", features.stats, aServer().context);
    return stats.run({ data: { action: "getBoxScore", input: {}, ...fields } });
  }

  test("an app that names no format is asked to update", async () => {
    await expect(callWith({})).rejects.toMatchObject(TOO_OLD);
  });

  test("an old app is asked to update even for an action that is gone", async () => {
    await expect(callWith({ action: "getSheet" })).rejects.toMatchObject(TOO_OLD);
  });

  test("an app that is newer than the server is asked to wait", async () => {
    await expect(callWith({ format: FORMAT + 1 })).rejects.toMatchObject({
      details: { reason: "serverUpgrading" },
    });
  });
});

test("a new project takes today's format at its first call", async () => {
  const server = aServer();

  await aTeam(await server.anEditor());

  expect(await server.read("dataFormat/current")).toEqual({ format: FORMAT, progress: null });
});

test("an urgent action starts without waiting for the format to be read", async () => {
  const tap = jest.fn();
  const feature = { actions: { tap }, urgentActions: ["tap"] };

  const reply = runAction(feature, aServer().context, { data: { action: "tap", format: FORMAT } });

  expect(tap).toHaveBeenCalled();
  await reply;
});

describe("a migration", () => {
  const deploy = (callable) => serve(express().use(express.json(), callable));

  test("does not start while the first release's server is deployed", async () => {
    const url = await deploy((request, response) => response.sendStatus(501));

    await expect(requireFirstReleaseGone(url)).rejects.toThrow("Deploy this release first.");
  });

  test("does not start while the deployed server fails to say which it is", async () => {
    const url = await deploy((request, response) => response.sendStatus(503));

    await expect(requireFirstReleaseGone(url)).rejects.toThrow("answered 503");
  });

  test("may start once this server is deployed", async () => {
    const { matches } = cloudFunctionsOf("matches", features.matches, aServer().context);

    await expect(requireFirstReleaseGone(await deploy(matches))).resolves.toBeUndefined();
  });
});

describe.each(OTHER_FORMATS)("on a warm server, once the data %s", (name, changeFormat) => {
  const server = aServer();
  const handler = jest.fn();
  const feature = {
    triggers: { trigger: { on: "created", document: "teams/{id}", handler } },
    schedules: { schedule: { schedule: "every 5 minutes", handler } },
    endpoints: { endpoint: handler },
  };
  const functions = cloudFunctionsOf("background", feature, server.context);
  let editor, league, matchId;

  beforeAll(async () => {
    editor = await server.anEditor();
    league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
    matchId = await league.aMatch();
    await send(editor, matchId, { type: "start" });
    await changeFormat(dataFormatRef(server.db));
    server.letTimePass(FORMAT_TRUSTED_FOR);
  });

  test("a goal is asked to wait, and is not stored", async () => {
    const goal = anEvent("goal", league.teams.Aurora);

    await expect(send(editor, matchId, goal)).rejects.toMatchObject(UPGRADING);

    expect(await server.read(`matches/${matchId}`)).toMatchObject({ homeScore: 0 });
  });

  test("a tap is not refused for what the data seems to lack", async () => {
    await expect(send(editor, "moved", { type: "finish" })).rejects.toMatchObject(UPGRADING);
  });

  test("a save is asked to wait", async () => {
    await expect(aTeam(editor)).rejects.toMatchObject(UPGRADING);
  });

  test.each(["trigger", "schedule"])("a %s fails before its work begins", async (kind) => {
    await expect(functions[kind].run({})).rejects.toMatchObject(UPGRADING);

    expect(handler).not.toHaveBeenCalled();
  });

  test("an endpoint answers with a status on which a store sends again", async () => {
    const response = { status: jest.fn().mockReturnThis(), send: jest.fn() };

    await functions.endpoint({ headers: {} }, response);

    expect(response.status).toHaveBeenCalledWith(500);
  });
});
