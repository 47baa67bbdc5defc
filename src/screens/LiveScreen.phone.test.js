import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { FlatList, ScrollView } from "react-native";
import { MINUTE, SECOND } from "../../functions/domain/time.js";
import { anEvent } from "../../tests/support/league.js";
import { letTimePass, showLoneScreen } from "../../tests/support/loneScreen.js";
import { afterMinutes, aLiveMatch } from "../../tests/support/matchState.js";
import { useStatusLabel } from "../football/matches/useStatusLabel.js";
import { listenToServer, readChecked } from "../lib/firestore.js";
import LiveScreen from "./LiveScreen.js";

jest.mock("../lib/firestore.js");

// A row calls this hook once each time it renders.
jest.mock("../football/matches/useStatusLabel.js", () => {
  const actual = jest.requireActual("../football/matches/useStatusLabel.js");
  return { useStatusLabel: jest.fn(actual.useStatusLabel) };
});

const stopListening = jest.fn();
const aMatch = (number, ...commands) => ({
  ...aLiveMatch(...commands).match,
  id: `match-${number}`,
});

async function showLive(matches) {
  jest.clearAllMocks();
  readChecked.mockResolvedValue(matches);
  listenToServer.mockReturnValue(stopListening);
  await showLoneScreen(LiveScreen);
}

// A list draws its rows a few at a time, once it knows how much room it has.
async function drawEveryRow() {
  const list = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);
  fireEvent(list, "layout", { nativeEvent: { layout: { width: 390, height: 10_000 } } });
  fireEvent(list, "contentSizeChange", 390, 10_000);
  for (let batch = 0; batch < 6; batch += 1) await letTimePass(100);
}

test("one goal among fifty matches renders one row again", async () => {
  const fiftyMatches = () => Array.from({ length: 50 }, (_, number) => aMatch(number));
  await showLive(fiftyMatches());
  await drawEveryRow();
  useStatusLabel.mockClear();

  const [, onData] = listenToServer.mock.lastCall;
  onData(fiftyMatches().with(42, aMatch(42, anEvent("goal", "aurora"))));
  await letTimePass(1);

  expect(screen.getAllByText("0–0")).toHaveLength(49);
  expect(useStatusLabel.mock.calls.map(([match]) => match.id)).toEqual(["match-42"]);
});

test("the clock runs on the phone, with no change from the server", async () => {
  await showLive([aMatch(1)]);
  jest.setSystemTime(afterMinutes(10));

  await letTimePass(2 * MINUTE + SECOND);

  expect(screen.getByText("13'")).toBeOnTheScreen();
});

test.each([
  ["with no signal", () => onlineManager.setOnline(false)],
  ["in the background", () => focusManager.setFocused(false)],
])("%s, Live neither listens nor refetches", async (situation, enterSituation) => {
  await showLive([aMatch(1)]);
  readChecked.mockClear();

  act(enterSituation);
  await letTimePass(2 * MINUTE);

  expect(stopListening).toHaveBeenCalledTimes(1);
  expect(readChecked).not.toHaveBeenCalled();
});

test("choosing a category hides the others", async () => {
  const senior = aMatch(1);
  const competition = { ...senior.competition, category: "u17", name: "Allievi" };
  await showLive([senior, { ...aMatch(2), competitionId: "allievi", competition }]);

  fireEvent.press(screen.getByRole("radio", { name: "Under 17" }));

  expect(screen.getByText("Allievi")).toBeOnTheScreen();
  expect(screen.queryByText("Girone A")).not.toBeOnTheScreen();
});

test("a match whose competition has lost its live coverage is not listed", async () => {
  const match = aMatch(1);

  await showLive([{ ...match, competition: { ...match.competition, liveCovered: false } }]);

  expect(screen.getByText("Nessuna partita in corso")).toBeOnTheScreen();
});
