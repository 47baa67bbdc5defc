import { useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Pill } from "../../components/Pill.js";
import { QueryList } from "../../components/QueryList.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, space } from "../../theme/tokens.js";
import { Thumbnail } from "./Thumbnail.js";

const COLUMNS = 3;
const GAP = space.tiny;

const MARKS = {
  owned: { spoken: "acquistata", label: "Tua", icon: "checkmark", color: colors.green },
  awaited: { spoken: "in attesa di pagamento", label: "In attesa", color: colors.amber },
};

function RowGap() {
  return <View style={styles.rowGap} />;
}

function Tick({ isChosen }) {
  return (
    <>
      {isChosen && <View style={[StyleSheet.absoluteFill, styles.chosenFrame]} />}
      <View style={[styles.tick, isChosen && styles.chosenTick]}>
        {isChosen && <Icon name="checkmark" color={colors.page} size={16} />}
      </View>
    </>
  );
}

function Tile({ url, number, size, mark, isChosen, onPress, onEnlarge }) {
  const isChoosing = isChosen !== undefined;
  return (
    <View>
      <Touchable
        role={isChoosing ? "checkbox" : "button"}
        label={mark ? `Foto ${number}, ${mark.spoken}` : `Foto ${number}`}
        aria-checked={isChosen}
        disabled={isChoosing && mark !== null}
        onPress={onPress}
      >
        <Thumbnail url={url} size={size} />
        {mark && (
          <Pill label={mark.label} icon={mark.icon} color={mark.color} style={styles.mark} />
        )}
        {isChoosing && !mark && <Tick isChosen={isChosen} />}
      </Touchable>
      {onEnlarge && (
        <Touchable
          label={`Ingrandisci la foto ${number}`}
          onPress={onEnlarge}
          style={styles.enlarge}
        >
          <View style={styles.lens}>
            <Icon name="expand" color={colors.text} size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

// Tiles are drawn ahead of the screen, so that a flick runs on, but download nothing until seen.
function useSeenIds() {
  const [seenIds, setSeenIds] = useState(new Set());
  const noteSeen = useCallback(({ viewableItems }) => {
    setSeenIds((ids) => new Set([...ids, ...viewableItems.map(({ item }) => item.id)]));
  }, []);
  return { seenIds, noteSeen };
}

/**
 * A QueryList of photos, three across, which calls `onPress(photo, index)`. With `chosenIds` each
 * photo is a checkbox, and with `onEnlarge(index)` it has a second button. `loadsAhead` also downloads
 * the next screenful, for whoever checks them all.
 */
export function PhotoGrid({
  ownedIds,
  awaitedIds,
  chosenIds,
  loadsAhead,
  onPress,
  onEnlarge,
  ...list
}) {
  const { width } = useWindowDimensions();
  const { seenIds, noteSeen } = useSeenIds();
  const size = (width - 2 * space.gutter - (COLUMNS - 1) * GAP) / COLUMNS;

  function markOf({ id }) {
    if (ownedIds?.has(id)) return MARKS.owned;
    return awaitedIds?.has(id) ? MARKS.awaited : null;
  }

  return (
    <QueryList
      numColumns={COLUMNS}
      columnWrapperStyle={styles.row}
      ItemSeparatorComponent={RowGap}
      initialNumToRender={4}
      windowSize={3}
      onViewableItemsChanged={noteSeen}
      renderItem={({ item, index }) => (
        <Tile
          url={loadsAhead || seenIds.has(item.id) ? item.thumbnailUrl : null}
          number={index + 1}
          size={size}
          mark={markOf(item)}
          isChosen={chosenIds?.includes(item.id)}
          onPress={() => onPress(item, index)}
          onEnlarge={onEnlarge && (() => onEnlarge(index))}
        />
      )}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP },
  rowGap: { height: GAP },
  mark: { position: "absolute", top: 6, right: 6, backgroundColor: colors.page },
  enlarge: { position: "absolute", left: 0, bottom: 0, alignItems: "center" },
  lens: { padding: 6, borderRadius: radius.small, backgroundColor: colors.backdrop },
  chosenFrame: { borderWidth: 3, borderColor: colors.cyan, borderRadius: radius.small },
  tick: {
    position: "absolute",
    top: space.small,
    right: space.small,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.backdrop,
  },
  chosenTick: { borderColor: colors.cyan, backgroundColor: colors.cyan },
});
