import { useState } from "react";
import { unpackSchedule } from "../../../functions/domain/competitions/matchdayList.js";
import { currentMatchday, matchdaysOf } from "../../../functions/domain/competitions/schedule.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Stack } from "../../components/Layout.js";
import { ScrollArea } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { QueryState } from "../../components/QueryState.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { ShareButton } from "../../components/sharing/ShareButton.js";
import { MatchdayStepper } from "../../football/competitions/MatchdayStepper.js";
import { scheduleSource } from "../../football/competitions/queries.js";
import { RestingTeam } from "../../football/competitions/RestingTeam.js";
import { formatRound } from "../../football/matches/labels.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { inListOrder } from "../../football/matches/inListOrder.js";
import { matchdaySource } from "../../football/matches/queries.js";
import { useFirestoreQuery, useLiveQuery } from "../../hooks/useFirestore.js";
import { useToday } from "../../hooks/useNow.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { space } from "../../theme/tokens.js";
import { formatLongDay } from "../../utils/dates.js";
import { CompetitionLinks } from "./CompetitionLinks.js";
import { MatchdayPoster } from "./MatchdayPoster.js";

const NO_MATCHES = {
  icon: "calendar-clear-outline",
  title: "Nessuna partita",
  sentence: "Il calendario non è ancora stato pubblicato.",
};

function ShareMatchdayButton({ matches }) {
  const [first] = matches;
  return (
    <ShareButton
      label="Condividi la giornata"
      text={`${first.competition.name}, ${formatRound(first)}`}
      path={`competizione/${first.competitionId}/${first.matchday}`}
      renderPoster={(format) => <MatchdayPoster matches={matches} format={format} />}
    />
  );
}

function Matchday({ competition, entries, firstMatchday, onRefresh }) {
  const today = useToday();
  const [chosen, setMatchday] = useState(firstMatchday);
  const matchdays = matchdaysOf(entries).map((entry) => entry.matchday);
  const matchday = matchdays.includes(chosen) ? chosen : currentMatchday(entries, today);
  const matches = useLiveQuery(matchdaySource(competition.id, matchday), { select: inListOrder });

  function renderMatch({ item: match, index }) {
    const opensADay = match.day !== matches.data[index - 1]?.day;
    return (
      <Stack gap={space.small}>
        {opensADay && <SectionLabel>{formatLongDay(match.day)}</SectionLabel>}
        <MatchRow match={match} />
      </Stack>
    );
  }

  return (
    <QueryList
      query={matches}
      onRefresh={onRefresh}
      header={
        <MatchdayStepper
          matchdays={matchdays}
          entries={entries}
          value={matchday}
          onChange={setMatchday}
        />
      }
      renderItem={renderMatch}
      empty={NO_MATCHES}
      footer={
        <>
          <RestingTeam competition={competition} entries={entries} matchday={matchday} />
          {matches.data?.length > 0 && <ShareMatchdayButton matches={matches.data} />}
          <CompetitionLinks competitionId={competition.id} />
        </>
      }
    />
  );
}

/** One whole matchday at a time, over however many days it is played. */
export function MatchdaysTab({ competition, firstMatchday }) {
  const refresh = useRefreshScreen();
  const schedule = useFirestoreQuery(scheduleSource(competition.id), { select: unpackSchedule });
  if (schedule.data?.length > 0) {
    return (
      <Matchday
        competition={competition}
        entries={schedule.data}
        firstMatchday={firstMatchday}
        onRefresh={refresh}
      />
    );
  }
  return (
    <ScrollArea onRefresh={refresh}>
      <QueryState query={schedule}>{() => <EmptyState {...NO_MATCHES} />}</QueryState>
    </ScrollArea>
  );
}
