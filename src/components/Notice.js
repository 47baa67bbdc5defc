import { StyleSheet } from "react-native";
import { messageOf } from "../lib/errors.js";
import { colors, radius, space, tintedBox } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { Text } from "./Text.js";

const TONES = {
  info: { color: colors.cyan, icon: "information-circle-outline" },
  success: { color: colors.green, icon: "checkmark-circle-outline" },
  warning: { color: colors.amber, icon: "warning-outline" },
  error: { color: colors.red, icon: "alert-circle-outline" },
};

export function Notice({ tone = "info", icon, children }) {
  const { color } = TONES[tone];
  return (
    <Row accessible role="alert" aria-live="polite" style={[styles.notice, tintedBox(color)]}>
      <Icon name={icon ?? TONES[tone].icon} color={color} />
      <Text style={styles.text}>{children}</Text>
    </Row>
  );
}

/** Shows nothing while there is no error. */
export function ErrorNotice({ error }) {
  return error ? <Notice tone="error">{messageOf(error)}</Notice> : null;
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: radius.control, padding: space.medium },
  text: { flex: 1 },
});
