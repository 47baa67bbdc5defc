import { useNavigation } from "@react-navigation/native";
import { Avatar } from "../../components/Avatar.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { countOf } from "../../utils/numbers.js";

const NO_SQUAD = {
  icon: "people-outline",
  title: "Rosa non ancora disponibile",
  sentence: "I giocatori compaiono qui appena la redazione li inserisce.",
};

export function SquadTab({ query }) {
  const navigation = useNavigation();
  if (query.data?.length === 0) return <EmptyState {...NO_SQUAD} />;
  return (
    <QueryState query={query}>
      {(players) => (
        <ListCard title={countOf(players.length, "giocatore", "giocatori")}>
          {players.map(({ id, name, photoUrl }) => (
            <ListRow
              key={id}
              label={name}
              leading={<Avatar name={name} photoUrl={photoUrl} size={36} />}
              title={name}
              onPress={() => navigation.navigate("Player", { playerId: id })}
            />
          ))}
        </ListCard>
      )}
    </QueryState>
  );
}
