import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { Row, Stack } from "./Layout.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/**
 * A line of a list or a menu. It starts with an `icon` or any `leading` element. `trailing` stands
 * outside the tappable part, so it can be a control of its own; without it a chevron is shown.
 */
export function ListRow({ title, subtitle, icon, color, leading, trailing, onPress, ...props }) {
  const Container = onPress ? Touchable : View;
  return (
    <Row>
      <Container onPress={onPress} style={styles.main} {...props}>
        {icon ? <Icon name={icon} color={color} size={22} /> : leading}
        <Stack grow gap={2}>
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
        </Stack>
        {onPress && trailing === undefined && (
          <Icon name="chevron-forward" color={colors.secondary} size={16} />
        )}
      </Container>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    minHeight: sizes.row,
    paddingVertical: space.small,
  },
});
