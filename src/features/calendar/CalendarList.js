import { QueryState } from "../../components/QueryState.js";
import { RestingTeam } from "../../football/competitions/RestingTeam.js";
import { MatchList } from "../../football/matches/MatchList.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { EmptyDay } from "./EmptyDay.js";

export function CalendarList({ calendar }) {
  const { query, competition, schedule } = calendar;
  const refresh = useRefreshScreen();
  // The note closes the list, so it is about the last matchday shown. Nobody rests from a recovery.
  const lastMatch = query.data?.filter((match) => !match.isRecovery).at(-1);

  return (
    <MatchList
      query={query}
      onRefresh={refresh}
      ListEmptyComponent={
        <QueryState query={query}>{() => <EmptyDay calendar={calendar} />}</QueryState>
      }
      footer={
        competition &&
        lastMatch && (
          <RestingTeam
            competition={competition}
            schedule={schedule}
            matchday={lastMatch.matchday}
          />
        )
      }
    />
  );
}
