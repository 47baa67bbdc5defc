import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { matchesSearch } from "../../../functions/domain/search.js";
import { sideKeyOf } from "../../../functions/domain/stages/plan.js";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Field } from "../../components/forms/Field.js";
import { Row, Stack } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";
import { undrawn, withNextSide, withSides } from "./draw.js";

const NOBODY_LEFT = {
  icon: "shield-outline",
  title: "Nessuna squadra trovata",
  sentence: "Qui ci sono le squadre iscritte che non hai ancora scelto.",
};

function EntryRow({ entity: { side, team, name, origin, isInPlay }, ...row }) {
  const picture = team ? { leading: <Crest team={team} size={22} /> } : { icon: "shield-outline" };
  const subtitle = side.type === "team" && !isInPlay ? "Già in un altro turno o girone" : origin;
  return (
    <ListRow label={name} title={name} subtitle={subtitle} trailing={null} {...picture} {...row} />
  );
}

/** Stays open from one pick to the next, so a draw is one tap a team. */
function DrawSheet({ entries, progress, onPick, onClose, ...sheet }) {
  const [typed, type] = useState("");
  const data = entries.filter(({ name, origin }) =>
    matchesSearch(`${name} ${origin ?? ""}`, typed),
  );

  function pick(entry) {
    type("");
    onPick(entry);
  }

  return (
    <PickerSheet
      {...sheet}
      search={{ typed, type, query: { data } }}
      searchLabel="Cerca una squadra"
      EntityRow={EntryRow}
      empty={NOBODY_LEFT}
      onPick={pick}
      onClose={onClose}
    >
      {progress && (
        <Text variant="strong" color={colors.cyan} aria-live="polite">
          {progress}
        </Text>
      )}
      <Button label="Fatto" onPress={onClose} />
    </PickerSheet>
  );
}

function ContestCard({ contest, title, nameOf, error, canSwap, onAdd, onChange }) {
  const { sides, keptTeamIds } = contest;
  return (
    <Card list style={styles.card}>
      <Row gap={0} style={styles.heading}>
        <Stack grow>
          <Text variant="label">{title}</Text>
        </Stack>
        {canSwap && (
          <IconButton
            icon="swap-vertical"
            label={`Inverti ${title}`}
            onPress={() => onChange([...sides].reverse())}
          />
        )}
        {onAdd && <IconButton icon="add" label={`Aggiungi a ${title}`} onPress={onAdd} />}
      </Row>
      {sides.map((side) => (
        <Row key={sideKeyOf(side)}>
          <Stack grow style={styles.side}>
            <Text variant="strong">{nameOf(side)}</Text>
          </Stack>
          <IconButton
            icon="close"
            color={colors.secondary}
            label={`Togli ${nameOf(side)}`}
            onPress={() => onChange(sides.filter((other) => other !== side))}
          />
        </Row>
      ))}
      {keptTeamIds && (
        <Button
          compact
          variant="plain"
          label="Annulla la conferma delle squadre"
          onPress={() => onChange(sides)}
        />
      )}
      {error && (
        <Text variant="meta" role="alert" color={colors.red} style={styles.error}>
          {error}
        </Text>
      )}
    </Card>
  );
}

/**
 * Its value is a list of ties or groups, drawn from `entries`. Their `shape` is
 * `{ size, maxSize, newContest(contests), titleOf(contest, index) }`.
 */
export function DrawField({ name, label, hint, entries, shape }) {
  const { field, fieldState } = useController({ name });
  const { ref } = field;
  // Null while the sheet is closed. With a `contestId`, it adds one side to that one alone.
  const [drawing, setDrawing] = useState(null);
  const contests = field.value;
  const { error } = fieldState;
  const left = undrawn(entries, contests);
  const isComplete = contests.length > 0 && left.length === 0;
  const inPlay = left.filter(({ isInPlay }) => isInPlay);
  const winners = inPlay.filter(({ side }) => side.type === "winner");
  const namesByKey = new Map(entries.map((entry) => [entry.id, entry.name]));
  const nameOf = (side) => namesByKey.get(sideKeyOf(side)) ?? "Non più disponibile";
  const draw = (drawn, { side }) => withNextSide(drawn, side, shape);

  function pick(entry) {
    const chosen = contests.find(({ id }) => id === drawing.contestId);
    if (chosen) field.onChange(withSides(contests, chosen, [...chosen.sides, entry.side]));
    else field.onChange(draw(contests, entry));
    if (chosen || (entry.isInPlay && inPlay.length === 1)) setDrawing(null);
  }

  function describeLast() {
    const last = contests.at(-1);
    if (!last || drawing.contestId) return null;
    const names = [...last.sides.map(nameOf), last.sides.length < shape.size && "…"];
    return `${shape.titleOf(last, contests.length - 1)}: ${names.filter(Boolean).slice(-3).join(" – ")}`;
  }

  // The form scrolls to the foot of the field, which may be far from the contest that is wrong.
  function describeError() {
    const index = contests.findIndex((contest, place) => error?.[place]);
    if (index === -1) return error?.message ?? error?.root?.message;
    return `Da correggere: ${shape.titleOf(contests[index], index)}.`;
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={describeError()}>
      {contests.map((contest, index) => (
        <ContestCard
          key={contest.id}
          contest={contest}
          title={shape.titleOf(contest, index)}
          nameOf={nameOf}
          error={error?.[index]?.sides?.message}
          canSwap={shape.maxSize === 2 && contest.sides.length === 2}
          onAdd={
            contest.sides.length < shape.maxSize && (() => setDrawing({ contestId: contest.id }))
          }
          onChange={(sides) => field.onChange(withSides(contests, contest, sides))}
        />
      ))}
      {!isComplete && (
        <Button
          variant="secondary"
          icon="add"
          label={contests.length > 0 ? "Continua il sorteggio" : "Inserisci il sorteggio"}
          onPress={() => setDrawing({})}
        />
      )}
      {winners.length > 1 && (
        <Button
          compact
          variant="plain"
          label={`Abbina in ordine le ${winners.length} vincenti`}
          onPress={() => field.onChange(winners.reduce(draw, contests))}
        />
      )}
      {drawing && (
        <DrawSheet
          title={label}
          subtitle={hint}
          progress={describeLast()}
          entries={left}
          onPick={pick}
          onClose={() => setDrawing(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: space.tiny },
  heading: { minHeight: 36 },
  side: { paddingVertical: space.small },
  error: { paddingBottom: space.small },
});
