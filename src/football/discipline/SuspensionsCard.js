import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Divider, Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useToday } from "../../hooks/useNow.js";
import { colors, space } from "../../theme/tokens.js";
import { EventIcon } from "../matches/EventIcon.js";
import { cardsBasisOf, describeSuspension, SUSPENSIONS_TITLE } from "./labels.js";

/** A ban or a warning. Its title is the person's name unless another is given. */
export function SuspensionRow({ suspension, title = suspension.name, onPress }) {
  const description = describeSuspension(suspension, useToday());
  const { kind, isConfirmed } = suspension;
  const label = `${title}, ${description}${isConfirmed ? "" : ", da confermare"}`;
  const content = (
    <>
      <EventIcon event={{ type: kind === "warning" ? "yellow" : "red" }} />
      <Stack grow gap={2}>
        <Text variant="strong">{title}</Text>
        <Text variant="meta">{description}</Text>
        {!isConfirmed && (
          <Text variant="meta" color={colors.amber}>
            Da confermare
          </Text>
        )}
      </Stack>
    </>
  );
  if (!onPress) {
    return (
      <Row accessible aria-label={label} style={styles.row}>
        {content}
      </Row>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" color={colors.secondary} size={16} />
    </Touchable>
  );
}

/** One team's `suspensions`. A row opens its player, unless it is given to `onChoose`. */
export function SuspensionsCard({ title = SUSPENSIONS_TITLE, suspensions, onChoose }) {
  const navigation = useNavigation();
  const listed = [...suspensions.bans, ...suspensions.warnings];

  function actionOf(suspension) {
    const { playerId } = suspension;
    if (onChoose) return () => onChoose(suspension);
    return playerId ? () => navigation.navigate("Player", { playerId }) : undefined;
  }

  return (
    <Card list title={title}>
      {listed.map((suspension, index) => (
        <Fragment key={index}>
          <SuspensionRow suspension={suspension} onPress={actionOf(suspension)} />
          <Divider />
        </Fragment>
      ))}
      <Stack gap={2} style={styles.foot}>
        {listed.length === 0 && <Text>Non risultano squalificati né diffidati.</Text>}
        <Text variant="meta">{cardsBasisOf(suspensions)}</Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingVertical: space.small,
  },
  foot: { paddingVertical: space.small },
});
