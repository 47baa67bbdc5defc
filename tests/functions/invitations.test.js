import { formatCode } from "../../functions/domain/teams/invitation.js";
import { DAY } from "../../functions/domain/time.js";
import { setRole } from "../../functions/features/accounts/roles.js";
import { anInvitation } from "../support/correspondents.js";
import { aTeam, randomId } from "../support/league.js";
import { aServer } from "../support/server.js";

const BAD_CODE = "Il codice è sbagliato, scaduto o già usato.";

const server = aServer();
let desk;
let official;
let clubId;
let invitation;

beforeAll(async () => {
  desk = await server.anEditor();
});

beforeEach(async () => {
  official = await server.aReader("Franco Neri");
  clubId = await aTeam(desk);
  invitation = await anInvitation(desk, clubId);
});

const join = (user, code = invitation.code) => user.call("correspondents.join", { code });
const listOfClub = () => desk.call("correspondents.listOfClub", { clubId });
const namesOfClub = async () => (await listOfClub()).correspondents.map((one) => one.displayName);

test("a code makes a correspondent, however it is typed", async () => {
  await join(official, ` ${formatCode(invitation.code).toLowerCase()} `);

  expect(await listOfClub()).toEqual({
    correspondents: [{ id: official.id, displayName: "Franco Neri", email: official.email }],
    invitations: [],
  });
});

test("an invitation that is sent again makes no second code", async () => {
  await desk.call("correspondents.invite", { id: invitation.id, clubId });

  expect((await listOfClub()).invitations).toEqual([invitation]);
});

test("a code that is sent again, after a lost reply, gets the same answer", async () => {
  await join(official);

  expect(await join(official)).toEqual({ clubName: "Aurora" });
});

test("of two people who use one code together, one gets in", async () => {
  const other = await server.aReader();

  await Promise.allSettled([join(official), join(other)]);

  expect(await namesOfClub()).toHaveLength(1);
});

test("a removed correspondent cannot come back with their code", async () => {
  await join(official);
  await desk.call("correspondents.remove", { clubId, userId: official.id });

  await expect(join(official)).rejects.toThrow(BAD_CODE);
  expect(await namesOfClub()).toEqual([]);
});

test("a withdrawn code does nothing", async () => {
  await desk.call("correspondents.withdrawInvitation", { id: invitation.id, clubId });

  await expect(join(official)).rejects.toThrow(BAD_CODE);
  expect(await namesOfClub()).toEqual([]);
});

test("a code does nothing after a week", async () => {
  server.letTimePass(7 * DAY);

  await expect(join(official)).rejects.toThrow(BAD_CODE);
});

test("after ten wrong codes in a day, even the right one is refused", async () => {
  for (const letter of "ABCDEFGHJK") {
    await expect(join(official, letter.repeat(12))).rejects.toThrow(BAD_CODE);
  }

  await expect(join(official)).rejects.toThrow("Hai provato troppi codici oggi.");
});

test("a deleted club is no longer its correspondent's", async () => {
  await join(official);

  await desk.call("newsroom.deleteTeam", { id: clubId });

  expect(await server.read(`roles/${official.id}`)).toMatchObject({ clubIds: [] });
});

test("a guest cannot use a code", async () => {
  await expect(join(await server.aGuest())).rejects.toThrow("serve un account");
});

test("a code does not take an editor's role away", async () => {
  await expect(join(desk)).rejects.toThrow("Fai già parte della redazione.");
});

test("a correspondent who joins the newsroom leaves their club", async () => {
  await join(official);
  await server.context.auth.updateUser(official.id, { emailVerified: true });

  await setRole(server.context, official.id, "editor");

  expect(await namesOfClub()).toEqual([]);
});

test.each(["invite", "withdrawInvitation", "remove", "listOfClub"])(
  "%s is for the club's owner alone",
  async (action) => {
    await join(official);
    const input = { id: randomId(), clubId, userId: official.id };

    for (const user of [official, await server.anEditor()]) {
      await expect(user.call(`correspondents.${action}`, input)).rejects.toMatchObject({
        code: "permission-denied",
      });
    }
  },
);
