import { onlineManager, useQuery } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { letTimePass, showLoneScreen } from "../../tests/support/loneScreen.js";
import { ErrorBoundary } from "./ErrorBoundary.js";
import { Text } from "./Text.js";

const readMatch = jest.fn();
const logger = { error: jest.fn() };

function useKeptQuery(name, queryFn) {
  return useQuery({ queryKey: [name], queryFn, meta: { keepOffline: true } }).data;
}

function Match() {
  const match = useKeptQuery("match", readMatch);
  const roster = useKeptQuery("roster", () => ["Rossi"]);
  return match && roster ? <Text>{`${match.homeTeam.name}: ${roster}`}</Text> : null;
}

function GuardedMatch() {
  return (
    <ErrorBoundary>
      <Match />
    </ErrorBoundary>
  );
}

async function showBrokenMatch() {
  const match = { homeTeam: null };
  readMatch.mockResolvedValue(match);
  await showLoneScreen(GuardedMatch, { logger });
  return match;
}

async function retry() {
  fireEvent.press(screen.getByText("Riprova"));
  await letTimePass(1);
}

// React itself prints the error that these tests cause.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test("the error of a broken screen is logged, with its place in the tree", async () => {
  await showBrokenMatch();

  expect(logger.error).toHaveBeenCalledWith("A screen could not be drawn", expect.any(TypeError), {
    componentStack: expect.stringContaining("at GuardedMatch"),
  });
});

test("Riprova reads again the data that broke the screen", async () => {
  await showBrokenMatch();
  readMatch.mockResolvedValue({ homeTeam: { name: "Aurora" } });

  await retry();

  expect(screen.getByText("Aurora: Rossi")).toBeOnTheScreen();
});

test("with no signal, a roster outlasts a passing fault", async () => {
  const match = await showBrokenMatch();
  act(() => onlineManager.setOnline(false));
  match.homeTeam = { name: "Aurora" };

  await retry();

  expect(screen.getByText("Aurora: Rossi")).toBeOnTheScreen();
});
