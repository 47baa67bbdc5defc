import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { MAX_COLUMN_PLAYERS } from "../../../functions/domain/writing/column.js";
import { IconButton } from "../../components/Button.js";
import { Field } from "../../components/forms/Field.js";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Place } from "../../features/columns/Place.js";
import { PlayerPickerSheet } from "../../football/pickers/PlayerPickerSheet.js";
import { playerSource } from "../../football/players/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { colors, space } from "../../theme/tokens.js";
import { Menu } from "../desk/Menu.js";

const DELETED_PLAYER = { name: "Giocatore eliminato" };

function ChosenPlayer({ playerId, leading, onMoveUp, onRemove }) {
  const { data = { name: "…" } } = useFirestoreQuery(playerSource(playerId));
  const { name, teamName } = data ?? DELETED_PLAYER;
  const controls = (
    <Row gap={0} style={styles.controls}>
      {onMoveUp && (
        <IconButton
          icon="arrow-up"
          label={`Sposta su ${name}`}
          color={colors.secondary}
          onPress={onMoveUp}
        />
      )}
      <IconButton
        icon="close"
        label={`Togli ${name}`}
        color={colors.secondary}
        onPress={onRemove}
      />
    </Row>
  );
  return <ListRow leading={leading} title={name} subtitle={teamName} trailing={controls} />;
}

function withMovedUp(ids, index) {
  return [...ids.slice(0, index - 1), ids[index], ids[index - 1], ...ids.slice(index + 1)];
}

/** An entry's players, in order. A `ranked` field shows all six places, the free ones too. */
export function PlayersField({ ranked, hint }) {
  const { field, fieldState } = useController({ name: "playerIds" });
  const { value: playerIds, onChange, ref } = field;
  const [isPicking, setIsPicking] = useState(false);

  function add({ id }) {
    if (!playerIds.includes(id)) onChange([...playerIds, id]);
    setIsPicking(false);
  }

  function renderPlace(_, index) {
    const playerId = playerIds[index];
    const leading = ranked ? (
      <Place index={index} />
    ) : (
      <Icon name={playerId ? "diamond-outline" : "add"} />
    );
    if (index > playerIds.length) {
      return <ListRow key={index} leading={leading} title="Posto libero" color={colors.hint} />;
    }
    if (index === playerIds.length) {
      const search = () => setIsPicking(true);
      return (
        <ListRow
          key={index}
          leading={leading}
          title="Aggiungi un giocatore"
          color={colors.cyan}
          onPress={search}
        />
      );
    }
    return (
      <ChosenPlayer
        key={playerId}
        playerId={playerId}
        leading={leading}
        onMoveUp={index > 0 && (() => onChange(withMovedUp(playerIds, index)))}
        onRemove={() => onChange(playerIds.filter((id) => id !== playerId))}
      />
    );
  }

  const placeCount = ranked
    ? MAX_COLUMN_PLAYERS
    : Math.min(playerIds.length + 1, MAX_COLUMN_PLAYERS);
  return (
    <>
      <Field ref={ref} label="Giocatori" hint={hint} error={fieldState.error?.message}>
        <Menu>{Array.from({ length: placeCount }, renderPlace)}</Menu>
      </Field>
      {isPicking && (
        <PlayerPickerSheet
          title="Scegli un giocatore"
          onPick={add}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -space.medium },
});
