import { createContext, useContext, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "../../theme/tokens.js";
import { IconButton } from "../Button.js";
import { Icon } from "../Icon.js";
import { inputFrame } from "../Input.js";
import { Row, Stack } from "../Layout.js";
import { Text } from "../Text.js";
import { Touchable } from "../Touchable.js";

export const ScrollToFieldContext = createContext(() => {});
export const OnErrorShownContext = createContext(() => {});

/**
 * A control with its label above, and its error or hint below. A form focuses its first wrong
 * field: one that has no keyboard gives its controller's `ref`, and is scrolled into view.
 */
export function Field({ ref, label, hint, error, style, children }) {
  const view = useRef(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => view.current && scrollToField(view.current) }));

  const onErrorShown = useContext(OnErrorShownContext);
  useLayoutEffect(() => {
    if (error) onErrorShown(error);
  }, [error, onErrorShown]);

  return (
    <Stack ref={view} gap={6} style={[styles.field, style]}>
      <Text variant="label" color={colors.cyan}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="meta" role="alert" color={colors.red}>
          {error}
        </Text>
      ) : (
        hint && <Text variant="meta">{hint}</Text>
      )}
    </Stack>
  );
}

/** Looks like an input and opens a picker. With `onClear`, a chosen value can be taken out. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon = "chevron-down",
  invalid,
  onClear,
  ...props
}) {
  return (
    <Row gap={0}>
      <Touchable
        label={label}
        aria-valuetext={text ?? placeholder}
        style={[styles.picker, invalid && styles.invalid]}
        {...props}
      >
        <Text variant="article" color={text ? colors.text : colors.hint} style={styles.text}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
      {onClear && text ? (
        <IconButton
          icon="close"
          label={`Svuota ${label}`}
          color={colors.secondary}
          onPress={onClear}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: space.tiny },
  picker: { ...inputFrame, flex: 1, flexDirection: "row", alignItems: "center", gap: space.small },
  invalid: { borderColor: colors.red },
  text: { flex: 1, paddingVertical: space.small },
});
