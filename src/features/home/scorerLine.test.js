import { scorerLineOf } from "./scorerLine.js";

function aGoal(playerName, fields) {
  return { type: "goal", playerId: playerName, playerName, forTeamId: "aurora", ...fields };
}

test("a player's goals are counted together, penalties included", () => {
  const goals = [aGoal("Rossi"), aGoal("Neri"), aGoal("Rossi", { type: "penaltyGoal" })];

  expect(scorerLineOf(goals, "aurora")).toBe("Rossi (2), Neri");
});

test("an own goal is marked, under the team that it counts for", () => {
  const goals = [aGoal("Rossi"), aGoal("Rossi", { type: "ownGoal", forTeamId: "borgo" })];

  expect(scorerLineOf(goals, "borgo")).toBe("Rossi (aut.)");
});
