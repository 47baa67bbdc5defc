import { entrantsOf } from "../../../functions/domain/competitions/competition.js";
import { sumOf } from "../../../functions/domain/stats/arithmetic.js";
import { EmptyState } from "../../components/EmptyState.js";
import { StatTiles } from "../../components/StatTiles.js";
import { Text } from "../../components/Text.js";
import { cardsBasisOf } from "./labels.js";
import { SuspensionsCard } from "./SuspensionsCard.js";

/** A card for each team of a competition that has a ban or a warning in `byTeam`. */
export function CompetitionSuspensions({ competition, byTeam, onChoose }) {
  const teams = entrantsOf(competition).filter(({ id }) => byTeam[id]);
  const totalOf = (countOf) => sumOf(teams, ({ id }) => countOf(byTeam[id]));
  const listed = teams.filter(({ id }) => byTeam[id].bans.length + byTeam[id].warnings.length > 0);

  if (listed.length === 0) {
    // Two teams share each match.
    const played = totalOf((team) => team.played) / 2;
    const recorded = totalOf((team) => team.recorded) / 2;
    const basis = played > 0 ? cardsBasisOf({ played, recorded }) : "Non si è ancora giocato.";
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title="Non risultano squalificati né diffidati"
        sentence={basis}
      />
    );
  }
  const tiles = [
    { label: "Squalifiche", value: totalOf(({ bans }) => bans.length) },
    { label: "Diffide", value: totalOf(({ warnings }) => warnings.length) },
    { label: "Squadre", value: listed.length },
  ];
  return (
    <>
      <StatTiles tiles={tiles} />
      <Text variant="meta">
        Ciò che è «da confermare» segue dai nostri cartellini. Fa fede il giudice sportivo.
      </Text>
      {listed.map(({ id, name }) => (
        <SuspensionsCard key={id} title={name} suspensions={byTeam[id]} onChoose={onChoose} />
      ))}
    </>
  );
}
