import { StyleSheet } from "react-native";
import { Button } from "../components/Button.js";
import { Row, Stack } from "../components/Layout.js";
import { LegalLinks } from "../components/LegalLinks.js";
import { ErrorNotice, Notice } from "../components/Notice.js";
import { ScrollPage } from "../components/Page.js";
import { Text } from "../components/Text.js";
import { Wordmark } from "../components/Wordmark.js";
import { Benefits } from "../features/billing/Benefits.js";
import { ManageButton } from "../features/billing/ManageButton.js";
import { PlanOffer } from "../features/billing/PlanOffer.js";
import { RestoreButton } from "../features/billing/RestoreButton.js";
import { SubscribeFooter } from "../features/billing/SubscribeFooter.js";
import { usePaywall } from "../features/billing/usePaywall.js";
import { useSubscriptionStatus } from "../features/billing/useSubscriptionStatus.js";
import { useAccount } from "../hooks/useAccount.js";
import { space } from "../theme/tokens.js";

const RENEWAL_TERMS =
  "Paghi con l'account dello store. L'abbonamento si rinnova da solo, se non lo disdici nello store almeno 24 ore prima della scadenza. Foto e video sono a parte.";

export default function PaywallScreen({ navigation }) {
  const { plansQuery, plan, choose, purchase, subscribe, restore, startRestore } = usePaywall();
  const status = useSubscriptionStatus();
  const { email } = useAccount();

  // The store still tries to charge a suspended subscription, so a second one would cost twice.
  const footer = status.isOnHold ? (
    <>
      <ErrorNotice error={restore.error} />
      <ManageButton />
    </>
  ) : (
    <SubscribeFooter plan={plan} purchase={purchase} restore={restore} onSubscribe={subscribe} />
  );

  return (
    <ScrollPage title={<Wordmark size={18} />} closeLabel="Chiudi" footer={footer}>
      <Stack style={styles.pitch}>
        <Text variant="title" role="heading">
          Vai oltre il risultato
        </Text>
        <Benefits />
      </Stack>
      {status.isOnHold ? (
        <Notice tone="warning">{status.sentence}</Notice>
      ) : (
        <PlanOffer
          query={plansQuery}
          chosenId={plan?.id}
          disabled={purchase.isPending}
          onChoose={choose}
        />
      )}
      <Row wrap gap={0} style={styles.otherWays}>
        <RestoreButton
          busy={restore.isPending}
          disabled={purchase.isPending}
          onPress={startRestore}
        />
        {!email && (
          <Button
            label="Ho già un account"
            variant="plain"
            compact
            onPress={() => navigation.navigate("SignIn")}
          />
        )}
      </Row>
      <Text variant="meta" align="center">
        {RENEWAL_TERMS}
      </Text>
      <LegalLinks />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  pitch: { paddingBottom: space.small },
  otherWays: { justifyContent: "center" },
});
