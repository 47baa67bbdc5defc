import { applyCommand } from "../../../functions/domain/match/applyCommand.js";
import { NOT_PLAYED } from "../../../functions/domain/match/fixture.js";
import { EMPTY_SHEET } from "../../../functions/domain/match/sheet.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { aStorage } from "../../../tests/support/storage.js";
import { Unreachable } from "../../lib/errors.js";
import { createOutbox, RETRY_DELAY } from "../outbox/outbox.js";
import { createRecorder } from "./recorder.js";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const KICK_OFF = Date.UTC(2026, 9, 18, 13, 30);
const GOAL = { type: "addEvent", event: { type: "goal", teamId: "aurora", minute: 23 } };
const MATCH = {
  ...NOT_PLAYED,
  id: "derby",
  competition: { liveCovered: true, matchLength: 90 },
  teamIds: ["aurora", "borgo"],
  homeTeamId: "aurora",
  awayTeamId: "borgo",
  homeTeam: { name: "Aurora", shortName: "Aurora" },
  awayTeam: { name: "Borgo", shortName: "Borgo" },
};

beforeEach(() => jest.useFakeTimers({ now: KICK_OFF }));
afterEach(() => jest.clearAllTimers());

const untilSent = () => jest.advanceTimersByTimeAsync(RETRY_DELAY);

async function aCoveredMatch() {
  const server = {
    state: { match: MATCH, sheet: EMPTY_SHEET },
    isReachable: true,
    apply(command) {
      server.state = applyCommand(server.state, command, { editorId: "rita", now: Date.now() });
    },
  };
  async function call(name, { commands = [] }) {
    if (!server.isReachable) throw new Unreachable();
    commands.forEach(server.apply);
    return server.state;
  }
  const outbox = createOutbox({
    storage: aStorage(),
    userId: "rita",
    call,
    onSent() {},
    onRefused() {},
  });
  await outbox.start();
  await outbox.readMatchState("derby");
  return { server, outbox, ...createRecorder(outbox, "derby") };
}

test("a kick-off that is sent late starts the clock at the tap", async () => {
  const { server, record } = await aCoveredMatch();
  server.isReachable = false;
  record([{ type: "start" }]);
  await jest.advanceTimersByTimeAsync(7 * MINUTE);

  server.isReachable = true;
  await untilSent();

  expect(server.state.match.clock.startedAt).toBe(KICK_OFF);
});

test("a command is checked against the taps that still wait", async () => {
  const { record } = await aCoveredMatch();
  record([{ type: "start" }, { type: "finish" }]);

  expect(() => record([GOAL])).toThrow("La partita è terminata");
});

test("when one command of a save is refused, none enters the outbox", async () => {
  const { outbox, record } = await aCoveredMatch();

  expect(() => record([{ type: "start" }, { type: "setClock", minute: 131 }])).toThrow(
    "da 0 a 130",
  );
  expect(outbox.getSnapshot().entries).toEqual([]);
});

test("a goal refused after a final from another phone passes once the match is reopened", async () => {
  const { server, outbox, record } = await aCoveredMatch();
  record([{ type: "start" }]);
  await untilSent();
  server.apply({ id: "final", type: "finish" });
  record([GOAL]);
  await untilSent();
  const [refused] = outbox.getSnapshot().entries;
  await outbox.readMatchState("derby");

  record([{ type: "reopen" }]);
  outbox.replace({ ...refused, refusal: null });
  await untilSent();

  expect(server.state.match).toMatchObject({ status: "finished", homeScore: 1 });
});
