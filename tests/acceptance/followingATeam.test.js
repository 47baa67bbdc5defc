import { screen, waitFor } from "@testing-library/react-native";
import { followIdOf, newFollow } from "../../functions/domain/alerts/follow.js";
import { DAY, HOUR } from "../../functions/domain/time.js";
import { commitInBatches } from "../../functions/lib/commit.js";
import { backend } from "../support/backend.js";
import { aClub, aFollowerOf, followFirst, search } from "../support/club.js";
import { follow } from "../support/follows.js";
import { anEvent, aPlayer, aResult, randomId, send } from "../support/league.js";
import { aPhone, openTab, tap, untilGone } from "../support/phone.js";
import { savedCacheOf } from "../support/storage.js";

let editor;
let club;
let resultCard;

beforeAll(async () => {
  editor = await backend.anEditor();
  club = await aClub(editor);
  await send(editor, await club.aMatchIn(-3 * DAY), aResult(2, 1));
  resultCard = { name: new RegExp(`^Risultato: ${club.name} 2–1 Borgo`) };
});

test("a reader follows a team, and its next match appears on Home", async () => {
  await aPhone();

  await followFirst(club);
  await tap("Non ora");
  await tap("Indietro");

  expect(await screen.findByRole("button", club.nextMatchRow)).toBeOnTheScreen();
});

test("one more follow brings its past results to Home at once", async () => {
  await aPhone({ user: await aFollowerOf(await aClub(editor)) });
  await screen.findByText("Ancora nessuna notizia");

  await tap("Cerca");
  await search(club.name);
  await tap(`Segui Coppa ${club.name}`);
  await tap("Non ora");
  await tap("Indietro");

  expect(await screen.findByRole("button", resultCard)).toBeOnTheScreen();
});

test("among a hundred follows, a result that several share is shown once", async () => {
  const reader = await aFollowerOf(club);
  await follow(backend, reader, "competition", club.league.id);
  await commitInBatches(backend, Array.from({ length: 98 }), ({ writer }) => {
    const target = { id: randomId(), teamId: club.id };
    const stored = newFollow({ userId: reader.id, targetType: "player", target, now: Date.now() });
    writer.set(backend.db.doc(`follows/${followIdOf(stored)}`), stored);
  });

  await aPhone({ user: reader });

  expect(await screen.findAllByRole("button", resultCard)).toHaveLength(1);
});

test("a live match on Home becomes a result at the final whistle", async () => {
  const playing = await aClub(editor);
  const matchId = await playing.aMatchIn(0);
  await send(editor, matchId, { type: "start" });
  await aPhone({ user: await aFollowerOf(playing) });
  await screen.findByText("0–0");

  await send(editor, matchId, anEvent("goal", playing.id), { type: "finish" });

  expect(await screen.findByRole("button", { name: /^Risultato: .* 1–0 Borgo/ })).toBeOnTheScreen();
  await untilGone("In campo ora");
});

test("a result entered while Home is open takes the place of the next match, with no alerts", async () => {
  const playing = await aClub(editor);
  const matchId = await playing.aMatchIn(-2 * HOUR);
  await aPhone({ user: await aFollowerOf(playing) });
  await screen.findByText("Ancora nessuna notizia");
  const playedRow = await screen.findByRole("button", playing.nextMatchRow);

  await send(editor, matchId, aResult(3, 0));

  expect(await screen.findByRole("button", { name: /^Risultato: .* 3–0 Borgo/ })).toBeOnTheScreen();
  await waitFor(() => expect(playedRow).not.toBeOnTheScreen());
});

test("a followed league's live matches beyond the first four are one tap away", async () => {
  const playing = await aClub(editor);
  for (let count = 0; count < 5; count += 1) {
    await send(editor, await playing.aMatchIn(0), { type: "start" });
  }
  const reader = await backend.aReader();
  await follow(backend, reader, "competition", playing.league.id);
  await aPhone({ user: reader });

  await tap("Mostra tutte");

  await waitFor(() => expect(screen.getAllByText("0–0").length).toBe(5));
});

test("a follow's switch is stored", async () => {
  const reader = await aFollowerOf(club);
  await aPhone({ user: reader });

  await tap(/^Chi seguo/);
  await tap(`Notifiche di ${club.name}`);
  await tap("Gol", "switch");

  await waitFor(async () => {
    const { notify } = await backend.read(`follows/${reader.id}:team:${club.id}`);
    expect(notify).toEqual({
      change: true,
      start: true,
      goal: false,
      final: true,
      report: true,
      photos: true,
    });
  });
});

test("ending the last follow brings the prompt back", async () => {
  await aPhone({ user: await aFollowerOf(club) });

  await tap(/^Chi seguo/);
  await tap(`Non seguire più ${club.name}`);
  await tap("Indietro");

  expect(await screen.findByText("Per chi fai il tifo?")).toBeOnTheScreen();
});

test("followed items open under the offline banner after a restart with no signal", async () => {
  const phone = await aPhone({ user: await aFollowerOf(club) });
  for (const saved of ['"kind":"result"', '"status":"scheduled"']) {
    await waitFor(() => expect(savedCacheOf(phone.storage)).toContain(saved));
  }

  await phone.setSignal("none");
  await phone.restartApp();

  expect(await screen.findByRole("button", resultCard)).toBeOnTheScreen();
  expect(await screen.findByRole("button", club.nextMatchRow)).toBeOnTheScreen();
  expect(await screen.findByText("Sei offline · dati aggiornati poco fa")).toBeOnTheScreen();
});

test("offline, follows are read-only", async () => {
  const phone = await aPhone({ user: await aFollowerOf(club) });
  await tap(/^Chi seguo/);
  await screen.findByLabelText(`Non seguire più ${club.name}`);
  await phone.setSignal("none");

  await tap(`Non seguire più ${club.name}`);

  expect(await screen.findByText(/potrai cambiare chi segui/)).toBeOnTheScreen();
});

test("a followed player who is hidden has initials at the next look", async () => {
  const lastName = `Z${randomId()}`;
  const playerId = await aPlayer(editor, club.id, { firstName: "Tancredi", lastName });
  const reader = await backend.aReader();
  await follow(backend, reader, "player", playerId);
  await aPhone({ user: reader });
  await screen.findByText(`Tancredi ${lastName}`);
  await openTab("Profilo");

  await editor.call("newsroom.setPlayerHidden", { playerId, hidden: true });
  await openTab("Home");

  expect(await screen.findByText("T. Z.")).toBeOnTheScreen();
});
