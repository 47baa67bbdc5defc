import { colors } from "../theme/tokens.js";
import { Stack } from "./Layout.js";
import { Text } from "./Text.js";

/** A big figure over its label, for a row inside a card. */
export function Figure({ label, value }) {
  return (
    <Stack grow gap={0} accessible aria-label={`${label}: ${value}`}>
      <Text variant="figure" align="center">
        {value}
      </Text>
      <Text variant="meta" color={colors.cyan} align="center">
        {label}
      </Text>
    </Stack>
  );
}
