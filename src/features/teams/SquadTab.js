import { useNavigation } from "@react-navigation/native";
import { Avatar } from "../../components/Avatar.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { roleAndYearOf } from "../../football/players/metrics.js";
import { rosterSource } from "../../football/players/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { countOf } from "../../utils/numbers.js";

const NO_SQUAD = {
  icon: "people-outline",
  title: "Rosa non ancora disponibile",
  sentence: "I giocatori compaiono qui appena la redazione li inserisce.",
};

function roleAndYearIn(profile, playerId) {
  const player = profile?.season?.players.find(({ id }) => id === playerId);
  return player && roleAndYearOf(player);
}

/** A subscriber's `profile` adds the position and birth year of those who have played. */
export function SquadTab({ teamId, profile }) {
  const query = useFirestoreQuery(rosterSource(teamId));
  const navigation = useNavigation();
  if (query.data?.length === 0) return <EmptyState {...NO_SQUAD} />;
  return (
    <QueryState query={query}>
      {(players) => (
        <ListCard title={`Rosa attuale · ${countOf(players.length, "giocatore", "giocatori")}`}>
          {players.map(({ id, name, photoUrl }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} photoUrl={photoUrl} size={36} />}
              title={name}
              subtitle={roleAndYearIn(profile, id)}
              onPress={() => navigation.navigate("Player", { playerId: id })}
            />
          ))}
        </ListCard>
      )}
    </QueryState>
  );
}
