import { tourAccounts } from "./accounts.js";
import { tourCorrespondents } from "./correspondents.js";
import { tourDiscipline } from "./discipline.js";
import { tourDuplicates } from "./duplicates.js";
import { tourInbox } from "./inbox.js";
import { tourMatch } from "./match.js";
import { tourNewsroom } from "./newsroom.js";
import { tourShop } from "./shop.js";
import { tourWriting } from "./writing.js";

/**
 * Makes a valid call to every action of the server, on the first league of a stored `region`. The
 * benchmark times these calls, and the bad-input test spoils them. `users` are `desk`, who owns
 * the region, a `colleague`, a `subscriber`, a `reader` and a `guest`.
 */
export async function tourEveryAction({ region, users, standInsUrl }) {
  const [competition] = region.competitions;
  const played = region.matches.find(({ match }) => match.status === "finished");
  const { clubId } = region.teams.find(({ id }) => id === played.match.homeTeamId);
  const scene = { ...users, competition, ...played, clubId, standInsUrl };

  for (const tour of [
    tourShop,
    tourWriting,
    tourInbox,
    tourMatch,
    tourDiscipline,
    tourCorrespondents,
    tourDuplicates,
    tourNewsroom,
    tourAccounts,
  ])
    await tour(scene);
}
