import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../theme/tokens.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/**
 * With `onPress` the whole card is a button. A `list` card holds rows that bring their own room, and
 * the rows of a `flush` one run from edge to edge.
 */
export function Card({ title, list, flush, onPress, style, children, ...props }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, list && styles.list, flush && styles.flush, style]}
      {...props}
    >
      {title ? (
        <Text variant="cardTitle" role="heading" style={list && styles.listTitle}>
          {title}
        </Text>
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderTopWidth: 2,
    borderTopColor: colors.edge,
    padding: space.gutter,
    gap: space.medium,
  },
  list: { paddingVertical: space.tiny, gap: 0 },
  flush: { padding: 0, gap: 0, overflow: "hidden" },
  listTitle: { paddingTop: space.medium, paddingBottom: space.tiny },
});
