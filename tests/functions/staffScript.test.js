import { setRole } from "../../functions/features/accounts/roles.js";
import { STAFF_COMMANDS } from "../../scripts/staffCommands.js";
import { aGemAbout } from "../support/forms.js";
import { aLeague, aPlayer, aTeam } from "../support/league.js";
import { runScript } from "../support/scripts.js";
import { aServer } from "../support/server.js";

let server;

beforeEach(() => {
  server = aServer();
});

const run = (name, ...values) => STAFF_COMMANDS[name].run(server.context, ...values);

test("the script makes a reader with a verified address an editor", async () => {
  const reader = await server.aReader();
  await server.context.auth.updateUser(reader.id, { emailVerified: true });

  await runScript(server, "staff", "add", reader.email);

  expect(await run("list")).toBe(`Lia Lettrice <${reader.email}>`);
});

test("an address that is not verified gets no role", async () => {
  const reader = await server.aReader();

  await expect(setRole(server.context, reader.id, "editor")).rejects.toThrow("non è verificato");

  expect(await run("list")).toBe("There is no editor yet.");
});

test("the script tells how to verify an address", async () => {
  const reader = await server.aReader();

  await expect(run("add", reader.email)).rejects.toThrow("Verifica l'indirizzo");
});

test("the list marks an editor who was named without a verified address", async () => {
  const editor = await server.anEditor();
  await server.context.auth.updateUser(editor.id, { emailVerified: false });

  expect(await run("list")).toBe(`Rita Redattrice <${editor.email}> (not verified)`);
});

test("the script explains itself when an argument is missing", async () => {
  await expect(runScript(server, "staff", "add")).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining("PROJECT_ID add EMAIL"),
  });
});

test("an email with no account is told to register", async () => {
  await expect(run("add", "nessuno@tribunetta.test")).rejects.toThrow(
    "must register in the app first",
  );
});

test("removing an editor ends their staff Entitlement", async () => {
  const editor = await server.anEditor();

  await run("remove", editor.email);

  expect((await server.read(`roles/${editor.id}`)).role).toBe("reader");
  expect(await server.read(`entitlements/${editor.id}`)).toBeUndefined();
});

test("removing an editor says what they still hold", async () => {
  const editor = await server.anEditor();
  await aTeam(editor);

  expect(await run("remove", editor.email)).toContain(
    "competitions 0, matches 0, clubs 1, teams 1, players 0, grounds 0, columns 0",
  );
});

test("a departed editor's documents and assignments all move to a colleague", async () => {
  const departed = await server.anEditor();
  const heir = await server.anEditor();
  const desk = await server.anEditor();
  const league = await aLeague(departed);
  await league.aMatch();
  await aGemAbout(departed, await aPlayer(departed, league.teams.Aurora));
  const matchId = await (await aLeague(desk)).aMatch();
  await desk.call("newsroom.assignMatch", { matchId, assignees: { mediaOwnerId: departed.id } });
  await run("remove", departed.email);

  await run("move", departed.email, heir.email);

  expect(await run("remove", heir.email)).toContain(
    "competitions 1, matches 2, clubs 3, teams 3, players 1, grounds 0, columns 1",
  );
});

test("the documents of a deleted account move by its id", async () => {
  const departed = await server.anEditor();
  const heir = await server.anEditor();
  const teamId = await aTeam(departed);
  await server.context.auth.deleteUser(departed.id);

  await run("move", departed.id, heir.email);

  expect((await server.read(`teams/${teamId}`)).ownerId).toBe(heir.id);
});

test("documents move only to an editor", async () => {
  const editor = await server.anEditor();
  const reader = await server.aReader();

  await expect(run("move", editor.email, reader.email)).rejects.toThrow("is not an editor");
});
