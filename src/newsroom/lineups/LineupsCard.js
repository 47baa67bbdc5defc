import { useNavigation } from "@react-navigation/native";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { Crest } from "../../football/teams/Crest.js";
import { describeLineup } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

export function LineupsCard() {
  const { match, record } = useCoveredMatch();
  const navigation = useNavigation();
  const missing =
    match.status === "scheduled" ? "Da compilare, anche dopo l'inizio" : "Da compilare";

  return (
    <Card list title="Distinte">
      {SIDES.map((side) => (
        <ListRow
          key={side}
          leading={<Crest team={teamOn(match, side)} size={32} />}
          title={teamOn(match, side).name}
          subtitle={record.lineups[side] ? describeLineup(record.lineups[side]) : missing}
          onPress={() => navigation.navigate("Lineup", { matchId: match.id, side })}
        />
      ))}
    </Card>
  );
}
