import { useFieldArray } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";

/** A form's list of up to `maxCount` like rules, a card each. `children(path)` gives one rule's fields. */
export function RuleList({ name, label, hint, noun, blank, maxCount, children }) {
  const { fields: rules, append, remove } = useFieldArray({ name });

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Text variant="meta">{hint}</Text>
      {rules.map((rule, index) => (
        <Card key={rule.id}>
          <Row>
            <Stack grow>
              <Text variant="cardTitle">{`${noun} ${index + 1}`}</Text>
            </Stack>
            <IconButton
              icon="trash-outline"
              color={colors.red}
              label={`Togli ${noun.toLowerCase()} ${index + 1}`}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          </Row>
          {children(`${name}.${index}`)}
        </Card>
      ))}
      {rules.length < maxCount && (
        <Button
          variant="secondary"
          compact
          icon="add"
          label={`Aggiungi ${noun.toLowerCase()}`}
          onPress={() => append(blank, { shouldFocus: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remove: { margin: -space.medium },
});
