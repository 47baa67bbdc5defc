import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { ITALY } from "../../functions/domain/time.js";
import { Button } from "../components/Button.js";
import { Sheet } from "../components/Sheet.js";
import { colors } from "../theme/tokens.js";

function AndroidDialog({ mode, instant, onPick, onClose }) {
  // A change in any of these puts the open dialog back to `value`, so the first ones are kept.
  const [firstProps] = useState({
    value: new Date(instant),
    onValueChange: (event, date) => onPick(date.getTime()),
    onDismiss: onClose,
  });
  return (
    <DateTimePicker
      testID="phonePicker"
      mode={mode}
      timeZoneName={ITALY}
      is24Hour
      {...firstProps}
    />
  );
}

function IosSheet({ title, mode, instant, onPick, onClose }) {
  const [value, setValue] = useState(new Date(instant));
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        testID="phonePicker"
        mode={mode}
        value={value}
        display={mode === "date" ? "inline" : "spinner"}
        timeZoneName={ITALY}
        locale="it-IT"
        themeVariant="dark"
        accentColor={colors.cyan}
        onValueChange={(event, date) => setValue(date)}
      />
      <Button label="Conferma" onPress={() => onPick(value.getTime())} />
    </Sheet>
  );
}

/** The phone's own picker, on Italian time. `mode` is "date" or "time". */
export const PhoneDateTimePicker = Platform.OS === "android" ? AndroidDialog : IosSheet;
