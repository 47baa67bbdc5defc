import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";
import { getReactNativePersistence, signInWithEmailAndPassword } from "firebase/auth";
import { Linking } from "react-native";
import App from "../../App.js";
import { createEmulatedFirebase } from "../../dev/emulatedFirebase.js";
import { LOOPBACK, standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { createFakeBilling } from "../../dev/fakeBilling.js";
import { createFakePush } from "../../dev/fakePush.js";
import { phoneServices } from "../../src/services/phoneServices.js";
import { aProxy } from "./proxy.js";
import { randomId } from "./league.js";
import { aStorage } from "./storage.js";

export const LINK_URL = "https://link.tribunetta.test";

const STAND_INS_URL = standInsUrlOf(TEST_SUITE);
// With an empty cache, the first opening also compiles the app and React Native.
const OPENING = { timeout: 240_000 };
const phones = [];
const realNow = Date.now;

afterEach(async () => {
  Date.now = realNow;
  for (const phone of phones.splice(0)) await phone.throwAway();
});

/**
 * A phone with the whole app open on it. `user` is signed in first, `link` is the address that
 * starts the app, `signal` is what it starts with, and `services` replaces some of what is handed to
 * it. Dialogs are agreed to, or given their first option, unless a test says otherwise through
 * `phone.services.dialogs`.
 */
export async function aPhone({
  user,
  link,
  signal,
  services: replacements,
  suite = TEST_SUITE,
} = {}) {
  const proxy = await aProxy(suite);
  const storage = aStorage();
  const dialogs = {
    confirm: jest.fn(async () => true),
    choose: jest.fn(async ({ options }) => options[0].value),
    shareText: jest.fn(async () => {}),
  };
  const appName = randomId();
  const persistence = getReactNativePersistence(storage);
  let view = null;

  function createServices() {
    const connection = { projectId: suite.projectId, host: LOOPBACK, ports: proxy.ports };
    return {
      ...phoneServices,
      storage,
      dialogs,
      logger: { ...phoneServices.logger },
      network: proxy.network,
      firebase: createEmulatedFirebase({ ...connection, persistence, appName }),
      billing: createFakeBilling({ url: `${STAND_INS_URL}/store`, storage }),
      push: createFakePush({ url: `${STAND_INS_URL}/push`, storage }),
      linkUrl: LINK_URL,
      legalLinks: { terms: `${STAND_INS_URL}/terms`, privacy: `${STAND_INS_URL}/privacy` },
      storeUrl: `${STAND_INS_URL}/store/app`,
      gallery: replacements?.files?.gallery,
      ...replacements,
    };
  }

  const phone = {
    storage,
    services: null,
    setSignal: (signal) => act(async () => proxy.setSignal(signal)),
    silenceListeners: proxy.silenceListeners,

    async openApp(start = {}) {
      phone.services = createServices();
      const { auth } = phone.services.firebase;
      if (start.user) await signInWithEmailAndPassword(auth, start.user.email, start.user.password);
      if (start.signal) proxy.setSignal(start.signal);
      Linking.getInitialURL.mockResolvedValue(start.link ?? null);
      view = render(<App services={phone.services} />);
      await screen.findByTestId("tab-Profilo", { includeHiddenElements: true }, OPENING);
    },

    async killApp() {
      if (!view) return;
      // Under Jest a killed app's reads go on, and fail as its Firebase shuts down.
      phone.services.logger.error = () => {};
      view.unmount();
      view = null;
      await proxy.endApp(() => deleteApp(phone.services.firebase.auth.app));
    },

    async restartApp(start) {
      await phone.killApp();
      await phone.openApp(start);
    },

    async throwAway() {
      await phone.killApp();
      proxy.close();
    },
  };

  phones.push(phone);
  await phone.openApp({ user, link, signal });
  return phone;
}

/** Sets the phone's clock ahead or behind until the test ends. The server's stays right. */
export function movePhoneClock(milliseconds) {
  Date.now = () => realNow() + milliseconds;
}

function isOnScreen(element) {
  return element.parent ? isOnScreen(element.parent) : element === screen.UNSAFE_root;
}

// A screen can be drawn anew while a query returns, and an element that is gone takes no event.
async function actOn(find, fire) {
  let element = await find();
  while (!isOnScreen(element)) element = await find();
  await act(async () => {
    fire(element);
  });
}

/** Waits for a control with this label or text to be usable, then presses it. */
export async function tap(name, role = "button") {
  await actOn(() => screen.findByRole(role, { name, disabled: false }), fireEvent.press);
}

export async function tapEach(...names) {
  for (const name of names) await tap(name);
}

export async function openTab(label) {
  const tab = await screen.findByTestId(`tab-${label}`);
  await act(async () => {
    fireEvent.press(tab);
  });
}

export async function type(label, text) {
  await actOn(
    () => screen.findByLabelText(label),
    (input) => fireEvent.changeText(input, text),
  );
}

export async function untilGone(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
