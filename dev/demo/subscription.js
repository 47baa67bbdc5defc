import { standInsUrlOf } from "../emulators/suites.js";
import { aShopper } from "../standIns/store/shopper.js";

export async function addDemoSubscription({ suite, users }) {
  await aShopper(`${standInsUrlOf(suite)}/store`).buy(users.subscriber, "yearly");
}
