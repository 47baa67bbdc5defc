import { EmptyState } from "../../components/EmptyState.js";
import { Row } from "../../components/Layout.js";
import { QueryPlaceholder, QueryState } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { SeasonPicker } from "../../football/players/SeasonPicker.js";
import { countOf } from "../../utils/numbers.js";
import { Locked } from "../billing/Locked.js";
import { CompareButton } from "../compare/CompareButton.js";
import { CareerTab } from "./CareerTab.js";
import { MatchLogTab } from "./MatchLogTab.js";
import { PlayerSuspensions } from "./PlayerSuspensions.js";
import { SeasonTab } from "./SeasonTab.js";
import { StrengthsCard } from "./StrengthsCard.js";

const TAB_CONTENTS = { season: SeasonTab, matches: MatchLogTab, career: CareerTab };

function NoMatchesYet({ profile: { player } }) {
  return (
    <>
      <StrengthsCard strengths={player.strengths} />
      <EmptyState
        icon="stats-chart-outline"
        title="Ancora nessuna partita"
        sentence="I numeri compaiono dopo il primo tabellino con il suo nome."
      />
    </>
  );
}

function Figures({ query, tab, season, onChooseSeason }) {
  const profile = query.data;
  const seasons = profile.seasons.map((one) => one.season);
  const Content = profile.season ? TAB_CONTENTS[tab] : NoMatchesYet;
  return (
    <>
      {tab === "season" && <PlayerSuspensions suspensions={profile.suspensions} />}
      <Row>
        <Row grow>
          {profile.season && tab !== "career" && (
            <SeasonPicker
              seasons={seasons}
              season={season ?? profile.season}
              onChange={onChooseSeason}
            />
          )}
          {profile.season && tab === "career" && (
            <Text variant="label">{countOf(seasons.length, "stagione", "stagioni")}</Text>
          )}
        </Row>
        <CompareButton player={profile.player} season={season} />
      </Row>
      {query.isPlaceholderData ? <QueryPlaceholder query={query} /> : <Content profile={profile} />}
    </>
  );
}

/** The locked tabs of a player's page: "season", "matches" or "career". */
export function PlayerProfile(props) {
  return (
    <Locked
      title="La scheda è per gli abbonati"
      sentence="Presenze, minuti, voti, punti di forza e il confronto con gli altri, stagione per stagione."
    >
      <QueryState query={props.query}>{() => <Figures {...props} />}</QueryState>
    </Locked>
  );
}
