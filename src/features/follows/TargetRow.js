import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ListRow } from "../../components/ListRow.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { colors, space } from "../../theme/tokens.js";
import { FollowButton, FollowControls } from "./FollowButton.js";
import { TargetPicture } from "./TargetPicture.js";
import { TARGETS } from "./targets.js";
import { useFollowTarget } from "./useFollowTarget.js";

function HeadedRow({ heading, ...row }) {
  return (
    <View style={[row.trailing && styles.row, heading && styles.firstOfGroup]}>
      {heading && <SectionLabel>{heading}</SectionLabel>}
      <ListRow {...row} />
    </View>
  );
}

/** A competition, team or player with its Follow button, or a club. It opens their page. */
export function TargetRow({ heading, targetType, target }) {
  const navigation = useNavigation();
  const { subtitleOf, routeOf } = TARGETS[targetType];
  const button = <FollowButton targetType={targetType} target={target} />;
  return (
    <HeadedRow
      heading={heading}
      leading={<TargetPicture targetType={targetType} target={target} />}
      title={target.name}
      subtitle={subtitleOf(target)}
      trailing={targetType === "club" ? undefined : button}
      onPress={() => navigation.navigate(...routeOf(target))}
    />
  );
}

function standInTitleOf(query, targetType) {
  if (query.data === null) return TARGETS[targetType].goneTitle;
  return query.isFetching ? "Caricamento…" : "Nome non ancora scaricato";
}

/** A follow, which can be ended even when what it points to is gone. */
export function FollowRow({ heading, follow }) {
  const { targetType } = follow;
  const target = useFollowTarget(follow);
  if (target.data) {
    return <TargetRow heading={heading} targetType={targetType} target={target.data} />;
  }
  const title = standInTitleOf(target, targetType);
  return (
    <HeadedRow
      heading={heading}
      leading={<TargetPicture />}
      title={title}
      color={colors.secondary}
      trailing={target.data === null && <FollowControls follow={follow} name={title} />}
    />
  );
}

const styles = StyleSheet.create({
  // The controls bring room of their own, which would set them in from the page's edge.
  row: { marginRight: -space.small },
  firstOfGroup: { paddingTop: space.small },
});
