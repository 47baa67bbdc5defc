import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { kickoffOf, MINUTE } from "../../../functions/domain/time.js";
import { letTimePass, showLoneScreen } from "../../../tests/support/loneScreen.js";
import { aScheduledMatch } from "../../../tests/support/matchState.js";
import { MatchRow } from "./MatchRow.js";

const match = { ...aScheduledMatch().match, day: "2026-10-18" };

beforeEach(async () => {
  await showLoneScreen(function NextMatch() {
    return <MatchRow match={match} showDay />;
  });
  jest.setSystemTime(kickoffOf("2026-10-17", "23:58"));
  await letTimePass(MINUTE);
  screen.getByText("Domani");
});

test("tomorrow's match becomes today's after midnight", async () => {
  await letTimePass(2 * MINUTE);

  expect(screen.getByText("Oggi")).toBeOnTheScreen();
});

test("tomorrow's match is today's as soon as the app comes back in the morning", () => {
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(kickoffOf("2026-10-18", "08:00"));

  act(() => focusManager.setFocused(true));

  expect(screen.getByText("Oggi")).toBeOnTheScreen();
});
