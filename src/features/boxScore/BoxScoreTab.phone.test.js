import { screen } from "@testing-library/react-native";
import { MINUTE } from "../../../functions/domain/time.js";
import { letTimePass, showLoneScreen } from "../../../tests/support/loneScreen.js";
import { aFinishedMatch } from "../../../tests/support/matchState.js";
import { callServer } from "../../lib/callServer.js";
import { useEntitlement } from "../billing/useEntitlement.js";
import { BoxScoreTab } from "./BoxScoreTab.js";

jest.mock("../../lib/callServer.js");
jest.mock("../billing/useEntitlement.js");
jest.mock("../billing/usePendingPayments.js");
jest.mock("../billing/useStorePrices.js", () => ({ useStorePlans: () => ({}) }));

function showTab({ isSubscribed, lineupTeamIds = [] }) {
  const match = { ...aFinishedMatch().match, lineupTeamIds };
  useEntitlement.mockReturnValue({ isSubscribed });
  return showLoneScreen(function Tab() {
    return <BoxScoreTab match={match} />;
  });
}

function aBoxScore(referee) {
  const side = { starters: [], bench: [], substitutions: [] };
  return { home: side, away: side, goals: [], missedPenalties: [], cards: [], referee };
}

test.each([
  [[], /non ci sono le formazioni/],
  [["aurora"], /solo la formazione di Aurora/],
  [["aurora", "borgo"], /^Formazioni, panchine/],
])("with the line-ups of %j, the locked tab offers only those", async (lineupTeamIds, offer) => {
  await showTab({ isSubscribed: false, lineupTeamIds });

  expect(screen.getByText(offer)).toBeOnTheScreen();
});

test("a correction that changes nothing public reaches an open tab within a minute", async () => {
  callServer.mockResolvedValue(aBoxScore("Rossi"));
  await showTab({ isSubscribed: true });
  callServer.mockResolvedValue(aBoxScore("Neri"));

  await letTimePass(MINUTE + 10);

  expect(screen.getByText("Neri")).toBeOnTheScreen();
});
