import { useNavigation } from "@react-navigation/native";
import { QueryState } from "../../components/QueryState.js";
import { PlayerRow } from "../../football/pickers/EntityRows.js";
import { rosterSource } from "../../football/players/queries.js";
import { clubSource } from "../../football/teams/queries.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { LifecycleMenu } from "../desk/LifecycleMenu.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { OwnerNotice } from "../desk/OwnerNotice.js";
import { AskForHandOver } from "../duplicates/AskForHandOver.js";
import { MergeMenu } from "../duplicates/MergeMenu.js";
import { PictureEditor } from "../uploads/PictureEditor.js";
import { GroundLinkRow } from "./GroundLinkRow.js";

function Roster({ team }) {
  const navigation = useNavigation();
  const roster = useFirestoreQuery(rosterSource(team.id));

  return (
    <QueryState query={roster}>
      {(players) => (
        <Menu label={`Rosa (${players.length})`}>
          {!team.archived && (
            <LinkRow
              icon="add"
              title="Nuovo giocatore"
              to="PlayerForm"
              params={{ preset: { teamId: team.id } }}
            />
          )}
          {players.map((player) => (
            <PlayerRow
              key={player.id}
              entity={player}
              subtitle={player.hidden ? "Nascosto" : null}
              onPress={() => navigation.navigate("PlayerDesk", { playerId: player.id })}
            />
          ))}
        </Menu>
      )}
    </QueryState>
  );
}

export function TeamDesk({ team }) {
  const { userId } = useAccount();
  const { data: club } = useFirestoreQuery(clubSource(team.clubId), {
    enabled: Boolean(team.clubId),
  });
  const isOwner = team.ownerId === userId;
  const params = { teamId: team.id };

  return (
    <>
      {!isOwner && <OwnerNotice ownerId={team.ownerId} />}
      {!isOwner && <AskForHandOver kind="team" entity={team} />}
      {club?.ownerId === userId && <PictureEditor kind="crest" entity={club} />}
      <Menu>
        {isOwner && (
          <LinkRow
            icon="create-outline"
            title="Modifica"
            subtitle="Società, categoria e campo"
            to="TeamForm"
            params={params}
          />
        )}
        {club && (
          <LinkRow
            icon="shield-outline"
            title="Società"
            subtitle="Nome, stemma e tutte le squadre"
            to="ClubDesk"
            params={{ clubId: club.id }}
          />
        )}
        {team.ground && <GroundLinkRow ground={team.ground} />}
        {isOwner && (
          <LinkRow
            icon="document-text-outline"
            title="Analisi della squadra"
            to="TeamAnalysisForm"
            params={params}
          />
        )}
        <LinkRow icon="eye-outline" title="Vedi come i lettori" to="Team" params={params} />
      </Menu>
      <Roster team={team} />
      {isOwner && <MergeMenu kind="team" entity={team} />}
      {isOwner && <LifecycleMenu kind="team" entity={team} />}
    </>
  );
}
