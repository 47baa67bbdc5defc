import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { addDays, dayOf, kickoffOf } from "../../../functions/domain/time.js";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Chip } from "../../components/Chips.js";
import { Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Sheet } from "../../components/Sheet.js";
import { CompetitionFinder, CompetitionList } from "../../football/competitions/CompetitionList.js";
import { useCompetitionBrowser } from "../../football/competitions/useCompetitionBrowser.js";
import { useServices } from "../../hooks/useServices.js";
import { space } from "../../theme/tokens.js";
import { DayStrip } from "./DayStrip.js";
import { TeamFinder } from "./TeamFinder.js";

const TEAM_CALENDAR = "Calendario di una squadra";

/** `onChoose` gets a competition's id, or null for all of them. */
function CompetitionFilterSheet({ isFiltered, onChoose, onClose }) {
  const navigation = useNavigation();
  const browser = useCompetitionBrowser();
  const [isFindingTeam, setIsFindingTeam] = useState(false);

  function openTeamCalendar(team) {
    onClose();
    navigation.navigate("TeamCalendar", { teamId: team.id });
  }

  if (isFindingTeam) {
    return (
      <Sheet tall title={TEAM_CALENDAR} onClose={onClose}>
        <TeamFinder onPick={openTeamCalendar} />
      </Sheet>
    );
  }

  const teamLink = (
    <Card list>
      <ListRow icon="shirt-outline" title={TEAM_CALENDAR} onPress={() => setIsFindingTeam(true)} />
    </Card>
  );
  return (
    <Sheet tall title="Scegli la competizione" onClose={onClose}>
      <CompetitionFinder browser={browser} />
      <View style={styles.list}>
        <CompetitionList
          browser={browser}
          header={teamLink}
          onPress={(competition) => onChoose(competition.id)}
        />
      </View>
      {isFiltered && (
        <Button
          variant="secondary"
          label="Mostra tutte le partite"
          onPress={() => onChoose(null)}
        />
      )}
    </Sheet>
  );
}

function CompetitionFilter({ calendar }) {
  const [isOpen, setIsOpen] = useState(false);
  const { isFiltered, competition, chooseCompetition } = calendar;
  const label = isFiltered ? (competition?.name ?? "Competizione") : "Tutte le partite";

  function choose(competitionId) {
    setIsOpen(false);
    chooseCompetition(competitionId);
  }

  return (
    <Row grow>
      <Chip
        label={label}
        aria-label={`Filtra per competizione: ${label}`}
        icon="chevron-down"
        selected={isFiltered}
        onPress={() => setIsOpen(true)}
        style={styles.filter}
      />
      {isOpen && (
        <CompetitionFilterSheet
          isFiltered={isFiltered}
          onChoose={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}

function DayPickerButton({ day, onChange }) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function pick(instant) {
    setIsOpen(false);
    onChange(dayOf(instant));
  }

  return (
    <>
      <IconButton icon="calendar-outline" label="Vai a una data" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          title="Vai a una data"
          mode="date"
          instant={kickoffOf(day, "12:00")}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CalendarToolbar({ calendar }) {
  const { day, today, daysWithMatches, chooseDay } = calendar;
  const moveBy = (days) => () => chooseDay(addDays(day, days));
  return (
    <>
      <Row gap={0} style={styles.controls}>
        <CompetitionFilter calendar={calendar} />
        <IconButton repeats icon="chevron-back" label="Settimana precedente" onPress={moveBy(-7)} />
        <DayPickerButton day={day} onChange={chooseDay} />
        <IconButton
          repeats
          icon="chevron-forward"
          label="Settimana successiva"
          onPress={moveBy(7)}
        />
      </Row>
      <DayStrip day={day} today={today} daysWithMatches={daysWithMatches} onChange={chooseDay} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -space.small },
  filter: { flexShrink: 1 },
  list: { flex: 1, marginHorizontal: -space.gutter },
});
