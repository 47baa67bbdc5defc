import { screen } from "@testing-library/react-native";
import { firstYearOf, seasonOf } from "../../functions/domain/time.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { search } from "../support/club.js";
import { kickoffIn } from "../support/follows.js";
import { aCurrentLeague, aTeam } from "../support/league.js";
import { openDesk } from "../support/newsroom.js";
import { aPhone, openTab, tap, tapEach, type, untilGone } from "../support/phone.js";

let desk, name, clubId;

beforeEach(async () => {
  desk = await backend.anEditor();
  name = aUniqueWord();
  clubId = await aTeam(desk, { name });
});

async function searchFromHome(text) {
  await tap("Scegli chi seguire");
  await search(text);
}

test("a parent finds a side by its club and its birth year", async () => {
  await aTeam(desk, { name, clubId, category: "u15" });
  await aPhone();

  await searchFromHome(`ASD ${name} ${firstYearOf(seasonOf(Date.now())) - 14}`);

  await screen.findByRole("button", { name: `Segui ${name}` });
  expect(await screen.findByText("Under 15")).toBeOnTheScreen();
});

describe("a club that a signed-out reader finds", () => {
  beforeEach(async () => {
    const youth = { category: "u15", teamNames: [name, "Borgo"], clubIds: { [name]: clubId } };
    await (await aCurrentLeague(desk, youth)).aMatch(name, "Borgo", kickoffIn(0));
    await aPhone();
    await searchFromHome(name);
    await tap(/Tutte le squadre/);
  });

  test("shows its teams' weekend", async () => {
    const match = { name: new RegExp(`^${name} – Borgo`) };

    expect(await screen.findByRole("button", match)).toBeOnTheScreen();
  });

  test("has all its teams followed in one tap", async () => {
    await tapEach("Segui tutte le squadre", "Non ora");

    expect(await screen.findByText(/Segui già tutte le squadre/)).toBeOnTheScreen();
  });
});

test("a club that the desk has given a new name is still found by its old one", async () => {
  await aPhone({ user: desk });
  await openDesk("Squadre", name);
  await tapEach("Società", "Nuovo nome");
  await type("Nuovo nome", "Nuova Alba");
  await tap("Salva");
  await untilGone("Salva");
  await tapEach("Indietro", "Indietro");
  await openTab("Home");

  await searchFromHome(name);

  expect((await screen.findAllByText("Nuova Alba"))[0]).toBeOnTheScreen();
});
