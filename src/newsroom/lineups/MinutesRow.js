import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FigureInput } from "../../components/FigureInput.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";

export function MinutesRow({ name, appearance }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const place = appearance.starter ? "Titolare" : "Subentrato";

  return (
    <Stack gap={space.tiny} style={styles.row}>
      <Row>
        <Text variant="smallFigure" color={colors.cyan} style={styles.shirt}>
          {appearance.shirtNumber}
        </Text>
        <Stack grow gap={0}>
          <Text variant="strong">{appearance.name}</Text>
          <Text variant="meta" color={value === null ? colors.secondary : colors.amber}>
            {value === null ? place : `Corretto: erano ${appearance.computedMinutes}`}
          </Text>
        </Stack>
        <FigureInput
          ref={ref}
          label={`Minuti di ${appearance.name}`}
          placeholder={String(appearance.computedMinutes)}
          digits={3}
          invalid={fieldState.invalid}
          value={value}
          onChange={onChange}
        />
      </Row>
      {fieldState.error && (
        <Text variant="meta" role="alert" color={colors.red}>
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  shirt: { minWidth: space.large },
});
