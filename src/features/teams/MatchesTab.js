import { ListCard } from "../../components/ListCard.js";
import { TeamMatchRow } from "../../football/results/TeamMatchRow.js";

const rowOf = (match) => <TeamMatchRow key={match.matchId} match={match} />;

export function MatchesTab({ profile: { season } }) {
  return (
    <>
      <ListCard title="Prossime partite" foldAfter={3}>
        {season.fixtures.map(rowOf)}
      </ListCard>
      <ListCard title="Risultati">{season.results.map(rowOf).reverse()}</ListCard>
    </>
  );
}
