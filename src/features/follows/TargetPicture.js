import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Icon } from "../../components/Icon.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, tintedBox } from "../../theme/tokens.js";

export function IconDisc({ icon, color = colors.cyan, size }) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.disc, circle, tintedBox(color)]}>
      {icon && <Icon name={icon} color={color} size={size / 2} />}
    </View>
  );
}

/** A crest, a face or a cup; a blank disc while there is no `target`. */
export function TargetPicture({ targetType, target, size = 38 }) {
  if (!target) return <IconDisc color={colors.secondary} size={size} />;
  if (["club", "team"].includes(targetType)) return <Crest team={target} size={size} />;
  if (targetType === "player") {
    return <Avatar name={target.name} photoUrl={target.photoUrl} size={size} />;
  }
  return <IconDisc icon="trophy-outline" color={colors.amber} size={size} />;
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
