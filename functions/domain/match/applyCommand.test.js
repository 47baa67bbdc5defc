import fc from "fast-check";
import { aLineup } from "../../../tests/support/league.js";
import { aLiveMatch, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import { Refusal } from "../refusal.js";
import { appearancesOf } from "./pitch.js";

const SEEDED = { seed: 1921, numRuns: 150 };
const SQUAD = Array.from({ length: 16 }, (_, index) => `player${index}`);

/** Adds, edits, undos and resends over a few ids, so that they often meet the same event. */
function runsOf(event) {
  const eventId = fc.constantFrom(..."abcdefgh");
  const command = fc.oneof(
    { weight: 4, arbitrary: fc.record({ type: fc.constant("addEvent"), id: eventId, event }) },
    fc.record({ type: fc.constant("editEvent"), eventId, event }),
    fc.record({ type: fc.constant("removeEvent"), eventId }),
  );
  return fc.array(command, { maxLength: 30, size: "max" });
}

function playWhatIsAllowed(start, commands) {
  return commands.reduce((state, command) => {
    try {
      return play(state, command);
    } catch (error) {
      if (error instanceof Refusal) return state;
      throw error;
    }
  }, start);
}

test("after any run of events, undos and edits, the score equals its goal events", () => {
  const event = fc.record({
    type: fc.constantFrom("goal", "penaltyGoal", "ownGoal", "penaltyMiss", "yellow"),
    teamId: fc.constantFrom("aurora", "borgo"),
    minute: fc.option(fc.nat(130)),
  });

  const property = fc.property(runsOf(event), (commands) => {
    const { match, record } = playWhatIsAllowed(aLiveMatch(), commands);

    const count = (...kinds) =>
      record.events.filter(({ teamId, type }) => kinds.includes(`${teamId} ${type}`)).length;
    expect(match.homeScore).toBe(count("aurora goal", "aurora penaltyGoal", "borgo ownGoal"));
    expect(match.awayScore).toBe(count("borgo goal", "borgo penaltyGoal", "aurora ownGoal"));
  });
  fc.assert(property, SEEDED);
});

test("with nobody sent off or at the 1-minute minimum, a side plays eleven times the length", () => {
  const substitution = fc.record({
    type: fc.constant("substitution"),
    teamId: fc.constant("aurora"),
    minute: fc.nat(95),
    playerId: fc.constantFrom(...SQUAD.slice(9)),
    playerOutId: fc.constantFrom(...SQUAD),
  });

  const property = fc.property(
    fc.constantFrom(70, 80, 90),
    runsOf(substitution),
    (matchLength, commands) => {
      const lineup = aLineup("home", SQUAD.slice(0, 11), SQUAD.slice(11));
      const start = play(aScheduledMatch({ matchLength }), lineup, { type: "start" });

      const minutes = appearancesOf(playWhatIsAllowed(start, commands)).map(
        ({ minutesPlayed }) => minutesPlayed,
      );

      fc.pre(!minutes.includes(1));
      expect(minutes.reduce((sum, played) => sum + played)).toBe(11 * matchLength);
    },
  );
  fc.assert(property, SEEDED);
});
