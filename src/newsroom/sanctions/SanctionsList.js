import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { CompetitionSuspensions } from "../../football/discipline/CompetitionSuspensions.js";
import { formatMatchDay, formatTerms } from "../../football/discipline/labels.js";
import { useToday } from "../../hooks/useNow.js";

/** `onOpen` gets the parameters of the form that confirms, changes or lifts a row. */
export function SanctionsList({ competition, sanctions: { teams, ended }, onOpen }) {
  const today = useToday();

  function open(suspension) {
    const { sanctionId } = suspension;
    onOpen(sanctionId ? { sanctionId } : { fromCards: suspension });
  }

  function subtitleOf(sanction) {
    const teamName = competition.teams[sanction.teamId]?.name;
    return [teamName, formatTerms(sanction, today), formatMatchDay(sanction, today)]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <>
      <CompetitionSuspensions competition={competition} byTeam={teams} onChoose={open} />
      <ListCard title="Scontati o revocati" foldAfter={5}>
        {ended.map((sanction) => (
          <ListRow
            key={sanction.id}
            title={sanction.name}
            subtitle={subtitleOf(sanction)}
            onPress={() => onOpen({ sanctionId: sanction.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
