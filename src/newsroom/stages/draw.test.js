import { planSchema } from "../../../functions/domain/stages/plan.js";
import { aCompetitionOf } from "../../../tests/support/bracketInMemory.js";
import { aKnockOut, aRound, team, winnerOf } from "../../../tests/support/stages.js";
import { entriesFor, withNextSide } from "./draw.js";

const OPENING = aRound("1° turno", { first: ["A", "B"].map(team), second: ["C", "D"].map(team) });
const SECOND = aRound("2° turno", { third: [winnerOf("first"), team("E")] });

function namesInPlay(rounds, roundId, bracket = { stages: [] }) {
  const competition = aCompetitionOf([..."ABCDE"], "cup");
  const plan = planSchema.parse({ stages: [aKnockOut(...rounds)] });
  return entriesFor({ competition, plan, bracket }, { stageId: "knock-out", roundId })
    .filter(({ isInPlay }) => isInPlay)
    .map(({ name }) => name);
}

test("a new round is drawn from the winners so far, by name once known, and the teams yet to enter", () => {
  const first = { id: "first", sides: [{ teamId: "A" }, { teamId: "B" }], winnerId: "B" };
  const bracket = { stages: [{ rounds: [{ ties: [first] }] }] };

  expect(namesInPlay([OPENING], "new", bracket)).toEqual(["B", "Vincente 1° turno, gara 2", "E"]);
});

test("a round is never drawn from its own winners, or from teams that enter later", () => {
  expect(namesInPlay([OPENING, SECOND], OPENING.id)).toEqual(["A", "B", "C", "D"]);
});

test("sides fill one tie after another, in the order in which they are drawn", () => {
  const shape = { size: 2, newContest: (ties) => ({ id: ties.length, sides: [] }) };

  const ties = [..."ABC"].reduce((drawn, side) => withNextSide(drawn, side, shape), []);

  expect(ties.map(({ sides }) => sides)).toEqual([["A", "B"], ["C"]]);
});
