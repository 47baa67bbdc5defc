import { useState } from "react";
import { saturdayFor } from "../../../functions/domain/match/weekend.js";
import { addDays } from "../../../functions/domain/time.js";
import { Card } from "../../components/Card.js";
import { QueryState } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { WeekendStepper } from "../../football/matches/WeekendStepper.js";
import { SAFETY_REFETCH, useLiveQuery } from "../../hooks/useFirestore.js";
import { useToday } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { clubMatchesSource } from "./queries.js";

function Matches({ matches }) {
  if (matches.length === 0) {
    return (
      <Card>
        <Text color={colors.secondary} align="center">
          Nessuna squadra gioca in questo weekend.
        </Text>
      </Card>
    );
  }
  return matches.map((match) => <MatchRow key={match.id} match={match} showDay showCompetition />);
}

/** The matches of some teams, a weekend at a time. */
export function ClubWeekend({ teams }) {
  const [weeksAhead, setWeeksAhead] = useState(0);
  const saturday = addDays(saturdayFor(useToday()), 7 * weeksAhead);
  const teamIds = teams.map(({ id }) => id);
  const query = useLiveQuery(clubMatchesSource(teamIds, saturday), SAFETY_REFETCH);
  const moveBy = (weeks) => setWeeksAhead(weeksAhead + weeks);

  return (
    <>
      <WeekendStepper saturday={saturday} onMove={moveBy} />
      <QueryState query={query}>{(matches) => <Matches matches={matches} />}</QueryState>
    </>
  );
}
