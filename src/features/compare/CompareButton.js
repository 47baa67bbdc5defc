import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../components/Button.js";
import { RivalPickerSheet } from "./RivalPickerSheet.js";

export function CompareButton({ player, season }) {
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);

  function compareWith(rival) {
    setIsPicking(false);
    navigation.navigate("Compare", { playerId: player.id, otherPlayerId: rival.id, season });
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="git-compare-outline"
        label="Confronta"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <RivalPickerSheet
          player={player}
          onPick={compareWith}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
