import fc from "fast-check";
import { generateRegion } from "../../dev/demo/generateRegion.js";
import { storeRegion } from "../../dev/demo/storeRegion.js";
import { standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { tourEveryAction } from "../../dev/tour/index.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { features } from "../../functions/features/index.js";
import { subscribe } from "../support/database.js";
import { aServer } from "../support/server.js";

const SEEDED = { seed: 1921, numRuns: 25, endOnFailure: true };
const ACTIONS = Object.entries(features).flatMap(([feature, { actions }]) =>
  Object.keys(actions).map((action) => `${feature}.${action}`),
);
const WITHOUT_INPUT = [
  "accounts.issueGuestPass",
  "billing.refreshEntitlement",
  "newsroom.listStaff",
];
const ENGLISH = /\b(invalid|expected|required|received|undefined|null|must|cannot|the|object)\b/i;
const OVERSIZED_TEXT = "x".repeat(5 * 1024 * 1024 + 1);
const MISSING = Symbol("missing");

const validCalls = new Map();

beforeAll(async () => {
  const server = aServer();
  const noting = (user) => ({
    ...user,
    call(name, input) {
      validCalls.set(name, { user, input });
      return user.call(name, input);
    },
  });
  const users = {
    desk: noting(await server.anEditor()),
    colleague: noting(await server.anEditor()),
    reader: noting(await server.aReader()),
    guest: noting(await server.aGuest()),
  };
  const league = {
    id: "league",
    name: "Girone A",
    category: "u17",
    liveCovered: false,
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
  // The tour ends by deleting the reader, whose calls must get past the paywall again.
  await subscribe(server.context, users.reader.id);
});

/** The path and value of everything in an input, the input itself included. */
function partsOf(value, path = []) {
  const inner = Object.entries(typeof value === "object" ? (value ?? {}) : {});
  return [{ path, value }, ...inner.flatMap(([key, child]) => partsOf(child, [...path, key]))];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement === MISSING ? undefined : replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaced(value[key], rest, replacement);
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

/** Values that can never stand where this one does. */
function wrongValuesFor({ path, value }) {
  if (typeof value === "number") return ["7", -7, 0.3, 1e21, [], {}];
  if (typeof value === "boolean") return ["true", 1, [], {}];
  if (Array.isArray(value)) return ["a", 7, {}, Array(5000).fill(value[0])];
  if (typeof value === "object") return [7, true, [[]]];
  const isId = /(^id|Id|Ids\.\d+)$/.test(path.join("."));
  return [
    7,
    true,
    [],
    {},
    OVERSIZED_TEXT,
    ...(isId ? ["a/b", "..", "", "__name__", "constructor", "a b"] : []),
  ];
}

/** Values that some inputs allow. */
function oddValuesFor({ value }) {
  const oddTexts = ["unknown", " ", "\u0000", "\ud800", "<b>'\"</b>", "=1+1", "😀"];
  return [MISSING, null, ...(typeof value === "string" ? oddTexts : [])];
}

function forSpoiledCalls(action, valuesFor, check) {
  const { user, input } = validCalls.get(action);
  const spoiled = fc
    .constantFrom(...partsOf(input).filter(({ value }) => value !== undefined))
    .chain((part) =>
      fc.constantFrom(...valuesFor(part)).map((value) => replaced(input, part.path, value)),
    );

  const property = fc.asyncProperty(spoiled, async (spoiledInput) => {
    const writesBefore = global.firestoreMeter.totals.writes;
    const error = await user.call(action, spoiledInput).then(
      () => null,
      (failure) => failure,
    );
    check(error, global.firestoreMeter.totals.writes - writesBefore);
  });
  return fc.assert(property, SEEDED);
}

function expectCleanRefusal(error, writeCount) {
  expect(error).toBeInstanceOf(Refusal);
  expect(error.code).not.toBe("internal");
  expect(error.message).not.toMatch(ENGLISH);
  expect(writeCount).toBe(0);
}

test("the tour calls every action", () => {
  expect([...validCalls.keys()].sort()).toEqual(ACTIONS.toSorted());
});

describe.each(ACTIONS.filter((action) => !WITHOUT_INPUT.includes(action)))("%s", (action) => {
  test("refuses a mistyped, oversized or malformed value in Italian, and stores nothing", async () => {
    await forSpoiledCalls(action, wrongValuesFor, expectCleanRefusal);
  });

  test("accepts a missing or odd value, or refuses it in the same way", async () => {
    await forSpoiledCalls(action, oddValuesFor, (error, writeCount) => {
      if (error) expectCleanRefusal(error, writeCount);
    });
  });
});
