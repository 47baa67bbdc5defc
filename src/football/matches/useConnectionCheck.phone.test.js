import { MINUTE } from "../../../functions/domain/time.js";
import { letTimePass, showLoneScreen } from "../../../tests/support/loneScreen.js";
import { checkConnection } from "../../lib/firestore.js";
import { useConnectionCheck } from "./useConnectionCheck.js";

jest.mock("../../lib/firestore.js");
jest.mock("./queries.js");

test.each([
  ["live", 2],
  ["finished", 0],
])("a screen with a %s match checks its connection %i times a minute", async (status, count) => {
  checkConnection.mockReset().mockResolvedValue(null);
  await showLoneScreen(function Screen() {
    return useConnectionCheck([{ status }]);
  });

  await letTimePass(MINUTE);

  expect(checkConnection).toHaveBeenCalledTimes(count);
});
