import { useWatch } from "react-hook-form";
import { nameKey } from "../../../functions/domain/search.js";
import { isSameTeamOfClub } from "../../../functions/domain/teams/likeness.js";
import { splitTeamName } from "../../../functions/domain/teams/team.js";
import { Notice } from "../../components/Notice.js";
import { teamTitleOf, teamTitleOfPlayer } from "../../football/pickers/labels.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { namesakePlayersSource, namesakeTeamsSource } from "./queries.js";

// These stand in a form, and warn of the entities named like the one with `id` that it saves.

const MAX_NAMED = 3;

function useSettledField(name) {
  return useSettledValue(useWatch({ name }));
}

function NamesakeNotice({ entities, titleOf, advice }) {
  if (entities.length === 0) return null;
  const titles = entities
    .slice(0, MAX_NAMED)
    .map((entity) => `${titleOf(entity)}${entity.archived ? ", in archivio" : ""}`);
  const others = entities.length > MAX_NAMED ? " e altri" : "";
  return <Notice tone="warning">{`Esiste già ${titles.join("; ")}${others}. ${advice}`}</Notice>;
}

export function PlayerNamesakes({ id }) {
  const lastName = useSettledField("lastName") ?? "";
  const firstName = useSettledField("firstName")?.trim() || null;
  const teamId = useWatch({ name: "teamId" });
  const source = namesakePlayersSource({ firstName, lastName, teamId });
  const { data = [] } = useFirestoreQuery(source, { enabled: nameKey(lastName) !== "" });
  const teammatesFirst = (first, second) => (second.teamId === teamId) - (first.teamId === teamId);
  return (
    <NamesakeNotice
      entities={data.filter((player) => player.id !== id).sort(teammatesFirst)}
      titleOf={(player) => `${player.name} (${teamTitleOfPlayer(player)})`}
      advice="Se è lui, usa la sua scheda: puoi trasferirlo."
    />
  );
}

export function TeamNamesakes({ id }) {
  const name = useSettledField("name") ?? "";
  const typed = { category: useWatch({ name: "category" }), ...splitTeamName(name.trim()) };
  const { data = [] } = useFirestoreQuery(namesakeTeamsSource(name), {
    enabled: nameKey(name) !== "",
  });
  return (
    <NamesakeNotice
      entities={data.filter((team) => team.id !== id && isSameTeamOfClub(team, typed))}
      titleOf={teamTitleOf}
      advice="Se è la stessa squadra, usa la sua scheda: vale per ogni stagione."
    />
  );
}
