import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../theme/tokens.js";
import { IconButton } from "./Button.js";
import { Icon } from "./Icon.js";
import { Input } from "./Input.js";

export function SearchBox({ label, value, onChange, ...props }) {
  return (
    <View style={styles.box}>
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={80}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, value !== "" && styles.besideClear]}
        {...props}
      />
      <View style={styles.lens}>
        <Icon name="search-outline" color={colors.secondary} />
      </View>
      {value !== "" && (
        <IconButton
          icon="close"
          label="Cancella la ricerca"
          color={colors.secondary}
          onPress={() => onChange("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  input: { paddingLeft: 40 },
  besideClear: { paddingRight: sizes.target },
  lens: { position: "absolute", left: space.medium, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
