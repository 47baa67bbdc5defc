import { appearancesOf } from "../../functions/domain/match/pitch.js";
import { randomId } from "../newsroomCalls.js";

const TEXT = { title: "Una domenica di gol", body: "La partita si decide nella ripresa." };

const aForm = (id, fields) => ({ id, version: 0, formId: randomId(), fields });

export async function tourWriting({ desk, subscriber, competition, match, record }) {
  const matchId = match.id;
  const playerIds = appearancesOf({ match, record })
    .map(({ playerId }) => playerId)
    .slice(0, 6);
  await desk.call("reports.saveRatings", {
    matchId,
    ratings: { [playerIds[0]]: 9.5 },
    comments: { [playerIds[0]]: "Para tutto." },
  });
  await subscriber.call("reports.getRatings", { matchId });

  const report = aForm(matchId, TEXT);
  await desk.call("reports.saveReport", report);
  await desk.call("reports.getReportDraft", { id: matchId });
  await desk.call("reports.publishReport", report);
  await subscriber.call("reports.getReport", { matchId });
  await desk.call("reports.withdrawReport", { id: matchId });

  const analysis = aForm(match.homeTeamId, { body: TEXT.body });
  await desk.call("reports.saveAnalysis", analysis);
  await desk.call("reports.getAnalysisDraft", { id: analysis.id });
  await desk.call("reports.publishAnalysis", analysis);
  await desk.call("reports.withdrawAnalysis", { id: analysis.id });

  const { id: competitionId, category, season } = competition;
  const filing = { competitionId, category, season, matchday: match.matchday };
  const column = aForm(randomId(), { kind: "top5plus1", ...filing, ...TEXT, playerIds });
  await desk.call("columns.suggestPlayers", filing);
  await desk.call("columns.findMisfits", { ...filing, playerIds });
  await desk.call("columns.save", column);
  await desk.call("columns.getDraft", { id: column.id });
  await desk.call("columns.publish", column);
  await desk.call("columns.listMine", { after: { savedAt: Date.now(), id: column.id } });
  await desk.call("columns.withdraw", { id: column.id });
  await desk.call("columns.remove", { id: column.id });
}
