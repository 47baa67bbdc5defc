import { useNavigation } from "@react-navigation/native";
import { isToBePlayed } from "../../../functions/domain/match/resultEntry.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { unpackTable } from "../../../functions/domain/standings/publicTable.js";
import { computeTable } from "../../../functions/domain/standings/table.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { tableSource } from "../../football/competitions/queries.js";
import { SuspensionsCard } from "../../football/discipline/SuspensionsCard.js";
import { FormChips } from "../../football/results/FormChips.js";
import { formatPosition } from "../../football/results/labels.js";
import { Crest } from "../../football/teams/Crest.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { countOf } from "../../utils/numbers.js";
import { useEntitlement } from "../billing/useEntitlement.js";
import { useLockedQuery } from "../billing/useLockedQuery.js";
import { MeetingsCard } from "./MeetingsCard.js";

/** Where the two sides stand and their last results, once both have played. */
function FormCard({ match }) {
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
          subtitle={`${formatPosition(row.position)} · ${countOf(row.points, "punto", "punti")}`}
          trailing={<FormChips form={row.form} />}
          onPress={() => navigation.navigate("Team", { teamId: team.id, competitionId })}
        />
      ))}
    </Card>
  );
}

function OpponentLink({ match }) {
  const navigation = useNavigation();
  const { isSubscribed } = useEntitlement();
  return (
    <Card list>
      <ListRow
        icon={isSubscribed ? "clipboard-outline" : "lock-closed-outline"}
        title="L'avversario"
        subtitle="Formazioni, squalificati e numeri"
        onPress={() => navigation.navigate("Opponent", { matchId: match.id })}
      />
    </Card>
  );
}

/** For subscribers, a card for each side that has someone banned from the match or warned. */
function MatchSuspensions({ match }) {
  const { id: matchId, competitionId, teamIds } = match;
  const { data, error } = useLockedQuery("stats.getSuspensions", {
    competitionId,
    teamIds,
    matchId,
  });
  if (!data) return <ErrorNotice error={error} />;

  return SIDES.map((side) => teamOn(match, side))
    .filter(({ id }) => data[id].bans.length + data[id].warnings.length > 0)
    .map(({ id, shortName }) => (
      <SuspensionsCard
        key={id}
        title={`${shortName}: squalificati e diffidati`}
        suspensions={data[id]}
      />
    ));
}

export function MatchPreview({ match }) {
  return (
    <>
      <FormCard match={match} />
      {isToBePlayed(match) && <OpponentLink match={match} />}
      {isToBePlayed(match) && <MatchSuspensions match={match} />}
      <MeetingsCard match={match} />
    </>
  );
}
