import { likelyElevenOf } from "./likelyEleven.js";

const POSITIONS = { keeper: "GK", reserve: "GK", hidden: null };
const REGULARS = Object.fromEntries([..."abcdefghi"].map((name) => [name, 90]));

/** Nine regulars play throughout, beside those whose `minutes` are given. */
function aMatch(minutes) {
  const players = Object.entries({ ...REGULARS, ...minutes }).map(([name, played]) => {
    const position = name in POSITIONS ? POSITIONS[name] : "MF";
    return { playerId: name, name, position, tally: { minutes: played } };
  });
  return { players };
}

function othersIn(matches, banned) {
  const eleven = likelyElevenOf(matches.map(aMatch), ({ name }) => name === banned);
  return eleven?.map(({ name }) => name).filter((name) => !REGULARS[name]);
}

test("the newest minutes weigh most", () => {
  expect(
    othersIn([
      { keeper: 90, rossi: 90 },
      { keeper: 90, neri: 80 },
    ]),
  ).toEqual(["keeper", "neri"]);
});

test("a banned player gives way to the next", () => {
  expect(othersIn([{ keeper: 90, rossi: 80, neri: 10 }], "rossi")).toEqual(["keeper", "neri"]);
});

test("a banned goalkeeper gives way to the other, however little he has played", () => {
  expect(othersIn([{ keeper: 85, reserve: 5, rossi: 60, neri: 30 }], "keeper")).toEqual([
    "reserve",
    "rossi",
  ]);
});

test("two goalkeepers who take turns are not both named", () => {
  expect(othersIn([{ keeper: 46, reserve: 44, rossi: 30 }])).toEqual(["keeper", "rossi"]);
});

test("no reserve is forced in beside a player whose position is unknown", () => {
  expect(othersIn([{ hidden: 85, reserve: 5, rossi: 60 }])).toEqual(["hidden", "rossi"]);
});

test("there is no eleven of ten known players", () => {
  expect(othersIn([{ keeper: 90 }])).toBeUndefined();
});
