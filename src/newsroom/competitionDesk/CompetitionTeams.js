import { useNavigation } from "@react-navigation/native";
import { entrantsOf } from "../../../functions/domain/competitions/competition.js";
import { ScrollArea } from "../../components/Page.js";
import { TeamRow } from "../../football/pickers/EntityRows.js";
import { countOf } from "../../utils/numbers.js";
import { LinkRow, Menu } from "../desk/Menu.js";

export function CompetitionTeams({ competition }) {
  const navigation = useNavigation();
  const competitionId = competition.id;
  const entrants = entrantsOf(competition);

  return (
    <ScrollArea>
      <Menu>
        {!competition.archived && (
          <LinkRow
            icon="cloud-upload-outline"
            title="Importa le rose"
            subtitle="Tutte le squadre da un solo foglio"
            to="Import"
            params={{ competitionId, kind: "roster" }}
          />
        )}
        <LinkRow
          icon="shield-outline"
          title="Iscrivi o togli squadre"
          to="CompetitionForm"
          params={{ competitionId }}
        />
      </Menu>
      <Menu label={countOf(entrants.length, "squadra iscritta", "squadre iscritte")}>
        {entrants.map((team) => (
          <TeamRow
            key={team.id}
            entity={team}
            onPress={() => navigation.navigate("TeamDesk", { teamId: team.id })}
          />
        ))}
      </Menu>
    </ScrollArea>
  );
}
