import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import {
  useAlertSettings,
  useAskPermission,
  useOpenPhoneSettings,
  useToggleAlerts,
} from "./useAlertSettings.js";
import { useHasAttachmentFailed } from "./AlertsProvider.js";

function Invitation({ sentence, label, icon, change }) {
  return (
    <Card title="Notifiche">
      <Text color={colors.secondary}>{sentence}</Text>
      <ErrorNotice error={change.error} />
      <Button variant="secondary" label={label} icon={icon} onPress={() => change.mutate()} />
    </Card>
  );
}

function NotAsked() {
  return (
    <Invitation
      sentence="Ricevi calcio d'inizio, gol, risultato e cronaca di chi segui."
      label="Attiva le notifiche"
      icon="notifications-outline"
      change={useAskPermission()}
    />
  );
}

function Denied() {
  return (
    <Invitation
      sentence="Le notifiche sono bloccate. Per riceverle apri le impostazioni del telefono, tocca «Notifiche» e consentile a Tribunetta."
      label="Apri le impostazioni"
      icon="settings-outline"
      change={useOpenPhoneSettings()}
    />
  );
}

function Granted({ isOn }) {
  const navigation = useNavigation();
  const toggleAlerts = useToggleAlerts();
  return (
    <ListCard title="Notifiche">
      <SwitchRow label="Notifiche su questo telefono" value={isOn} onChange={toggleAlerts.mutate} />
      <ListRow
        title="Scegli quali ricevere"
        subtitle="Per ogni competizione, squadra e giocatore"
        onPress={() => navigation.navigate("MyFollows")}
      />
    </ListCard>
  );
}

const CARDS = { undetermined: NotAsked, denied: Denied, granted: Granted };

export function NotificationSettingsCard() {
  const settings = useAlertSettings();
  const hasFailed = useHasAttachmentFailed();
  if (!settings) return null;

  const SettingsCard = CARDS[settings.permission];
  const outcome = settings.isOn ? "potrebbero non arrivare" : "potrebbero arrivarne ancora";
  return (
    <>
      <SettingsCard isOn={settings.isOn} />
      {hasFailed && settings.permission === "granted" && (
        <Notice tone="warning">
          {`Il servizio delle notifiche non risponde: per ora ${outcome}. Riproviamo tra poco.`}
        </Notice>
      )}
    </>
  );
}
