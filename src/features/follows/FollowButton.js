import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../components/Button.js";
import { Row } from "../../components/Layout.js";
import { colors, space } from "../../theme/tokens.js";
import { FollowAlertsSheet } from "./FollowAlertsSheet.js";
import { useStartFollowing, useStopFollowing } from "./useFollowActions.js";
import { findFollow, useFollows } from "./useFollows.js";

/** The bell that opens a follow's switches, and the star that ends it. */
export function FollowControls({ follow, name }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stop = useStopFollowing();
  const hasAlerts = Object.values(follow.notify).includes(true);
  return (
    <Row gap={0}>
      <IconButton
        icon={hasAlerts ? "notifications-outline" : "notifications-off-outline"}
        color={hasAlerts ? colors.cyan : colors.secondary}
        label={`Notifiche di ${name}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        icon="star"
        label={`Non seguire più ${name}`}
        onPress={() => stop.mutate(follow)}
      />
      {isSheetOpen && (
        <FollowAlertsSheet follow={follow} name={name} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

/** `target` is the public document of a "competition", a "team" or a "player". */
export function FollowButton({ targetType, target }) {
  const follow = findFollow(useFollows().data, targetType, target);
  const start = useStartFollowing();
  if (follow) return <FollowControls follow={follow} name={target.name} />;

  return (
    <Button
      compact
      variant="secondary"
      label="Segui"
      aria-label={`Segui ${target.name}`}
      busy={start.isPending}
      onPress={() => start.mutate({ targetType, target })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: space.small },
});
