import { PART_LABELS } from "../../../functions/domain/match/coverage.js";
import { resultLockOf } from "../../../functions/domain/match/resultEntry.js";
import { colors } from "../../theme/tokens.js";
import { capitalize } from "../../utils/dates.js";
import { oneOfKindOf } from "../coveredMatch/describe.js";
import { useKeptMatch } from "../coveredMatch/useKeptMatch.js";
import { useToday } from "../../hooks/useNow.js";
import { LinkRow, Menu } from "../desk/Menu.js";

export function PitchMenu({ match }) {
  const today = useToday();
  const params = { matchId: match.id };
  const isFinished = match.status === "finished";
  const { state } = useKeptMatch(match.id);
  const doubled = state?.record.doubledEvents[0];
  return (
    <Menu label={PART_LABELS.ownerId}>
      {doubled && (
        <LinkRow
          icon="help-circle-outline"
          color={colors.amber}
          title={`${capitalize(oneOfKindOf(doubled))} o due?`}
          subtitle={`Due telefoni hanno inserito ${oneOfKindOf(doubled)} insieme`}
          to="MatchEvents"
          params={params}
        />
      )}
      <LinkRow icon="radio-outline" title="Console diretta" to="Console" params={params} />
      {resultLockOf(match, today) === null && (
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

export function HistoryMenu({ match }) {
  return (
    <Menu>
      <LinkRow
        icon="git-commit-outline"
        title="Cronologia"
        subtitle="Chi ha cambiato che cosa, e come tornare indietro"
        to="MatchHistory"
        params={{ matchId: match.id }}
      />
    </Menu>
  );
}
