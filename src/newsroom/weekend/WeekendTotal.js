import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

export function WeekendTotal({ gironi }) {
  const sumOf = (count) => gironi.reduce((sum, girone) => sum + girone[count], 0);
  const [done, total, missing] = ["done", "total", "missing"].map(sumOf);
  const toPlay = total - done - missing;
  if (total === 0) return null;

  return (
    <Card>
      <Row>
        <Stack grow gap={0}>
          <Text variant="figure">{`${done} di ${total}`}</Text>
          <Text variant="label" color={colors.cyan}>
            Risultati
          </Text>
        </Stack>
        {missing > 0 && (
          <Pill
            label={missing === 1 ? "Ne manca 1" : `Ne mancano ${missing}`}
            color={colors.amber}
          />
        )}
      </Row>
      <ProgressBar label="Risultati inseriti" progress={done / total} />
      {toPlay > 0 && (
        <Text variant="meta">{`${countOf(toPlay, "partita", "partite")} nei prossimi giorni`}</Text>
      )}
    </Card>
  );
}
