import { ALERT_KINDS } from "../../functions/domain/alerts/follow.js";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { EmptyState } from "../components/EmptyState.js";
import { Icon } from "../components/Icon.js";
import { Row } from "../components/Layout.js";
import { ErrorNotice } from "../components/Notice.js";
import { ScrollPage } from "../components/Page.js";
import { Text } from "../components/Text.js";
import { ALERT_KIND_LOOKS } from "../features/alerts/alertKinds.js";
import { useAskPermission } from "../features/alerts/useAlertSettings.js";
import { space } from "../theme/tokens.js";

export default function AlertsIntroScreen({ navigation }) {
  const askPermission = useAskPermission();
  const footer = (
    <>
      <ErrorNotice error={askPermission.error} />
      <Button
        label="Attiva le notifiche"
        busy={askPermission.isPending}
        onPress={() => askPermission.mutate(undefined, { onSuccess: () => navigation.goBack() })}
      />
    </>
  );

  return (
    <ScrollPage title="Notifiche" closeLabel="Non ora" footer={footer}>
      <EmptyState
        icon="notifications-outline"
        title="Non perderti un gol"
        sentence="Ti avvisiamo solo per chi segui. Con la campanella accanto a ogni nome scegli che cosa ricevere."
      />
      <Card>
        {ALERT_KINDS.map((kind) => (
          <Row key={kind} gap={space.medium}>
            <Icon name={ALERT_KIND_LOOKS[kind].icon} />
            <Text variant="strong">{ALERT_KIND_LOOKS[kind].label}</Text>
          </Row>
        ))}
      </Card>
    </ScrollPage>
  );
}
