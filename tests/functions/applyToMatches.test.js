import { aLeague, aResult, randomId } from "../support/league.js";
import { aServer } from "../support/server.js";

test("of results sent together, only that of another editor's match is not stored", async () => {
  const server = aServer();
  const [editor, colleague] = await Promise.all([server.anEditor(), server.anEditor()]);
  const ownId = await (await aLeague(editor)).aMatch();
  const otherId = await (await aLeague(colleague, { name: "Coppa" })).aMatch();
  const matches = [otherId, ownId].map((matchId) => ({
    matchId,
    commands: [{ id: randomId(), ...aResult(2, 1) }],
  }));

  const reply = await editor.call("matches.applyToMatches", { matches });

  expect(reply).toEqual({ appliedIds: [ownId] });
  expect(await server.read(`matches/${ownId}`)).toMatchObject({ homeScore: 2, awayScore: 1 });
  expect(await server.read(`matches/${otherId}`)).toMatchObject({ status: "scheduled" });
});
