import { DAY } from "../../functions/domain/time.js";
import { setRole, syncRoleClaim } from "../../functions/features/accounts/roles.js";
import { aServer } from "../support/server.js";

const server = aServer();
const { context } = server;
const CONFIRMED = { confirmed: true };

async function loginOf({ id }) {
  const { users } = await context.auth.getUsers([{ uid: id }]);
  return users[0];
}

test("the role's trigger puts the editor claim into the token", async () => {
  const editor = await server.anEditor();

  await syncRoleClaim(context, { params: { userId: editor.id } });

  expect((await loginOf(editor)).customClaims).toEqual({ role: "editor" });
});

test("a trigger that arrives after the role was removed does not grant it", async () => {
  const editor = await server.anEditor();
  await setRole(context, editor.id, "reader");

  await syncRoleClaim(context, { params: { userId: editor.id } });

  expect((await loginOf(editor)).customClaims).toEqual({ role: "reader" });
});

test("an action that does not exist is refused", async () => {
  await expect(server.stranger.call("accounts.constructor")).rejects.toMatchObject({
    code: "unimplemented",
  });
});

describe("deleting an account", () => {
  test("is safe to run again", async () => {
    const reader = await server.aSubscriber();

    await reader.call("accounts.deleteAccount", CONFIRMED);
    await reader.call("accounts.deleteAccount", CONFIRMED);

    expect(await loginOf(reader)).toBeUndefined();
    expect(await server.read(`entitlements/${reader.id}`)).toBeUndefined();
  });

  test("is refused to a stranger", async () => {
    await expect(server.stranger.call("accounts.deleteAccount", CONFIRMED)).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });

  test("is refused to an editor, whose documents would have no owner", async () => {
    const editor = await server.anEditor();

    await expect(editor.call("accounts.deleteAccount", CONFIRMED)).rejects.toThrow(
      "Fai parte della redazione",
    );
  });
});

describe("a guest's pass", () => {
  let guest;
  let reader;
  let pass;

  beforeEach(async () => {
    [guest, reader] = await Promise.all([server.aGuest(), server.aReader()]);
    pass = await guest.call("accounts.issueGuestPass");
  });

  test("lets an account adopt the guest, whose login goes", async () => {
    await reader.call("accounts.adoptGuest", pass);

    expect(await loginOf(guest)).toBeUndefined();
  });

  test("is kept for 400 days", async () => {
    const { expiresAt } = await server.read(`guestPasses/${guest.id}`);

    expect(Math.round((expiresAt.toMillis() - Date.now()) / DAY)).toBe(400);
  });

  test("is replaced by the guest's next", async () => {
    await guest.call("accounts.issueGuestPass");

    await expect(reader.call("accounts.adoptGuest", pass)).rejects.toThrow("non sono più");
  });

  test("with a wrong secret adopts nobody", async () => {
    await expect(
      reader.call("accounts.adoptGuest", { ...pass, secret: "guessed" }),
    ).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("is void once the guest has registered", async () => {
    await context.auth.updateUser(guest.id, { email: "registrato@tribunetta.test" });

    await expect(reader.call("accounts.adoptGuest", pass)).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("is not issued to a registered account", async () => {
    await expect(reader.call("accounts.issueGuestPass")).rejects.toThrow("già registrato");
  });
});
