import { phoneServices } from "./phoneServices.js";

test("NetInfo is told to poll no address", () => {
  const [{ reachabilityShouldRun }] = phoneServices.network.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
