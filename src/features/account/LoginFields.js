import { useState } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/Button.js";
import { TextField } from "../../components/forms/TextField.js";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { TAGLINE, Wordmark } from "../../components/Wordmark.js";
import { colors, space } from "../../theme/tokens.js";

export function Masthead() {
  return (
    <Stack gap={space.tiny} style={styles.masthead}>
      <Wordmark size={34} />
      <Text variant="label">{TAGLINE}</Text>
    </Stack>
  );
}

export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const [isShown, setIsShown] = useState(false);
  const eye = (
    <IconButton
      icon={isShown ? "eye-off-outline" : "eye-outline"}
      label={isShown ? "Nascondi i caratteri" : "Mostra i caratteri"}
      color={colors.secondary}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      button={eye}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: "center", paddingVertical: space.large },
});
