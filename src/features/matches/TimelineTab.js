import { useNavigation } from "@react-navigation/native";
import { isCalledOff } from "../../../functions/domain/match/resultEntry.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { unpackTable } from "../../../functions/domain/standings/publicTable.js";
import { computeTable } from "../../../functions/domain/standings/table.js";
import { Card } from "../../components/Card.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { tableSource } from "../../football/competitions/queries.js";
import { FormChips } from "../../football/results/FormChips.js";
import { Crest } from "../../football/teams/Crest.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { countOf } from "../../utils/numbers.js";
import { Timeline } from "./Timeline.js";

function whyNothingHappened(match) {
  if (match.awarded) {
    const sentence = "Il risultato è stato deciso dal giudice sportivo.";
    return { icon: "document-text-outline", title: "Partita non disputata", sentence };
  }
  if (isCalledOff(match)) {
    const sentence = "L'avversaria della squadra ritirata riposa.";
    return { icon: "close-circle-outline", title: "Non si gioca", sentence };
  }
  if (match.status === "postponed") {
    const sentence = "La data del recupero comparirà qui appena sarà fissata.";
    return { icon: "calendar-outline", title: "Partita rinviata", sentence };
  }
  const sentence = match.competition.liveCovered
    ? "Gol e cartellini compariranno qui appena arrivano dal campo."
    : "Questa competizione non ha la diretta: il risultato arriva a fine partita.";
  return { icon: "time-outline", title: "Ancora nessun evento", sentence };
}

/** Where the two sides stand and their last results, once both have played. */
function MatchPreview({ match }) {
  const navigation = useNavigation();
  const { competitionId } = match;
  const competition = useFirestoreQuery(tableSource(competitionId), { select: unpackTable }).data;
  const table = competition ? computeTable(competition, competition.results) : [];
  const sides = SIDES.map((side) => {
    const team = teamOn(match, side);
    return { team, row: table.find(({ teamId }) => teamId === team.id) };
  });
  if (!sides.every(({ row }) => row?.played > 0)) return null;

  return (
    <Card list title="Come ci arrivano">
      {sides.map(({ team, row }) => (
        <ListRow
          key={team.id}
          role="link"
          leading={<Crest team={team} />}
          title={team.shortName}
          subtitle={`${row.position}° · ${countOf(row.points, "punto", "punti")}`}
          trailing={<FormChips form={row.form} />}
          onPress={() => navigation.navigate("Team", { teamId: team.id, competitionId })}
        />
      ))}
    </Card>
  );
}

/** `events` is the query of the match's events. */
export function TimelineTab({ match, events }) {
  if (match.homeScore === null) {
    return (
      <>
        {!match.awarded && <MatchPreview match={match} />}
        <EmptyState {...whyNothingHappened(match)} />
      </>
    );
  }
  if (events.data?.length === 0) {
    return (
      <EmptyState
        icon="football-outline"
        title="Nessun evento"
        sentence="Per questa partita non risultano gol né cartellini."
      />
    );
  }
  return (
    <QueryState query={events}>{(data) => <Timeline match={match} events={data} />}</QueryState>
  );
}
