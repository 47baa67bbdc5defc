import { readStandings } from "../../dev/readStandings.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { aMigratedServer } from "../support/formats.js";
import { edit } from "../support/forms.js";
import { aLeague, aLineup, aPlayer, aResult, send } from "../support/league.js";
import { aHomeWinBy } from "../support/playedMatches.js";
import { startNextSeason } from "../support/seasons.js";
import { aServer } from "../support/server.js";

let server;
let editor;
let league;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor);
});

const changeRules = (rules) => edit(server, editor, "Competition", league.id, rules);

describe("a team that withdraws", () => {
  const withdrawBorgo = () =>
    changeRules({ exclusions: [{ teamId: league.teams.Borgo, reason: "withdrawn" }] });
  const voidReasonOf = async (matchId) => (await server.read(`matches/${matchId}`)).voidReason;

  test("voids its own matches and no other", async () => {
    const matchIds = [await league.aMatch(), await league.aMatch("Aurora", "Colle")];

    await withdrawBorgo();

    expect(await Promise.all(matchIds.map(voidReasonOf))).toEqual(["withdrawn", null]);
  });

  test("voids its results in the feed, and leaves nothing to recount", async () => {
    const matchId = await league.aMatch();
    await send(editor, matchId, aResult(4, 0));

    await withdrawBorgo();

    expect((await server.read(`feed/result-${matchId}`)).match.voidReason).toBe("withdrawn");
    expect(await findDifferences(server.db)).toEqual([]);
  });

  test("takes a win from its opponent's players, and no goal", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    const matchId = await league.aMatch();
    await send(editor, matchId, aLineup("home", [playerId]), aHomeWinBy(playerId, 4));

    await withdrawBorgo();

    const { matches } = await server.read(`playerStats/${playerId}`);
    expect(matches[matchId].tally.goals).toBe(4);
    expect(matches[matchId].tally.wins).toBeFalsy();
  });

  test("voids a match that is entered later", async () => {
    await withdrawBorgo();

    expect(await voidReasonOf(await league.aMatch())).toBe("withdrawn");
  });

  test("gets its matches back if that was a mistake", async () => {
    const matchId = await league.aMatch();
    await withdrawBorgo();

    await changeRules({ exclusions: [] });

    expect(await voidReasonOf(matchId)).toBeNull();
  });

  test("in format 1 has void matches after the migration", async () => {
    server = await aMigratedServer(1);

    expect(await voidReasonOf("fonte-torre")).toBe("withdrawn");
  });
});

describe("a draw of lots", () => {
  beforeEach(() => {
    const teamIds = [league.teams.Borgo, league.teams.Aurora];
    return changeRules({ tieOrders: [{ reason: "lots", teamIds }] });
  });

  test("orders the stored table", async () => {
    const { table } = await readStandings(server.db, league.id);

    const { Aurora, Borgo, Colle } = league.teams;
    expect(table.map(({ teamId }) => teamId)).toEqual([Borgo, Aurora, Colle]);
  });

  test("does not carry over into the next season", async () => {
    const { id } = await startNextSeason(server, editor, league.id);

    expect((await server.read(`competitions/${id}`)).tieOrders).toEqual([]);
  });
});
