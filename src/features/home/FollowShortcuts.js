import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, space } from "../../theme/tokens.js";
import { IconDisc, TargetPicture } from "../follows/TargetPicture.js";
import { TARGETS } from "../follows/targets.js";
import { useFollowTarget } from "../follows/useFollowTarget.js";
import { SHORTCUT_COUNT } from "./queries.js";

const PICTURE_SIZE = 32;

function Shortcut({ picture, title, subtitle, route }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate(...route)}
      style={styles.shortcut}
    >
      {picture}
      <Stack gap={0} style={styles.words}>
        <Text variant="pill" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {subtitle}
        </Text>
      </Stack>
    </Touchable>
  );
}

function FollowShortcut({ follow }) {
  const { targetType } = follow;
  const target = useFollowTarget(follow).data;
  if (!target) return null;
  return (
    <Shortcut
      picture={<TargetPicture targetType={targetType} target={target} size={PICTURE_SIZE} />}
      title={target.shortName ?? target.name}
      subtitle={target.season ?? CATEGORY_LABELS[target.category]}
      route={TARGETS[targetType].routeOf(target)}
    />
  );
}

/** The way to the pages of the reader's first follows, and to the list of them all. */
export function FollowShortcuts({ follows }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.shortcuts}
    >
      {follows.slice(0, SHORTCUT_COUNT).map((follow) => (
        <FollowShortcut key={follow.id} follow={follow} />
      ))}
      <Shortcut
        picture={<IconDisc icon="star-outline" size={PICTURE_SIZE} />}
        title="Chi seguo"
        subtitle={`${follows.length} in tutto`}
        route={["MyFollows"]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  shortcuts: { gap: space.small, paddingHorizontal: space.gutter },
  shortcut: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    padding: space.small,
    paddingRight: space.medium,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.track,
  },
  words: { maxWidth: 160 },
});
