import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { nameKey } from "../../../functions/domain/search.js";
import { Button } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { ErrorNotice } from "../../components/Notice.js";
import { TeamRow } from "../../football/pickers/EntityRows.js";
import { teamTitleOf } from "../../football/pickers/labels.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { usePickerSearch } from "../../football/pickers/usePickerSearch.js";
import { useCall } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { ClubChoice, useClubChoice } from "../forms/ClubChoice.js";

function NewTeamButton({ fields, onCreated }) {
  const call = useCall();
  const [id] = useState(newId);
  const clubChoice = useClubChoice(fields.name);

  async function save() {
    const clubId = await clubChoice.readClubId(fields.name);
    await call("newsroom.saveTeam", { id, version: 0, formId: id, fields: { ...fields, clubId } });
  }

  const saveTeam = useMutation({ mutationFn: save, onSuccess: () => onCreated({ ...fields, id }) });

  return (
    <>
      <ClubChoice choice={clubChoice} />
      <ErrorNotice error={saveTeam.error} />
      <Button
        variant="secondary"
        label={`Crea «${teamTitleOf(fields)}»`}
        busy={saveTeam.isPending}
        onPress={() => saveTeam.mutate()}
      />
    </>
  );
}

/** Ticks many teams in a row, and makes one of the competition's `category` that does not exist. */
export function EntrantsSheet({ category, teamIds, onAdd, onRemove, onClose }) {
  const search = usePickerSearch("teams");
  const name = search.typed.trim();
  const found = search.query.data;
  const ofCategory = found?.filter((team) => team.category === category);
  const categoryFirst = found && [...new Set([...ofCategory, ...found])];
  // Search passes over words such as "Calcio", which may be all that tells two clubs apart.
  const isAnother = (team) => !nameKey(team.name).includes(nameKey(name));
  const isUnknown = name !== "" && search.isSettled && ofCategory?.every(isAnother);

  function rowPropsOf(team) {
    const isListed = teamIds.includes(team.id);
    return {
      role: "checkbox",
      trailing: null,
      "aria-checked": isListed,
      leading: (
        <Icon
          name={isListed ? "checkbox" : "square-outline"}
          color={isListed ? colors.cyan : colors.secondary}
          size={24}
        />
      ),
    };
  }

  function addNew(team) {
    onAdd(team);
    search.type("");
  }

  return (
    <PickerSheet
      title="Squadre"
      subtitle={countOf(teamIds.length, "iscritta", "iscritte")}
      search={search}
      items={categoryFirst}
      searchLabel={category ? "Cerca o crea squadre" : "Cerca una squadra"}
      EntityRow={TeamRow}
      rowPropsOf={rowPropsOf}
      onPick={(team) => (teamIds.includes(team.id) ? onRemove(team) : onAdd(team))}
      onClose={onClose}
    >
      {category && isUnknown ? (
        <NewTeamButton key={name} fields={{ name, category }} onCreated={addNew} />
      ) : (
        <Button label="Fatto" onPress={onClose} />
      )}
    </PickerSheet>
  );
}
