import { aLineup, anEvent, aResult } from "../../../tests/support/league.js";
import { aFinishedMatch, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import { banYellowsSchema } from "../competitions/banYellows.js";
import { addDays } from "../time.js";
import { disciplineEntryOf, sanctionEntryOf } from "./entries.js";
import { suspensionsOf } from "./suspensions.js";

const aCard = (type, minute = 10) => anEvent(type, "aurora", { playerId: "rossi", minute });

const QUIET = disciplineEntryOf(aFinishedMatch(aLineup("home", ["neri"])));
const YELLOW = disciplineEntryOf(aFinishedMatch(aCard("yellow")));
const TWO_YELLOWS = disciplineEntryOf(aFinishedMatch(aCard("yellow"), aCard("yellow", 30)));
const RED = disciplineEntryOf(aFinishedMatch(aCard("red")));
const BARE_RESULT = disciplineEntryOf(play(aScheduledMatch(), aResult(1, 0)));
const TO_PLAY = disciplineEntryOf(aScheduledMatch());

const times = (count, entry) => Array(count).fill(entry);
const inPlayOff = (entry) => ({ ...entry, isStage: true });
const sunday = (number) => addDays("2026-09-06", 7 * (number - 1));

/** Aurora's suspensions with one of `entries` each Sunday. A match's id is its number, from 1. */
function after(entries, { sanctions = [], rules, today = sunday(1), matchId } = {}) {
  const matches = entries.map((entry, index) => [index + 1, { ...entry, day: sunday(index + 1) }]);
  const rossi = {
    teamId: "aurora",
    playerId: "rossi",
    name: "rossi",
    role: "player",
    day: sunday(1),
  };
  const discipline = {
    rules,
    matches: Object.fromEntries(matches),
    sanctions: { ...sanctions.map((sanction) => sanctionEntryOf({ ...rossi, ...sanction })) },
  };
  return suspensionsOf(discipline, { today, matchId }).aurora;
}

function yellowsThatBan(entry, rules) {
  const counts = Array.from({ length: 21 }, (_, index) => index + 1);
  return counts.filter((count) => after(times(count, entry), { rules }).bans.length > 0);
}

describe("the judge's decision", () => {
  test("is awaited by a red card, which gives one match, unconfirmed", () => {
    expect(after([RED]).bans).toMatchObject([
      { playerId: "rossi", remaining: 1, isConfirmed: false },
    ]);
  });

  test("of two matches for a red card gives two, not three", () => {
    const { bans } = after([RED], { sanctions: [{ kind: "matches", matches: 2 }] });

    expect(bans).toMatchObject([{ remaining: 2, isConfirmed: true }]);
  });

  test("that was saved by name replaces the red card of a player of that name", () => {
    const sanctions = [{ playerId: null, name: "ROSSI", kind: "matches", matches: 2 }];

    expect(after([RED], { sanctions }).bans).toMatchObject([{ playerId: "rossi", remaining: 2 }]);
  });

  test.each([
    ["falls on a hidden player who has them", "M. R.", "rossi"],
    ["spares a teammate who shares them", "Marco Russo", null],
  ])("that was saved by initials %s", (what, name, playerId) => {
    const booked = { ...YELLOW, cards: [{ ...YELLOW.cards[0], name }] };
    const sanctions = [{ playerId: null, name: "R. M.", kind: "matches", matches: 2 }];

    expect(after([booked], { sanctions }).bans).toMatchObject([{ playerId }]);
  });

  test("about an earlier match leaves a new red card unconfirmed", () => {
    const { bans } = after([RED, QUIET, RED], { sanctions: [{ kind: "matches", matches: 1 }] });

    expect(bans).toMatchObject([{ day: sunday(3), isConfirmed: false }]);
  });

  test("can lift a red card's ban", () => {
    expect(after([RED], { sanctions: [{ kind: "lifted" }] }).bans).toEqual([]);
  });

  test("to warn a player makes the next yellow that we see a ban", () => {
    const { bans } = after([BARE_RESULT, YELLOW], { sanctions: [{ kind: "warning" }] });

    expect(bans).toMatchObject([{ kind: "yellows", remaining: 1, isConfirmed: false }]);
  });

  test("to warn a player replaces the ban for what we took for a fifth yellow", () => {
    const sanctions = [{ kind: "warning", yellowCount: 4, day: sunday(5) }];

    expect(after(times(5, YELLOW), { sanctions })).toMatchObject({
      bans: [],
      warnings: [{ yellowCount: 4, isConfirmed: true }],
    });
  });

  test("to ban for yellows ends the warning", () => {
    const sanctions = [{ kind: "warning" }, { kind: "yellows", matches: 1, day: sunday(2) }];

    expect(after(times(2, BARE_RESULT), { sanctions }).warnings).toEqual([]);
  });
});

describe("yellow cards", () => {
  test("ban in a league at the 5th, 10th, 14th, 17th and 19th, and at each one after", () => {
    expect(yellowsThatBan(YELLOW)).toEqual([5, 10, 14, 17, 19, 20, 21]);
  });

  test("ban in a cup or a play-off at every 2nd", () => {
    expect(yellowsThatBan(inPlayOff(YELLOW))).toEqual([2, 4, 6, 8, 10, 12, 14, 16, 18, 20]);
  });

  test("of a play-off are counted apart from the league's", () => {
    expect(after([...times(4, YELLOW), inPlayOff(YELLOW)])).toMatchObject({
      bans: [],
      warnings: [{ yellowCount: 1 }],
    });
  });

  test("ban where the competition's setting says", () => {
    expect(yellowsThatBan(YELLOW, { leagueBanYellows: "4, 9" })).toEqual([4, 9, 14, 19]);
  });

  test.each(["5, 4", "1", "cinque"])("cannot be set to «%s»", (setting) => {
    expect(banYellowsSchema.safeParse(setting).success).toBe(false);
  });

  test("make a player «diffidato» at four", () => {
    expect(after(times(3, YELLOW)).warnings).toEqual([]);
    expect(after(times(4, YELLOW)).warnings).toMatchObject([{ playerId: "rossi", yellowCount: 4 }]);
  });

  test("are a red when two come in one match, and add none", () => {
    expect(after([...times(3, YELLOW), TWO_YELLOWS])).toMatchObject({
      bans: [{ kind: "matches", remaining: 1 }],
      warnings: [],
    });
  });
});

describe("a ban", () => {
  const TWO_MATCHES = [{ kind: "matches", matches: 2 }];

  test("is served in the team's next matches", () => {
    const entries = [RED, BARE_RESULT, TO_PLAY, TO_PLAY];
    const isMissed = (matchId) =>
      after(entries, { sanctions: TWO_MATCHES, matchId }).bans.length > 0;

    expect(["1", "2", "3", "4"].filter(isMissed)).toEqual(["2", "3"]);
  });

  test.each([
    ["postponed", { type: "postpone" }],
    ["awarded unplayed", { type: "award", awarded: { homeScore: 3, awayScore: 0 } }],
  ])("is not served in a match that is %s", (how, command) => {
    expect(disciplineEntryOf(play(aScheduledMatch(), command))).toBeNull();
  });

  test("is not yet served by a past match that has no result", () => {
    expect(after([RED, TO_PLAY, TO_PLAY], { today: sunday(3), matchId: "3" }).bans).toHaveLength(1);
  });

  test("is not served before the day on which it starts", () => {
    const sanctions = [{ kind: "yellows", matches: 1, startsOn: addDays(sunday(2), 1) }];

    expect(after([YELLOW, QUIET], { sanctions }).bans).toMatchObject([{ remaining: 1 }]);
  });

  test("until a day includes that day, however many matches are played", () => {
    const sanctions = [{ kind: "until", until: sunday(4) }];
    const bansOn = (today) => after([RED, QUIET, QUIET], { sanctions, today }).bans;

    expect(bansOn(sunday(4))).toHaveLength(1);
    expect(bansOn(addDays(sunday(4), 1))).toEqual([]);
  });
});

test("cards are unknown where only a result was entered", () => {
  expect(after([QUIET, YELLOW, BARE_RESULT, TO_PLAY])).toMatchObject({ played: 3, recorded: 2 });
});
