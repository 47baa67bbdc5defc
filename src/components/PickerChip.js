import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors } from "../theme/tokens.js";
import { Chip } from "./Chips.js";
import { ListRow } from "./ListRow.js";
import { Sheet } from "./Sheet.js";

/**
 * A chip that reads `label` and opens its `options`, each `{ value, label, detail }`, in a sheet.
 * Children stand above the options.
 */
export function PickerChip({ title, label, options, value, onChange, selected = true, children }) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={selected ? `${title}: ${label}` : title}
        icon="chevron-down"
        selected={selected}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {children}
          <ScrollView role="radiogroup">
            {options.map((option) => (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                icon={option.value === value ? "radio-button-on" : "radio-button-off"}
                color={option.value === value ? colors.cyan : colors.text}
                title={option.label}
                subtitle={option.detail}
                trailing={null}
                onPress={() => choose(option)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
