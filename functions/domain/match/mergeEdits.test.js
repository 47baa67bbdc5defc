import { aLineup, anEvent } from "../../../tests/support/league.js";
import { aLiveMatch } from "../../../tests/support/matchState.js";

describe("two phones edit one event", () => {
  const GOAL = anEvent("goal", "aurora", { minute: 45 });

  function eventAfter(...changes) {
    const edits = changes.map((fields) => ({
      type: "editEvent",
      eventId: GOAL.id,
      base: GOAL.event,
      event: { ...GOAL.event, ...fields },
    }));
    return aLiveMatch(GOAL, ...edits).record.events.at(-1);
  }

  test("a scorer and a minute are both kept", () => {
    expect(eventAfter({ playerId: "riva" }, { minute: 30 })).toMatchObject({
      playerId: "riva",
      minute: 30,
    });
  });

  test("of two scorers the later stands", () => {
    expect(eventAfter({ playerId: "riva" }, { playerId: "neri" }).playerId).toBe("neri");
  });

  test("a new minute does not inherit the other phone's stoppage", () => {
    expect(eventAfter({ addedTime: 2 }, { minute: 30 })).toMatchObject({
      minute: 30,
      addedTime: 0,
    });
  });

  test("a goal moved to the other team leaves its scorer behind", () => {
    expect(eventAfter({ playerId: "riva" }, { teamId: "borgo" })).toMatchObject({
      teamId: "borgo",
      playerId: null,
    });
  });
});

describe("two phones edit one line-up", () => {
  const STORED = aLineup("home", ["neri"], ["riva"]);

  function playersAfter(...commands) {
    const edits = commands.map((command) => ({ ...command, base: STORED.lineup }));
    const { players } = aLiveMatch(STORED, ...edits).record.lineups.home;
    return Object.fromEntries(players.map(({ playerId, shirtNumber }) => [playerId, shirtNumber]));
  }

  test("each adds a substitute, and the shirt stays with the first", () => {
    const edits = ["bassi", "conti"].map((id) => aLineup("home", ["neri"], ["riva", id]));

    expect(playersAfter(...edits)).toEqual({ neri: 1, riva: 2, bassi: 3, conti: null });
  });

  test("a player whom one took out is not put back by the other", () => {
    const edits = [aLineup("home", ["neri"]), aLineup("home", ["neri"], ["riva", "conti"])];

    expect(playersAfter(...edits)).toEqual({ neri: 1, conti: 3 });
  });

  test("starters who add up to more than eleven are refused", () => {
    const edits = ["abcdef", "ghijkl"].map((ids) => aLineup("home", ["neri", ...ids]));

    expect(() => playersAfter(...edits)).toThrow("I titolari sono al massimo 11.");
  });
});
