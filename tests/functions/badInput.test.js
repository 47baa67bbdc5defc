import fc from "fast-check";
import { generateRegion } from "../../dev/demo/generateRegion.js";
import { storeRegion } from "../../dev/demo/storeRegion.js";
import { standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { tourEveryAction } from "../../dev/tour/index.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { features } from "../../functions/features/index.js";
import { fullCallsOf } from "../support/fullCalls.js";
import { aServer } from "../support/server.js";
import { oddValuesFor, partsOf, replaced, wrongValuesFor } from "../support/spoiling.js";

const SEEDED = { seed: 1921, unbiased: true, endOnFailure: true };
const RUNS_PER_PART = 2;
const ACTIONS = Object.entries(features).flatMap(([feature, { actions = {} }]) =>
  Object.keys(actions).map((action) => `${feature}.${action}`),
);
const WITHOUT_INPUT = [
  "accounts.checkApp",
  "accounts.issueGuestPass",
  "billing.refreshEntitlement",
  "inbox.listAcceptances",
  "newsroom.listStaff",
];
const ENGLISH = /\b(invalid|expected|required|received|undefined|null|must|cannot|the|object)\b/i;

// A spoiled call on something deleted would be refused whatever it held, so the tour skips these.
const DESTRUCTIVE = /\.(delete|remove|withdrawItems)/;

const validCalls = [];

beforeAll(async () => {
  const server = aServer();
  const noting = (user) => ({
    ...user,
    call(action, input) {
      validCalls.push({ action, user, makeInput: () => input });
      return DESTRUCTIVE.test(action) ? null : user.call(action, input);
    },
  });
  const users = {
    desk: noting(await server.anEditor()),
    colleague: noting(await server.anEditor()),
    subscriber: noting(await server.aSubscriber()),
    reader: noting(await server.aReader()),
    guest: noting(await server.aGuest()),
  };
  const league = {
    id: "league",
    name: "Girone A",
    category: "u17",
    liveCovered: true,
    teamCount: 2,
    firstClub: 0,
  };
  const region = generateRegion({
    seed: 1,
    now: Date.now(),
    ownerId: users.desk.id,
    leagues: [league],
    seasonCount: 1,
  });
  await storeRegion(server.db, region);
  await tourEveryAction({ region, users, standInsUrl: standInsUrlOf(TEST_SUITE) });

  const editor = await server.anEditor();
  for (const [action, makeInput] of await fullCallsOf(editor)) {
    await editor.call(action, makeInput());
    validCalls.push({ action, user: editor, makeInput });
  }
});

async function forSpoiledCalls(action, valuesFor, check) {
  for (const { user, makeInput } of validCalls.filter((call) => call.action === action)) {
    const parts = partsOf(makeInput()).filter(({ value }) => value !== undefined);
    const faults = fc
      .constantFrom(...parts)
      .chain((part) => fc.tuple(fc.constant(part.path), fc.constantFrom(...valuesFor(part))));

    const property = fc.asyncProperty(faults, async ([path, value]) => {
      const writesBefore = global.firestoreMeter.totals.writes;
      const error = await user.call(action, replaced(makeInput(), path, value)).then(
        () => null,
        (failure) => failure,
      );
      check(error, global.firestoreMeter.totals.writes - writesBefore);
    });
    await fc.assert(property, { ...SEEDED, numRuns: RUNS_PER_PART * parts.length });
  }
}

function expectCleanRefusal(error, writeCount) {
  expect(error).toBeInstanceOf(Refusal);
  expect(error.code).not.toBe("internal");
  expect(error.message).not.toMatch(ENGLISH);
  expect(writeCount).toBe(0);
}

test("the tour calls every action", () => {
  expect(new Set(validCalls.map(({ action }) => action))).toEqual(new Set(ACTIONS));
});

describe.each(ACTIONS.filter((action) => !WITHOUT_INPUT.includes(action)))("%s", (action) => {
  test("refuses a mistyped, oversized or malformed value in Italian, and stores nothing", async () => {
    await forSpoiledCalls(action, wrongValuesFor, (error, writeCount) => {
      expectCleanRefusal(error, writeCount);
      expect(error.code).toBe("invalid-argument");
    });
  });

  test("accepts a missing or odd value, or refuses it in the same way", async () => {
    await forSpoiledCalls(action, oddValuesFor, (error, writeCount) => {
      if (error) expectCleanRefusal(error, writeCount);
    });
  });
});
