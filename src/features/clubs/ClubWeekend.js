import { useState } from "react";
import { addDays } from "../../../functions/domain/time.js";
import { IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { QueryState } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { SAFETY_REFETCH, useLiveQuery } from "../../hooks/useFirestore.js";
import { useToday } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { partsOfDay } from "../../utils/dates.js";
import { clubMatchesSource } from "./queries.js";
import { saturdayFor } from "./weekend.js";

/** "17–18 ottobre", or "31 ottobre – 1 novembre" */
function formatWeekend(saturday) {
  const [first, last] = [saturday, addDays(saturday, 1)].map(partsOfDay);
  if (first.month === last.month) return `${first.day}–${last.day} ${last.month}`;
  return `${first.day} ${first.month} – ${last.day} ${last.month}`;
}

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
  const moveBy = (weeks) => () => setWeeksAhead(weeksAhead + weeks);

  return (
    <>
      <Row gap={0}>
        <IconButton repeats icon="chevron-back" label="Weekend precedente" onPress={moveBy(-1)} />
        <Stack grow>
          <Text variant="cardTitle" role="heading" align="center">
            {formatWeekend(saturday)}
          </Text>
        </Stack>
        <IconButton repeats icon="chevron-forward" label="Weekend successivo" onPress={moveBy(1)} />
      </Row>
      <QueryState query={query}>{(matches) => <Matches matches={matches} />}</QueryState>
    </>
  );
}
