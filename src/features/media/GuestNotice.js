import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";

export function GuestNotice() {
  const navigation = useNavigation();
  return (
    <Card title="Non perdere i tuoi acquisti">
      <Text color={colors.secondary}>
        Lo store non ripristina foto e video. Con un account li ritrovi anche su un altro telefono.
      </Text>
      <Button
        variant="secondary"
        compact
        label="Crea un account"
        onPress={() => navigation.navigate("Register")}
      />
    </Card>
  );
}
