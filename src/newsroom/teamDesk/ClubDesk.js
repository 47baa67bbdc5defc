import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { titleInClubOf } from "../../football/pickers/labels.js";
import { useClubTeams } from "../../football/teams/useClubTeams.js";
import { useAccount } from "../../hooks/useAccount.js";
import { LifecycleMenu } from "../desk/LifecycleMenu.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { OwnerNotice } from "../desk/OwnerNotice.js";
import { PictureEditor } from "../uploads/PictureEditor.js";
import { GroundLinkRow } from "./GroundLinkRow.js";

function Teams({ club: { id, name, archived } }) {
  const navigation = useNavigation();
  const query = useClubTeams(id);

  return (
    <QueryState query={query}>
      {(teams) => (
        <Menu label={`Squadre (${teams.length})`}>
          {!archived && (
            <LinkRow
              icon="add"
              title="Nuova squadra"
              to="TeamForm"
              params={{ club: { id, name } }}
            />
          )}
          {teams.map((team) => (
            <ListRow
              key={team.id}
              icon="shield-outline"
              title={titleInClubOf(team)}
              onPress={() => navigation.push("TeamDesk", { teamId: team.id })}
            />
          ))}
        </Menu>
      )}
    </QueryState>
  );
}

export function ClubDesk({ club }) {
  const isOwner = club.ownerId === useAccount().userId;
  const params = { clubId: club.id };

  return (
    <>
      {isOwner ? (
        <PictureEditor kind="crest" entity={club} />
      ) : (
        <OwnerNotice ownerId={club.ownerId} />
      )}
      <Menu>
        {isOwner && (
          <LinkRow
            icon="create-outline"
            title="Modifica"
            subtitle="Correzioni al nome, comune, campo e altre grafie"
            to="ClubForm"
            params={params}
          />
        )}
        {isOwner && (
          <LinkRow
            icon="swap-horizontal-outline"
            title="Nuovo nome"
            subtitle="Da una stagione in poi: il passato resta com'è"
            to="NewNameForm"
            params={params}
          />
        )}
        {isOwner && (
          <LinkRow
            icon="megaphone-outline"
            title="Corrispondenti"
            subtitle="I dirigenti che ti inviano i risultati"
            to="Correspondents"
            params={{ club: { id: club.id, name: club.name } }}
          />
        )}
        {club.ground && <GroundLinkRow ground={club.ground} />}
        <LinkRow icon="eye-outline" title="Vedi come i lettori" to="Club" params={params} />
      </Menu>
      <Teams club={club} />
      {isOwner && <LifecycleMenu kind="club" entity={club} />}
    </>
  );
}
