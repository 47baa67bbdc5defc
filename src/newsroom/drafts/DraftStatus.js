import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";

const LOOKS = {
  empty: { icon: "create-outline", color: colors.secondary, label: "Ancora da scrivere" },
  unread: {
    icon: "cloud-offline-outline",
    color: colors.amber,
    label: "Un testo già salvato compare quando torna il segnale",
  },
  kept: {
    icon: "phone-portrait-outline",
    color: colors.amber,
    label: "Modifiche solo su questo telefono",
  },
  notKept: {
    icon: "alert-circle-outline",
    color: colors.red,
    label: "Il telefono non riesce a tenere le modifiche: salvale",
  },
  draft: {
    icon: "eye-off-outline",
    color: colors.secondary,
    label: "Bozza salvata: la vedi solo tu",
  },
  changed: {
    icon: "git-compare-outline",
    color: colors.amber,
    label: "Correzioni salvate, da pubblicare",
  },
  published: { icon: "checkmark-circle-outline", color: colors.green, label: "Pubblicata" },
};

/** `savedDraft` is undefined while the server has not answered, and null when it has none. */
export function statusOf(kept, savedDraft) {
  if (kept.value) return kept.hasFailed ? "notKept" : "kept";
  if (savedDraft === undefined) return "unread";
  return savedDraft?.status ?? "empty";
}

export function DraftStatus({ status }) {
  const { icon, color, label } = LOOKS[status];
  return (
    <Row gap={6} aria-live="polite">
      <Icon name={icon} color={color} size={14} />
      <Text variant="meta" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
