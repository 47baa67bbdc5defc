import ICAL from "ical.js";
import { edit } from "../support/forms.js";
import { aLeague, create, send } from "../support/league.js";
import { openLink } from "../support/links.js";
import { aServer } from "../support/server.js";

// Italy's clocks go forward on 28 March 2027.
const IN_WINTER = { matchday: 1, day: "2027-03-21", time: "10:30" };
const IN_SUMMER = { matchday: 2, day: "2027-03-28", time: "10:30" };

async function aSubscription() {
  const server = aServer({ now: () => Date.parse("2027-03-15T12:00:00Z") });
  const editor = await server.anEditor();
  const league = await aLeague(editor);

  async function readEvents() {
    const { text } = await openLink(server, `agenda/${league.teams.Aurora}.ics`);
    const calendar = new ICAL.Component(ICAL.parse(text));
    return calendar.getAllSubcomponents("vevent").map((event) => new ICAL.Event(event));
  }

  const aMatch = (fixture) => league.aMatch("Aurora", "Borgo", fixture);
  return { server, editor, league, aMatch, readEvents };
}

const startOf = (event) => event.startDate.toJSDate().toISOString();

test("10:30 is 10:30 in Italy on both sides of the change to summer time", async () => {
  const { aMatch, readEvents } = await aSubscription();
  await aMatch(IN_WINTER);
  await aMatch(IN_SUMMER);

  expect((await readEvents()).map(startOf)).toEqual([
    "2027-03-21T09:30:00.000Z",
    "2027-03-28T08:30:00.000Z",
  ]);
});

test("a moved match keeps its id", async () => {
  const { server, editor, aMatch, readEvents } = await aSubscription();
  const matchId = await aMatch(IN_WINTER);
  const [{ uid }] = await readEvents();

  await edit(server, editor, "Match", matchId, { day: "2027-03-20", time: "18:00" });

  expect((await readEvents()).map((event) => [event.uid, startOf(event)])).toEqual([
    [uid, "2027-03-20T17:00:00.000Z"],
  ]);
});

test("a match with no time takes its whole day", async () => {
  const { aMatch, readEvents } = await aSubscription();
  await aMatch({ ...IN_WINTER, time: null });

  const [{ startDate }] = await readEvents();

  expect(startDate.toString()).toBe("2027-03-21");
});

test("a postponed match is cancelled, and says why", async () => {
  const { editor, aMatch, readEvents } = await aSubscription();
  await send(editor, await aMatch(IN_WINTER), { type: "postpone" });

  const [{ summary, component }] = await readEvents();

  expect(summary).toBe("Rinviata: Aurora – Borgo");
  expect(component.getFirstPropertyValue("status")).toBe("CANCELLED");
});

test("a ground and its address are read back as they were typed", async () => {
  const { editor, aMatch, readEvents } = await aSubscription();
  const groundId = await create(editor, "Ground", {
    name: "Città; campo B",
    address: "Via Roma, 3\nAurora",
  });
  await aMatch({ ...IN_WINTER, groundId });

  const [{ location }] = await readEvents();

  expect(location).toBe("Città; campo B, Via Roma, 3\nAurora");
});

test("other teams' matches are left out", async () => {
  const { league, readEvents } = await aSubscription();
  await league.aMatch("Borgo", "Colle", IN_WINTER);

  expect(await readEvents()).toEqual([]);
});
