import { useNavigation } from "@react-navigation/native";
import { matchdaysOf } from "../../../functions/domain/competitions/schedule.js";
import { nextToEnter, saturdayFor } from "../../../functions/domain/match/weekend.js";
import { Button } from "../../components/Button.js";
import { Text } from "../../components/Text.js";
import { useWeekend } from "./useWeekend.js";

/** What follows a grid, in the weekend that it was opened from or else in that of its `matches`. */
export function useNextGirone(grid, matches = []) {
  const [played] = matchdaysOf(matches);
  const saturday = grid.saturday ?? (played && saturdayFor(played.day));
  const next = nextToEnter(useWeekend(saturday).data ?? [], grid);
  return next && { ...next, saturday };
}

export function NextGirone({ girone: { competitionId, matchday, saturday, name, done, total } }) {
  const navigation = useNavigation();
  const open = () => navigation.replace("ResultsGrid", { competitionId, matchday, saturday });
  return (
    <>
      <Text variant="meta" align="center">{`${name} · ${done} di ${total}`}</Text>
      <Button icon="arrow-forward" label="Prossimo girone" onPress={open} />
    </>
  );
}
