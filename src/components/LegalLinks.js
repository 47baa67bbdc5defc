import { Linking, StyleSheet } from "react-native";
import { useServices } from "../hooks/useServices.js";
import { Button } from "./Button.js";
import { Row } from "./Layout.js";

export function LegalLinks() {
  const { terms, privacy } = useServices().legalLinks;
  return (
    <Row wrap gap={0} style={styles.links}>
      <Button
        role="link"
        variant="plain"
        compact
        label="Termini d'uso"
        onPress={() => Linking.openURL(terms)}
      />
      <Button
        role="link"
        variant="plain"
        compact
        label="Privacy"
        onPress={() => Linking.openURL(privacy)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center" },
});
