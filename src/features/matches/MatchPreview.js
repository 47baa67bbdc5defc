import { useNavigation } from "@react-navigation/native";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { standingsSource } from "../../football/competitions/queries.js";
import { FormChips } from "../../football/results/FormChips.js";
import { Crest } from "../../football/teams/Crest.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { countOf } from "../../utils/numbers.js";

/** Where the two sides stand and their last results, once both have played. */
export function MatchPreview({ match }) {
  const navigation = useNavigation();
  const { competitionId } = match;
  const table = useFirestoreQuery(standingsSource(competitionId)).data?.table ?? [];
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
