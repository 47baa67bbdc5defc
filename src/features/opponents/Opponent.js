import { useNavigation } from "@react-navigation/native";
import { MIN_MATCHES } from "../../../functions/domain/stats/opponent.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { SuspensionsCard } from "../../football/discipline/SuspensionsCard.js";
import { Crest } from "../../football/teams/Crest.js";
import { ElevenCard } from "./ElevenCard.js";
import { ChangesCard, GoalBandsCard, RecordsCard, ScorersCard } from "./FigureCards.js";

const VENUE_NAMES = { atHome: "In casa", away: "In trasferta" };
const FIRST_GOAL_NAMES = { scoringFirst: "Se lo segna", concedingFirst: "Se lo subisce" };

const FIGURE_NAMES = {
  eleven: "probabile formazione",
  scorers: "marcatori",
  goalBands: "minuti dei gol",
  atHome: "risultati in casa",
  away: "risultati in trasferta",
  scoringFirst: "partite in cui segna per prima",
  concedingFirst: "partite in cui va sotto",
  changes: "cambi",
};

/** How one `side` comes to a match, beside the `other`. */
export function Opponent({ side, other }) {
  const navigation = useNavigation();
  const { team, competition, suspensions, figures } = side;
  const sides = [side, other];
  const leftOut = Object.keys(FIGURE_NAMES).filter((name) => !figures[name]);
  return (
    <>
      <ListRow
        leading={<Crest team={team} size={40} />}
        title={team.name}
        subtitle={`I numeri sono di ${competition.name}`}
        onPress={() =>
          navigation.navigate("Team", { teamId: team.id, competitionId: competition.id })
        }
      />
      {figures.eleven && <ElevenCard eleven={figures.eleven} />}
      <SuspensionsCard suspensions={suspensions} />
      {figures.scorers && <ScorersCard scorers={figures.scorers} />}
      <GoalBandsCard side={side} />
      <GoalBandsCard side={other} />
      <RecordsCard title="In casa e in trasferta" names={VENUE_NAMES} sides={sides} />
      <RecordsCard title="Dopo il primo gol" names={FIRST_GOAL_NAMES} sides={sides} />
      {figures.changes && <ChangesCard changes={figures.changes} />}
      {leftOut.length > 0 && (
        <Notice>
          {`Con meno di ${MIN_MATCHES} partite note non mostriamo: ${leftOut.map((name) => FIGURE_NAMES[name]).join(", ")}.`}
        </Notice>
      )}
    </>
  );
}
