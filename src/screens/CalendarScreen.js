import { Button } from "../components/Button.js";
import { Page } from "../components/Page.js";
import { CalendarList } from "../features/calendar/CalendarList.js";
import { CalendarToolbar } from "../features/calendar/CalendarToolbar.js";
import { useCalendar } from "../features/calendar/useCalendar.js";
import { capitalize, partsOfDay } from "../utils/dates.js";

export default function CalendarScreen({ navigation }) {
  const calendar = useCalendar();
  const { day, today, competition, chooseDay } = calendar;
  const { month, year } = partsOfDay(day);

  const actions = (
    <>
      {day !== today && (
        <Button compact variant="plain" label="Oggi" onPress={() => chooseDay(today)} />
      )}
      <Button
        compact
        variant="plain"
        label="Classifiche"
        onPress={() => navigation.navigate("Competitions")}
      />
    </>
  );

  return (
    <Page
      title="Calendario"
      subtitle={`${capitalize(month)} ${year}`}
      actions={actions}
      query={calendar.query}
      toolbar={<CalendarToolbar calendar={calendar} />}
    >
      <CalendarList key={`${day} ${competition?.id}`} calendar={calendar} />
    </Page>
  );
}
