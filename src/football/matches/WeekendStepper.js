import { addDays } from "../../../functions/domain/time.js";
import { IconButton } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { partsOfDay } from "../../utils/dates.js";

/** "17–18 ottobre", or "31 ottobre – 1 novembre" */
function formatWeekend(saturday) {
  const [first, last] = [saturday, addDays(saturday, 1)].map(partsOfDay);
  if (first.month === last.month) return `${first.day}–${last.day} ${last.month}`;
  return `${first.day} ${first.month} – ${last.day} ${last.month}`;
}

/** `onMove` gets -1 for the weekend before, and 1 for the one after. */
export function WeekendStepper({ saturday, onMove }) {
  return (
    <Row gap={0}>
      <IconButton
        repeats
        icon="chevron-back"
        label="Weekend precedente"
        onPress={() => onMove(-1)}
      />
      <Stack grow>
        <Text variant="cardTitle" role="heading" align="center">
          {formatWeekend(saturday)}
        </Text>
      </Stack>
      <IconButton
        repeats
        icon="chevron-forward"
        label="Weekend successivo"
        onPress={() => onMove(1)}
      />
    </Row>
  );
}
