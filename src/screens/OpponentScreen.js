import { otherSide, SIDES } from "../../functions/domain/match/sides.js";
import { ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { Segments } from "../components/Segments.js";
import { Locked } from "../features/billing/Locked.js";
import { useLockedQuery } from "../features/billing/useLockedQuery.js";
import { Opponent } from "../features/opponents/Opponent.js";
import { useRefreshScreen } from "../hooks/useRefreshScreen.js";

export default function OpponentScreen({ route, navigation }) {
  const { matchId, side = "home" } = route.params;
  const query = useLockedQuery("stats.getOpponents", { matchId });
  const refresh = useRefreshScreen();

  const toolbar = query.data && (
    <Segments
      options={SIDES.map((value) => ({ value, label: query.data[value].team.shortName }))}
      value={side}
      onChange={(chosen) => navigation.setParams({ side: chosen })}
    />
  );
  return (
    <ScrollPage title="L'avversario" query={query} onRefresh={refresh} toolbar={toolbar}>
      <Locked
        title="«L'avversario» è per gli abbonati"
        sentence="Probabile formazione, squalificati, rigorista, minuti dei gol e dei cambi delle due squadre."
      >
        <QueryState query={query}>
          {(sides) => <Opponent side={sides[side]} other={sides[otherSide(side)]} />}
        </QueryState>
      </Locked>
    </ScrollPage>
  );
}
