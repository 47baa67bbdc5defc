import { StyleSheet } from "react-native";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, fonts, space } from "../../theme/tokens.js";
import { paragraphsOf, runsOf } from "./prose.js";

function Run({ text, playerId, onOpenPlayer }) {
  if (playerId === null) return text;

  const link = onOpenPlayer && { role: "link", onPress: () => onOpenPlayer(playerId) };
  return (
    <Text variant="article" color={colors.cyan} style={styles.name} {...link}>
      {text}
    </Text>
  );
}

/** Plain text, a paragraph for each line, in which the full names of `players` stand out. */
export function ArticleBody({ text, players = [], onOpenPlayer }) {
  return (
    <Stack gap={space.gutter}>
      {paragraphsOf(text).map((paragraph, paragraphIndex) => (
        <Text key={paragraphIndex} variant="article">
          {runsOf(paragraph, players).map((run, runIndex) => (
            <Run key={runIndex} {...run} onOpenPlayer={onOpenPlayer} />
          ))}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: fonts.semibold },
});
