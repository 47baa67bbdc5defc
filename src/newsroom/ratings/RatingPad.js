import { StyleSheet } from "react-native";
import { RATINGS } from "../../../functions/domain/match/rating.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colorOfRating, formatRating, spokenRating } from "../../football/ratings/ratingLook.js";
import { colors, radius, tint } from "../../theme/tokens.js";

// Seven thumb-sized keys just fit a 360-point screen, and put the usual ratings in the middle row.
const KEY_GAP = 3;
const KEY_ROWS = [RATINGS.slice(0, 7), RATINGS.slice(7, 14), [...RATINGS.slice(14), null]];

function Key({ rating, isChosen, onRate }) {
  const color = colorOfRating(rating);
  const hue = { backgroundColor: isChosen ? color : tint(color, 0.1) };
  return (
    <Touchable
      repeats
      role="radio"
      label={spokenRating(rating)}
      aria-checked={isChosen}
      onPress={() => onRate(rating)}
      style={[styles.key, rating === null && styles.wide, hue]}
    >
      <Text variant="smallFigure" color={isChosen ? colors.page : color}>
        {formatRating(rating)}
      </Text>
    </Touchable>
  );
}

/** Every rating as a key, so that none but a valid one can be given. */
export function RatingPad({ label, value, onRate }) {
  return (
    <Stack gap={KEY_GAP} role="radiogroup" aria-label={label}>
      {KEY_ROWS.map((ratings) => (
        <Row key={ratings[0]} gap={KEY_GAP}>
          {ratings.map((rating) => (
            <Key key={String(rating)} rating={rating} isChosen={rating === value} onRate={onRate} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, flexBasis: 0, alignItems: "center", borderRadius: radius.small },
  wide: { flexGrow: 2, flexBasis: KEY_GAP },
});
