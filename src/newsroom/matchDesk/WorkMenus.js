import { PART_LABELS } from "../../../functions/domain/match/coverage.js";
import { resultLockOf } from "../../../functions/domain/match/resultEntry.js";
import { LinkRow, Menu } from "../desk/Menu.js";

export function PitchMenu({ match }) {
  const params = { matchId: match.id };
  const isFinished = match.status === "finished";
  return (
    <Menu label={PART_LABELS.ownerId}>
      <LinkRow icon="radio-outline" title="Console diretta" to="Console" params={params} />
      {resultLockOf(match) === null && (
        <LinkRow
          icon="keypad-outline"
          title={isFinished ? "Correggi il risultato" : "Inserisci il risultato"}
          to="ResultForm"
          params={params}
        />
      )}
      <LinkRow icon="people-outline" title="Distinte" to="Lineup" params={params} />
      {match.homeScore !== null && (
        <LinkRow icon="list-outline" title="Eventi e correzioni" to="MatchEvents" params={params} />
      )}
      {isFinished && (
        <LinkRow icon="time-outline" title="Minuti giocati" to="Minutes" params={params} />
      )}
    </Menu>
  );
}

export function ContentMenu({ match, editorId }) {
  const params = { matchId: match.id };
  const ownsReport = match.reportOwnerId === editorId;
  return (
    <Menu label="Contenuti">
      {ownsReport && (
        <LinkRow
          icon="newspaper-outline"
          title="Cronaca"
          subtitle={match.reportPublishedAt ? "Pubblicata" : "Non pubblicata"}
          to="ReportForm"
          params={params}
        />
      )}
      {ownsReport && (
        <LinkRow
          icon="star-half-outline"
          title="Pagelle"
          subtitle={match.hasRatings ? "Inserite" : "Nessun voto"}
          to="RatingsForm"
          params={params}
        />
      )}
      {match.mediaOwnerId === editorId && (
        <LinkRow icon="images-outline" title="Foto e video" to="MediaUpload" params={params} />
      )}
    </Menu>
  );
}
