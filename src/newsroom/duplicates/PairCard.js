import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Divider, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useCall } from "../../hooks/useServer.js";
import { space } from "../../theme/tokens.js";
import { MERGEABLE_KINDS } from "./mergeableKinds.js";
import { DuplicateRow } from "./DuplicateRow.js";

/** Two entities that are likely to be one. The first is the better one to keep. */
export function PairCard({ kind, pair: [first, second] }) {
  const navigation = useNavigation();
  const call = useCall();
  const { deskOf, distinctLabel } = MERGEABLE_KINDS[kind];
  const [own, other] = first.ownerId === useAccount().userId ? [first, second] : [second, first];
  const dismissal = useMutation({
    mutationFn: () => call("newsroom.markDistinct", { kind, id: own.id, otherId: other.id }),
  });
  const openDesk = ({ id }) => navigation.navigate(...deskOf(id));

  return (
    <Card list>
      <DuplicateRow kind={kind} entity={first} onPress={() => openDesk(first)} />
      <Divider />
      <DuplicateRow kind={kind} entity={second} onPress={() => openDesk(second)} />
      <Stack gap={space.tiny}>
        <ErrorNotice error={dismissal.error} />
        <Button
          variant="secondary"
          compact
          icon="git-merge-outline"
          label="Confronta e unisci"
          onPress={() =>
            navigation.navigate("Merge", { kind, keptId: first.id, goneId: second.id })
          }
        />
        <Button
          variant="plain"
          compact
          label={distinctLabel}
          busy={dismissal.isPending || dismissal.isSuccess}
          onPress={() => dismissal.mutate()}
        />
      </Stack>
    </Card>
  );
}
