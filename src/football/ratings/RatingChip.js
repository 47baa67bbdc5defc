import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text.js";
import { radius, space, tintedBox } from "../../theme/tokens.js";
import { colorOfRating, formatRating, spokenRating } from "./ratingLook.js";

export function RatingChip({ rating }) {
  const color = colorOfRating(rating);
  return (
    <View accessible aria-label={spokenRating(rating)} style={[styles.chip, tintedBox(color)]}>
      <Text variant="smallFigure" color={color} numberOfLines={1}>
        {formatRating(rating)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 40,
    minHeight: 30,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.tiny,
    borderRadius: radius.small,
    borderWidth: 1,
  },
});
