import { Button, IconButton } from "../components/Button.js";
import { Page } from "../components/Page.js";
import { useTextScale } from "../components/useTextScale.js";
import { CalendarList } from "../features/calendar/CalendarList.js";
import { CalendarToolbar } from "../features/calendar/CalendarToolbar.js";
import { useCalendar } from "../features/calendar/useCalendar.js";
import { capitalize, partsOfDay } from "../utils/dates.js";

export default function CalendarScreen({ navigation }) {
  const calendar = useCalendar();
  const { day, today, competition, chooseDay } = calendar;
  const { month, year } = partsOfDay(day);
  const isTextLarge = useTextScale() > 1.15;
  const toTables = { label: "Classifiche", onPress: () => navigation.navigate("Competitions") };

  const actions = (
    <>
      {day !== today && (
        <Button compact variant="plain" label="Oggi" onPress={() => chooseDay(today)} />
      )}
      {isTextLarge ? (
        <IconButton icon="trophy-outline" {...toTables} />
      ) : (
        <Button compact variant="plain" {...toTables} />
      )}
    </>
  );

  return (
    <Page
      title="Calendario"
      subtitle={`${capitalize(month)} ${year}`}
      actions={actions}
      query={calendar.list.everything}
      toolbar={<CalendarToolbar calendar={calendar} />}
    >
      <CalendarList key={`${day} ${competition?.id}`} calendar={calendar} />
    </Page>
  );
}
