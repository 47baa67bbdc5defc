import { useNavigation } from "@react-navigation/native";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Avatar } from "../../components/Avatar.js";
import { Row, Stack } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { useAccount } from "../../hooks/useAccount.js";
import { colors, space } from "../../theme/tokens.js";
import { EmailVerification } from "./EmailVerification.js";
import { useIsAuthUnreachable } from "./useIsAuthUnreachable.js";

function Invitation({ isGuest }) {
  const navigation = useNavigation();
  return (
    <Card title="Il tuo account">
      <Text color={colors.secondary}>
        {isGuest
          ? "Quello che segui e acquisti è legato a questo telefono. Registrati per non perderlo."
          : "Con un account ritrovi squadre seguite, abbonamento e foto su ogni telefono."}
      </Text>
      <Button label="Accedi" onPress={() => navigation.navigate("SignIn")} />
      <Button
        label="Crea un account"
        variant="secondary"
        onPress={() => navigation.navigate("Register")}
      />
    </Card>
  );
}

function Identity({ displayName, email, isEmailVerified, isEditor }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap={space.medium}>
        <Avatar name={displayName ?? email} size={52} />
        <Stack grow gap={space.tiny}>
          <Text variant="heading">{displayName ?? "Il tuo account"}</Text>
          <Text variant="meta">{email}</Text>
          <Row>
            {isEditor && <Pill label="In redazione" icon="create-outline" />}
            {isEmailVerified && !isEditor && (
              <Pill label="Verificato" icon="checkmark" color={colors.green} />
            )}
          </Row>
        </Stack>
        <IconButton
          icon="pencil-outline"
          label="Cambia nome"
          onPress={() => navigation.navigate("DisplayName")}
        />
      </Row>
      {!isEmailVerified && <EmailVerification />}
    </Card>
  );
}

export function AccountCard() {
  const account = useAccount();
  const isAuthUnreachable = useIsAuthUnreachable();
  return (
    <>
      {isAuthUnreachable && (
        <Notice tone="error">
          Il servizio di accesso non risponde. Puoi continuare a usare il resto di Tribunetta.
        </Notice>
      )}
      {account.email ? <Identity {...account} /> : <Invitation isGuest={account.isGuest} />}
    </>
  );
}
