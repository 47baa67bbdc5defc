import fc from "fast-check";
import { applyAll } from "../../../functions/domain/match/applyCommand.js";
import { isGoal } from "../../../functions/domain/match/events.js";
import { goalCountOf, scoreOf } from "../../../functions/domain/match/statedResult.js";
import { outcomesOf } from "../../../functions/domain/proposals/outcomes.js";
import { notAllowed } from "../../../functions/domain/refusal.js";
import { afterMinutes, aLiveMatch, play } from "../../../tests/support/matchState.js";
import { anOutbox, settle } from "../../../tests/support/outbox.js";
import { Unreachable } from "../../lib/errors.js";
import { createRecorder } from "./recorder.js";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const SEEDED = { seed: 1921, numRuns: 100 };
const MINUTES_BETWEEN_GOALS = 7;

beforeEach(() => jest.useFakeTimers({ now: afterMinutes(120) }));
afterEach(() => jest.clearAllTimers());

// The first phone taps every goal. The second may miss one, or tap it up to two minutes later.
const goals = fc.array(
  fc.record({
    teamId: fc.constantFrom("aurora", "borgo"),
    secondDelay: fc.option(fc.nat(2)),
    signals: fc.shuffledSubarray(["first", "second"]),
  }),
  { maxLength: 6 },
);

function inAnyOrder(...steps) {
  return fc.shuffledSubarray(steps, { minLength: steps.length });
}

/** The server's own rules, on a live match in memory. */
function aServer() {
  const server = { state: aLiveMatch(), isTakenBack: false, proposals: [] };
  server.call = (name, input) => {
    if (name === "proposals.send") {
      const id = `proposal${server.proposals.length}`;
      server.proposals.push({ ...input, id, senderId: "dario" });
      return { id };
    }
    if (server.isTakenBack) throw notAllowed("Non è tua.");
    const circumstances = { editorId: "dario", now: Date.now() };
    server.state = applyAll(server.state, input.commands ?? [], circumstances);
    return { ...server.state, serverTime: Date.now() };
  };
  return server;
}

/** A phone that has the match, and has signal only during `findSignal`. */
async function aPhone(server) {
  let hasSignal = true;
  async function call(name, input) {
    if (!hasSignal) throw new Unreachable();
    return server.call(name, input);
  }

  const outbox = await anOutbox({ server: { call } });
  const { enqueue } = createRecorder(outbox, "match");
  await outbox.readMatchState("match");
  hasSignal = false;

  return {
    tapGoal(teamId, minute) {
      enqueue([
        { type: "addEvent", at: afterMinutes(minute), event: { type: "goal", teamId, minute } },
      ]);
    },
    async findSignal() {
      await settle();
      hasSignal = true;
      await outbox.sendWaiting();
      hasSignal = false;
      expect(outbox.getSnapshot().entries).toEqual([]);
    },
  };
}

async function aCoveredMatch(trueGoals) {
  const server = aServer();
  const phones = { first: await aPhone(server), second: await aPhone(server) };
  for (const [index, { teamId, secondDelay, signals }] of trueGoals.entries()) {
    const minute = (index + 1) * MINUTES_BETWEEN_GOALS;
    phones.first.tapGoal(teamId, minute);
    if (secondDelay !== null) phones.second.tapGoal(teamId, minute + secondDelay);
    for (const name of signals) await phones[name].findSignal();
  }
  const countFor = (id) => trueGoals.filter(({ teamId }) => teamId === id).length;
  const trueScore = { homeScore: countFor("aurora"), awayScore: countFor("borgo") };
  return { server, phones, trueScore };
}

test("whenever two phones find signal, a goal that both tapped counts once", async () => {
  const property = fc.asyncProperty(goals, inAnyOrder("first", "second"), async (scored, order) => {
    const { server, phones, trueScore } = await aCoveredMatch(scored);

    for (const name of order) await phones[name].findSignal();

    expect(scoreOf(server.state.match)).toEqual(trueScore);
  });
  await fc.assert(property, SEEDED);
});

test("in any order of late taps, a second phone and the desk, a result is never added to taps", async () => {
  const orders = inAnyOrder(
    "first",
    "second",
    "takeBack",
    "result",
    "reopen",
    "giveBack",
    "accept",
  );

  const property = fc.asyncProperty(goals, orders, async (scored, order) => {
    const { server, phones, trueScore } = await aCoveredMatch(scored);
    const isFinished = () => server.state.match.status === "finished";
    const steps = {
      first: phones.first.findSignal,
      second: phones.second.findSignal,
      takeBack: () => (server.isTakenBack = true),
      giveBack: () => (server.isTakenBack = false),
      result: () => (server.state = play(server.state, { type: "recordResult", ...trueScore })),
      reopen() {
        if (isFinished()) server.state = play(server.state, { type: "reopen" });
      },
      accept() {
        for (const proposal of server.proposals.splice(0)) {
          const outcomes = outcomesOf(server.state, proposal, { now: Date.now() });
          expect(outcomes).toHaveLength(1);
          server.state = outcomes[0].state;
        }
      },
    };

    for (const step of [...order, "accept"]) {
      await steps[step]();
      if (isFinished()) expect(scoreOf(server.state.match)).toEqual(trueScore);
    }

    const timed = server.state.record.events.filter((event) => isGoal(event) && event.minute);
    expect(timed).toHaveLength(goalCountOf(trueScore));
  });
  await fc.assert(property, SEEDED);
});
