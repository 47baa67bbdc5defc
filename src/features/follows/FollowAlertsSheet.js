import { ScrollView, View } from "react-native";
import { ALERT_KINDS } from "../../../functions/domain/alerts/follow.js";
import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Sheet } from "../../components/Sheet.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { ALERT_KIND_LOOKS } from "../alerts/alertKinds.js";
import { useAlertSettings } from "../alerts/useAlertSettings.js";
import { useSwitchAlert } from "./useFollowActions.js";

const SCOPES = {
  competition: "Per tutte le partite della competizione.",
  team: "Per tutte le partite della squadra.",
  player: "Per le sue partite e, tra i gol, solo per i suoi.",
};

function Switches({ follow }) {
  const switchAlert = useSwitchAlert();
  return (
    <View>
      {ALERT_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          label={ALERT_KIND_LOOKS[kind].label}
          value={follow.notify[kind]}
          onChange={(isOn) => switchAlert.mutate({ follow, kind, isOn })}
        />
      ))}
    </View>
  );
}

/** A follow's switches. */
export function FollowAlertsSheet({ follow, name, onClose }) {
  const settings = useAlertSettings();
  return (
    <Sheet title={name} subtitle="Notifiche" onClose={onClose}>
      <ScrollView>
        <Stack>
          <Text color={colors.secondary}>
            {SCOPES[follow.targetType]} Inizio e gol arrivano dalle partite in diretta.
          </Text>
          {settings?.isOn === false && (
            <Notice tone="warning" icon="notifications-off-outline">
              Su questo telefono le notifiche sono spente. Puoi attivarle dal Profilo.
            </Notice>
          )}
          <Switches follow={follow} />
        </Stack>
      </ScrollView>
      <Button label="Fatto" onPress={onClose} />
    </Sheet>
  );
}
