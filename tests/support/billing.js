import { standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { aShopper } from "../../dev/standIns/store/shopper.js";
import { requireEntitlement } from "../../functions/lib/guards.js";
import { aLeague, aLineup, aPlayer, aResult, send } from "./league.js";

export const STORE_URL = `${standInsUrlOf(TEST_SUITE)}/store`;

export const shopper = aShopper(STORE_URL);

/** Whether the gate of all locked content lets this user through. */
export async function hasAccess(context, user) {
  try {
    await requireEntitlement(context, { auth: { uid: user.id } });
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}

/** A finished match in which Mario Rossi was rated 8,5. */
export async function aRatedMatch(editor) {
  const league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  const playerId = await aPlayer(editor, league.teams.Aurora);
  const matchId = await league.aMatch();
  await send(editor, matchId, aLineup("home", [playerId]), aResult(0, 0));
  await editor.call("reports.saveRatings", { matchId, ratings: { [playerId]: 8.5 } });
  return { matchId, link: `tribunetta://partita/${matchId}` };
}
