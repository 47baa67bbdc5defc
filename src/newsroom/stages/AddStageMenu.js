import { hasLeague } from "../../../functions/domain/competitions/competition.js";
import { KNOCK_OUT_NAME } from "../../../functions/domain/stages/names.js";
import { usualPlacesOf } from "../../../functions/domain/stages/usualStages.js";
import { formatPosition } from "../../football/results/labels.js";
import { LinkRow, Menu } from "../desk/Menu.js";

const USUAL_STAGES = [
  { zone: "playoff", name: "Play-off", icon: "trending-up-outline" },
  { zone: "playout", name: "Play-out", icon: "trending-down-outline" },
];

export function AddStageMenu({ label, competition }) {
  const { id: competitionId, stageNames = [], teamIds } = competition;
  const exists = (place) => place >= 1 && place <= teamIds.length;
  const offered = USUAL_STAGES.filter(
    ({ name }) => hasLeague(competition) && !stageNames.includes(name),
  )
    .map((usual) => ({ ...usual, pairs: usualPlacesOf(usual.zone, competition) }))
    .filter(({ pairs }) => pairs.flat().every(exists));

  return (
    <Menu label={label}>
      {offered.map(({ zone, name, icon, pairs }) => (
        <LinkRow
          key={zone}
          icon={icon}
          title={`Aggiungi ${name.toLowerCase()}`}
          subtitle={`${pairs.map((pair) => pair.map(formatPosition).join("–")).join(" e ")}, con la forbice`}
          to="UsualStageForm"
          params={{ competitionId, zone }}
        />
      ))}
      <LinkRow
        icon="grid-outline"
        title="Aggiungi gironi"
        subtitle="Triangolari, quadrangolari, o una fase primaverile"
        to="GroupsForm"
        params={{ competitionId }}
      />
      {stageNames.at(-1) !== KNOCK_OUT_NAME && (
        <LinkRow
          icon="git-network-outline"
          title="Aggiungi un tabellone"
          subtitle="A eliminazione diretta, un turno alla volta"
          to="RoundForm"
          params={{ competitionId }}
        />
      )}
    </Menu>
  );
}
