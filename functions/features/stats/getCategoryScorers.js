import { parseInput, seasonSchema, z } from "../../domain/schema.js";
import { topScorersOf } from "../../domain/stats/leaderboard.js";
import { categorySchema } from "../../domain/teams/categories.js";
import { readCategoryScorers } from "../../storage/leaderboards/read.js";

const inputSchema = z.object({ season: seasonSchema, category: categorySchema });

/** Free, as each girone's own scorers are. */
export async function getCategoryScorers({ db }, request) {
  return topScorersOf(await readCategoryScorers(db, parseInput(inputSchema, request.data)));
}
