/** Makes a competition's next season, by default with the same teams, and gives it. */
export async function startNextSeason(server, editor, id, teamIds) {
  const { season, ...previous } = await server.read(`competitions/${id}`);
  const competitions = [{ id, teamIds: teamIds ?? previous.teamIds }];
  await editor.call("newsroom.startSeason", { season, competitions });

  const ended = await editor.call("newsroom.getSeasonEnd", { season });
  const { next } = ended.find((competition) => competition.id === id);
  return server.read(`competitions/${next.id}`);
}
