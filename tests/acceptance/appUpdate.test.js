import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { FIRST_FORMAT } from "../../functions/domain/format.js";
import { aPhone, openTab, tap } from "../support/phone.js";
import { aGameToday } from "../support/pitch.js";

/** Until the returned spy is restored, the app's calls name the first release's format. */
function speakFirstFormat() {
  const realFetch = global.fetch;
  return jest.spyOn(global, "fetch").mockImplementation((url, request) => {
    if (typeof request?.body !== "string") return realFetch(url, request);
    const body = request.body.replace(/"format":\d+/, `"format":${FIRST_FORMAT}`);
    return realFetch(url, { ...request, body });
  });
}

let oldApp;

afterEach(() => oldApp.mockRestore());

test("a reader who only looks at scores is sent to the store when the app is too old", async () => {
  oldApp = speakFirstFormat();
  const phone = await aPhone();

  await tap("Aggiorna l'app");

  expect(Linking.openURL).toHaveBeenCalledWith(phone.services.storeUrl);
});

test("taps made in an app that is too old are sent after its update", async () => {
  const game = await aGameToday();
  oldApp = speakFirstFormat();
  const phone = await aPhone({ user: game.editor });
  await tap("Più tardi");
  await openTab("Redazione");
  await tap("Apri la console");
  await tap("Calcio d'inizio");
  await screen.findByText(/parte dopo l'aggiornamento dell'app/);

  await phone.killApp();
  oldApp.mockRestore();
  await phone.openApp();

  await waitFor(async () => expect((await game.readMatch()).status).toBe("live"));
});
