import { disableNetwork, enableNetwork, getDocsFromServer, onSnapshot } from "firebase/firestore";
import { SECOND } from "../../functions/domain/time.js";
import { Unreachable } from "./errors.js";
import { listenToServer, networkSwitchOf, readFromServer } from "./firestore.js";

jest.mock("firebase/firestore");
jest.useFakeTimers();

test("a read that is never answered fails after 15 seconds, so no spinner lasts for ever", async () => {
  getDocsFromServer.mockReturnValue(new Promise(() => {}));

  const read = readFromServer({ type: "query" });
  jest.advanceTimersByTime(15 * SECOND);

  await expect(read).rejects.toBeInstanceOf(Unreachable);
});

test("the empty list that Firestore gives a listener offline is ignored", () => {
  const onData = jest.fn();
  listenToServer({ type: "query" }, onData);
  const [, , onNext] = onSnapshot.mock.lastCall;

  onNext({ docs: [], metadata: { fromCache: true } });

  expect(onData).not.toHaveBeenCalled();
});

test("Firestore's network is switched only when the signal changes", () => {
  const switchNetwork = networkSwitchOf({});

  for (const isOnline of [true, false, false, true, true]) switchNetwork(isOnline);

  // Once as the signal goes, and once to start afresh as it returns.
  expect(disableNetwork).toHaveBeenCalledTimes(2);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
