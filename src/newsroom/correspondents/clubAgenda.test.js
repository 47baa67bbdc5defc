import { clubAgendaOf, fateOf } from "./clubAgenda.js";

const TODAY = "2026-10-18";
const teamIds = ["aurora", "borgo"];
const command = { homeScore: 2, awayScore: 1, scorers: { home: [], away: [] } };

const aMatch = (fields) => ({ teamIds, day: TODAY, status: "scheduled", clock: null, ...fields });
const finished = (homeScore, awayScore) => aMatch({ status: "finished", homeScore, awayScore });
const proposed = (status) => ({ proposal: { status, commands: [command], club: { teamIds } } });

test.each([
  ["declined", aMatch(), proposed("declined"), "Non accettato"],
  ["that the desk typed too", finished(2, 1), proposed("pending"), "Pubblicato"],
  ["settled in favour of the desk's own", finished(3, 1), proposed("accepted"), "Non accettato"],
  ["that the server refused", aMatch(), { unsent: { command, refusal: "No." } }, "Non inviato"],
])("a result %s says so", (_, match, sent, label) => {
  expect(fateOf(match, sent).look.label).toBe(label);
});

test("the results still to give come before those that were sent or are covered live", () => {
  const matches = [aMatch({ id: "a", status: "live" }), aMatch({ id: "b" }), aMatch({ id: "c" })];
  const sentFor = (id) => (id === "b" ? proposed("pending") : {});

  const ids = clubAgendaOf(matches, TODAY, sentFor).map(({ id }) => id);

  expect(ids).toEqual(["due", "c", "sent", "b", "live", "a"]);
});

test("a result that disputes the published one stays among those that were sent", () => {
  const matches = [{ ...finished(0, 1), id: "a" }];

  const ids = clubAgendaOf(matches, TODAY, () => proposed("pending")).map(({ id }) => id);

  expect(ids).toEqual(["sent", "a"]);
});
