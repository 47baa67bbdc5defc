import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  competitionWeekIdOf,
  weekEntryOf,
  weekListingOf,
} from "../../functions/domain/competitions/week.js";
import { MINUTE, SECOND } from "../../functions/domain/time.js";
import { anEvent } from "../../tests/support/league.js";
import { letTimePass, showLoneScreen } from "../../tests/support/loneScreen.js";
import { afterMinutes, aLiveMatch } from "../../tests/support/matchState.js";
import { useFollows } from "../features/follows/useFollows.js";
import { useStatusLabel } from "../football/matches/useStatusLabel.js";
import { checkConnection, listenToServer, readFromServer } from "../lib/firestore.js";
import LiveScreen from "./LiveScreen.js";

jest.mock("../lib/firestore.js");
jest.mock("../features/follows/useFollows.js");

// A target is its collection and its first filter, so that `answerTo` can read it.
jest.mock("firebase/firestore", () => ({
  ...jest.requireActual("firebase/firestore"),
  collection: (db, name) => ({ name }),
  doc: (db, name) => ({ name }),
  where: (field, operator, value) => ({ field, value }),
  and: () => ({}),
  or: () => ({}),
  query: ({ name }, { field, value }) => ({ name, field, value }),
}));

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

function inCompetition(name, category, match) {
  const competition = { ...match.competition, name, category };
  return { ...match, id: `${name}-${match.id}`, competitionId: name, competition };
}

function aBusySunday() {
  const numbers = [...Array(9).keys()];
  return [..."ABCDE"].flatMap((letter) =>
    numbers.map((number) => inCompetition(`Girone ${letter}`, "u17", aMatch(number))),
  );
}

function answerTo({ name, field, value }, matches) {
  if (name === "liveShards") {
    const entries = matches.map((match) => [match.id, competitionWeekIdOf(match)]);
    return [{ matches: Object.fromEntries(entries) }];
  }
  if (name === "weeks") {
    const listingOf = (match) => weekListingOf({ matches: { [match.id]: weekEntryOf(match) } });
    const entries = matches.map((match) => [match.competitionId, listingOf(match)]);
    return { competitions: Object.fromEntries(entries) };
  }
  if (field === "teamIds") return matches.filter(({ teamIds }) => teamIds.includes(value[0]));
  return matches.filter(({ competitionId }) => competitionId === value);
}

async function showLive(matches, follows = []) {
  jest.clearAllMocks();
  useFollows.mockReturnValue({ data: follows });
  readFromServer.mockImplementation(async (target) => answerTo(target, matches));
  checkConnection.mockResolvedValue(null);
  listenToServer.mockReturnValue(stopListening);
  await showLoneScreen(LiveScreen);
  // The shards lead to the week, and that to the matches.
  await letTimePass(1);
  await letTimePass(1);
}

async function tellListenersOf(matches) {
  for (const [target, onData] of listenToServer.mock.calls) onData(answerTo(target, matches));
  await letTimePass(1);
}

test("with no match in play, Live says so", async () => {
  await showLive([]);

  expect(screen.getByText("Nessuna partita in corso")).toBeOnTheScreen();
});

test("one goal among fifty matches renders one row again", async () => {
  const fiftyMatches = () => Array.from({ length: 50 }, (_, number) => aMatch(number));
  await showLive(fiftyMatches());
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
  readFromServer.mockClear();

  act(enterSituation);
  await letTimePass(2 * MINUTE);

  expect(stopListening).toHaveBeenCalledTimes(listenToServer.mock.calls.length);
  expect(readFromServer).not.toHaveBeenCalled();
  expect(checkConnection).not.toHaveBeenCalled();
});

test("the connection is checked every 30 seconds, however many competitions are open", async () => {
  await showLive([aMatch(1), inCompetition("Allievi", "u17", aMatch(2))]);

  await letTimePass(MINUTE);

  expect(checkConnection).toHaveBeenCalledTimes(2);
});

test("choosing a category hides the others", async () => {
  await showLive([aMatch(1), inCompetition("Allievi", "u17", aMatch(2))]);

  fireEvent.press(screen.getByRole("radio", { name: "Under 17" }));

  expect(screen.getByText("Allievi")).toBeOnTheScreen();
  expect(screen.queryByText("Girone A")).not.toBeOnTheScreen();
});

describe("on a busy Sunday", () => {
  test("only the competition that is unfolded has its matches read", async () => {
    await showLive(aBusySunday());

    fireEvent.press(screen.getByLabelText("Girone C, Under 17, 9 partite"));
    await letTimePass(1);

    const read = readFromServer.mock.calls.map(([{ name, value }]) => value ?? name);
    expect(read).toEqual(["liveShards", "weeks", "Girone C"]);
    expect(screen.getAllByText("0–0")).toHaveLength(9);
  });

  test("the card that is being read stays open when the other matches kick off", async () => {
    await showLive(aBusySunday().slice(0, 9));

    await tellListenersOf(aBusySunday());

    expect(screen.getByRole("button", { name: /^Girone B/, expanded: false })).toBeOnTheScreen();
    expect(screen.getAllByText("0–0")).toHaveLength(9);
  });

  test("no more than four cards stay open when the other matches kick off", async () => {
    await showLive(aBusySunday().filter(({ id }) => id.endsWith("match-0")));

    await tellListenersOf(aBusySunday());

    expect(screen.getAllByRole("button", { name: /^Girone/, expanded: true })).toHaveLength(4);
  });

  test("a followed team's match shows with nothing unfolded", async () => {
    const own = inCompetition("Girone E", "u17", aMatch(9, anEvent("goal", "aurora")));
    const matches = [...aBusySunday(), { ...own, teamIds: ["mine"] }];

    await showLive(matches, [{ topics: ["team:mine"] }]);

    expect(screen.getByText(/^\d–\d$/)).toHaveTextContent("1–0");
  });
});
