import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { byShirtNumber } from "../../../functions/domain/match/shirts.js";
import { Button } from "../../components/Button.js";
import { TextField } from "../../components/forms/TextField.js";
import { Stack } from "../../components/Layout.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { usePlayerProfile } from "../../features/players/usePlayerProfile.js";
import { useToday } from "../../hooks/useNow.js";
import { useServices } from "../../hooks/useServices.js";
import { formatShortDay } from "../../utils/dates.js";
import { uniqueById } from "../../utils/uniqueById.js";
import { withChangedPlayer, withPlayer, withToggledPlace } from "../coveredMatch/lineupDraft.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { LineupRow } from "./LineupRow.js";
import { NoPlayers } from "./NoPlayers.js";
import { PlayerFinder } from "./PlayerFinder.js";
import { useBanOf } from "./useBanOf.js";

const COPY_QUESTION = {
  title: "Ripartire dall'ultima distinta?",
  message: "Prende il posto dei giocatori che hai già indicato.",
  confirmLabel: "Riparti",
  destructive: true,
};

function rowsOf(players) {
  return [...players].sort(byShirtNumber).map(({ playerId, name }) => ({ id: playerId, name }));
}

function hasWrongShirt(listed, players) {
  if (!listed || listed.shirtNumber === null) return false;
  return (
    listed.shirtNumber === 0 ||
    players.some((other) => other !== listed && other.shirtNumber === listed.shirtNumber)
  );
}

/** A roster is public and has no birth years, so a namesake's comes from their paid profile. */
function NamesakeRow({ playerId, name, ...row }) {
  const { data: profile } = usePlayerProfile(playerId, null, { refetchInterval: false });
  const birthYear = profile?.player.birthYear;
  return <LineupRow name={birthYear ? `${name} (${birthYear})` : name} {...row} />;
}

/** Offers the side's last line-up. It is never filled in unasked: it could be saved unchecked. */
function LastLineupButton({ side, onCopy }) {
  const { lastLineups } = useCoveredMatch();
  const today = useToday();
  if (!lastLineups) {
    return (
      <Text variant="meta" align="center">
        {"L'ultima distinta arriva appena c'è segnale."}
      </Text>
    );
  }
  const last = lastLineups[side];
  if (last === null) return null;

  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label="Parti dall'ultima distinta"
        onPress={() => onCopy(last.lineup)}
      />
      <Text variant="meta" align="center" numberOfLines={1}>
        {`Contro ${last.opponentName}, ${formatShortDay(last.day, today)}`}
      </Text>
    </>
  );
}

/** One side's part of the line-ups form. */
export function LineupFields({ side }) {
  const { rosters } = useCoveredMatch();
  const banOf = useBanOf(side);
  const { dialogs } = useServices();
  const { setValue } = useFormContext();
  const { value: players, onChange } = useController({ name: `${side}.players` }).field;
  // The rows keep their order while the line-up changes, so none moves from under the thumb.
  const [topRows, setTopRows] = useState(() => rowsOf(players));
  const [isFinding, setIsFinding] = useState(false);
  const rows = uniqueById([...topRows, ...rosters[side], ...rowsOf(players)]);

  async function copy(lineup) {
    if (players.length > 0 && !(await dialogs.confirm(COPY_QUESTION))) return;
    onChange(lineup.players);
    if (lineup.coach) setValue(`${side}.coach`, lineup.coach, { shouldDirty: true });
    setTopRows(rowsOf(lineup.players));
  }

  function list(player) {
    onChange(withPlayer(players, player));
    setIsFinding(false);
  }

  return (
    <>
      {topRows.length === 0 && <LastLineupButton side={side} onCopy={copy} />}
      <Stack gap={0}>
        {rows.length === 0 && <NoPlayers />}
        {rows.map((row) => {
          const listed = players.find(({ playerId }) => playerId === row.id);
          const hasNamesake = rows.some(({ id, name }) => id !== row.id && name === row.name);
          const PlayerRow = hasNamesake ? NamesakeRow : LineupRow;
          return (
            <PlayerRow
              key={row.id}
              playerId={row.id}
              name={row.name}
              listed={listed}
              ban={banOf({ playerId: row.id, name: row.name })}
              hasWrongShirt={hasWrongShirt(listed, players)}
              onPlace={(starter) => onChange(withToggledPlace(players, row, starter))}
              onShirt={(shirtNumber) =>
                onChange(withChangedPlayer(players, row.id, { shirtNumber }))
              }
            />
          );
        })}
      </Stack>
      <Button
        variant="secondary"
        icon="search-outline"
        label="Altro giocatore"
        onPress={() => setIsFinding(true)}
      />
      <TextField
        name={`${side}.coach`}
        label="Allenatore"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isFinding && (
        <Sheet tall title="Altro giocatore" onClose={() => setIsFinding(false)}>
          <PlayerFinder side={side} onPick={list} />
        </Sheet>
      )}
    </>
  );
}
