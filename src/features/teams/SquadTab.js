import { useNavigation } from "@react-navigation/native";
import { Avatar } from "../../components/Avatar.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Loading, QueryState } from "../../components/QueryState.js";
import { SuspensionsCard } from "../../football/discipline/SuspensionsCard.js";
import { rosterSource } from "../../football/players/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { countOf } from "../../utils/numbers.js";
import { Locked } from "../billing/Locked.js";
import { useLockedQuery } from "../billing/useLockedQuery.js";
import { CompetitionSection } from "./CompetitionSection.js";
import { SquadTable } from "./SquadTable.js";

const NO_SQUAD = {
  icon: "people-outline",
  title: "Rosa non ancora disponibile",
  sentence: "I giocatori compaiono qui appena la redazione li inserisce.",
};

function Names({ title, players }) {
  const navigation = useNavigation();
  return (
    <ListCard title={`${title} · ${countOf(players.length, "giocatore", "giocatori")}`}>
      {players.map(({ id, name, photoUrl }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} photoUrl={photoUrl} size={36} />}
          title={name}
          onPress={() => navigation.navigate("Player", { playerId: id })}
        />
      ))}
    </ListCard>
  );
}

function TeamSuspensions({ teamId, competitionId }) {
  const { data, error } = useLockedQuery("stats.getSuspensions", {
    competitionId,
    teamIds: [teamId],
  });
  return data ? <SuspensionsCard suspensions={data[teamId]} /> : <ErrorNotice error={error} />;
}

function PlayedSquad({ teamId, profile: { competition, season }, roster = [] }) {
  const others = roster.filter(({ id }) => !season.players.some((player) => player.id === id));
  const hasFigures = season.players.length > 0;
  return (
    <>
      <TeamSuspensions teamId={teamId} competitionId={competition.id} />
      {hasFigures && <SquadTable players={season.players} season={competition.season} />}
      <Names title={hasFigures ? "Oggi in rosa anche" : "Rosa attuale"} players={others} />
      {!hasFigures && others.length === 0 && <EmptyState {...NO_SQUAD} />}
    </>
  );
}

/** Anyone gets the names, with no signal too. A subscriber's profile `query` adds the figures. */
export function SquadTab({ teamId, query, ...choice }) {
  const roster = useFirestoreQuery(rosterSource(teamId));
  if (query.isLoading || roster.isLoading) return <Loading />;
  if (query.data?.season) {
    return (
      <CompetitionSection query={query} {...choice}>
        <PlayedSquad teamId={teamId} profile={query.data} roster={roster.data} />
      </CompetitionSection>
    );
  }
  if (roster.data?.length === 0) return <EmptyState {...NO_SQUAD} />;
  return (
    <>
      <ErrorNotice error={query.error} />
      <QueryState query={roster}>
        {(players) => <Names title="Rosa attuale" players={players} />}
      </QueryState>
      <Locked
        title="I numeri della rosa sono per gli abbonati"
        sentence="Presenze, minuti, gol, cartellini e media voto di ognuno, ruolo per ruolo."
      />
    </>
  );
}
