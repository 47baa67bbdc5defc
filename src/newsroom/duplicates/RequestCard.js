import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useCall } from "../../hooks/useServer.js";
import { CONSEQUENCES } from "../desk/HandOverRow.js";
import { useStaffNames } from "../desk/useStaff.js";
import { MERGEABLE_KINDS } from "./mergeableKinds.js";

/** A colleague's request for one of the editor's players or teams. */
export function RequestCard({ request: { id, kind, recordId, askerId, ownerId } }) {
  const call = useCall();
  const nameOf = useStaffNames();
  const { EntityRow, sourceOf } = MERGEABLE_KINDS[kind];
  const { data: entity } = useFirestoreQuery(sourceOf(recordId), { staleTime: 0 });
  const isLost = entity !== undefined && entity?.ownerId !== ownerId;
  const answer = useMutation({
    mutationFn: (isGranted) => call("newsroom.answerRequest", { id, isGranted }),
  });
  const buttonFor = (isGranted) => ({
    compact: true,
    style: styles.button,
    disabled: answer.isPending,
    busy: answer.isPending && answer.variables === isGranted,
    onPress: () => answer.mutate(isGranted),
  });

  return (
    <Card title={`La chiede ${nameOf(askerId)}`}>
      {entity && <EntityRow entity={entity} />}
      <Text variant="meta">{isLost ? "Questa scheda non è più tua." : CONSEQUENCES[kind]}</Text>
      <ErrorNotice error={answer.error} />
      <Row>
        <Button variant="secondary" label={isLost ? "Chiudi" : "Rifiuta"} {...buttonFor(false)} />
        {entity && !isLost && <Button label="Passa" {...buttonFor(true)} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
