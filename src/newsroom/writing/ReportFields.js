import { formatMinute } from "../../../functions/domain/match/clock.js";
import { isWhistle, publicTimelineOf } from "../../../functions/domain/match/events.js";
import { sideOf, teamOn } from "../../../functions/domain/match/sides.js";
import { playersNamedIn } from "../../../functions/domain/writing/report.js";
import { ListRow } from "../../components/ListRow.js";
import { ReportArticle } from "../../football/articles/ReportArticle.js";
import { EventIcon } from "../../football/matches/EventIcon.js";
import { eventLabelOf } from "../../football/matches/labels.js";
import { useKeptMatch } from "../coveredMatch/useKeptMatch.js";
import { Menu } from "../desk/Menu.js";
import { ArticleFields, ProseField } from "./ArticleFields.js";

/** Goals and cards, so that the writer need not leave the text to check a name or a minute. */
function Notebook({ match, record }) {
  const events = publicTimelineOf(record).filter((event) => !isWhistle(event));
  return (
    <Menu label="Il taccuino">
      {events.map((event) => (
        <ListRow
          key={event.id}
          leading={<EventIcon event={event} />}
          title={`${formatMinute(event)} ${event.playerName ?? "Giocatore non indicato"}`.trim()}
          subtitle={`${eventLabelOf(event)} · ${teamOn(match, sideOf(match, event.teamId)).name}`}
        />
      ))}
    </Menu>
  );
}

export function ReportFields({ id: matchId }) {
  const { state } = useKeptMatch(matchId);
  return (
    <>
      <ArticleFields />
      <ProseField
        name="analysis"
        label="Analisi"
        hint="Facoltativa: moduli, mosse e chiavi della partita."
      />
      {state && <Notebook {...state} />}
    </>
  );
}

export function ReportPreview({ id: matchId, article }) {
  const { state } = useKeptMatch(matchId);
  const players = state ? playersNamedIn(state.record) : [];
  return <ReportArticle article={{ ...article, players }} />;
}
