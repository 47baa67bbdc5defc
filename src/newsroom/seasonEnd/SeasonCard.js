import { useState } from "react";
import { StyleSheet } from "react-native";
import { categoryAndAreaOf } from "../../../functions/domain/competitions/directory.js";
import { teamIdsPlacedIn } from "../../../functions/domain/seasons/placements.js";
import { Button } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Text } from "../../components/Text.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { ARRIVES, doubtsOf, journeyOf, LEAVES, standingOf } from "./labels.js";

const teamsLabelOf = (teamIds) => countOf(teamIds.length, "squadra", "squadre");

function PlacementRow({ placement, competition, onPress }) {
  const { team, origin, destination, isFixed } = placement;
  const sign = origin === competition ? LEAVES : ARRIVES;
  return (
    <ListRow
      leading={<Crest team={team} />}
      title={team.name}
      subtitle={[journeyOf(placement, competition), standingOf(placement)]
        .filter(Boolean)
        .join(" · ")}
      trailing={origin === destination ? undefined : <Icon {...sign} size={22} />}
      onPress={isFixed ? undefined : onPress}
    />
  );
}

/** A competition whose next season is still to be made: who leaves it and who arrives. */
export function SeasonCard({ competition, placements, isWanted, onWant, onMove }) {
  const [showsAll, setShowsAll] = useState(false);
  const own = placements.filter(({ origin }) => origin === competition);
  const staying = own.filter(({ destination }) => destination === competition);
  const arriving = placements.filter(
    (one) => one.destination === competition && !own.includes(one),
  );
  const shown = [...own.filter((one) => showsAll || !staying.includes(one)), ...arriving];
  const teamIds = teamIdsPlacedIn(competition, placements);
  const before = teamIds.length === own.length ? "" : `, erano ${own.length}`;
  const plan = isWanted ? `${teamsLabelOf(teamIds)}${before}` : "per ora non si ripete";
  const doubts = doubtsOf(competition);

  return (
    <Menu>
      <SwitchRow
        label={competition.name}
        hint={`${categoryAndAreaOf(competition)} · ${plan}`}
        value={isWanted}
        onChange={onWant}
      />
      {isWanted && doubts !== "" && (
        <Text variant="meta" color={colors.amber} style={styles.doubts}>
          {doubts}
        </Text>
      )}
      {isWanted &&
        shown.map((placement) => (
          <PlacementRow
            key={placement.key}
            placement={placement}
            competition={competition}
            onPress={() => onMove(placement)}
          />
        ))}
      {isWanted && staying.length > 0 && (
        <Button
          variant="plain"
          compact
          label={showsAll ? "Solo chi cambia girone" : `Mostra chi resta (${staying.length})`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Menu>
  );
}

/** A competition that has its next season. */
export function StartedCard({ competition: { name, next }, season }) {
  return (
    <Menu>
      <LinkRow
        leading={<Icon name="checkmark-circle" color={colors.green} size={22} />}
        title={name}
        subtitle={`La ${season} è pronta, con ${teamsLabelOf(next.teamIds)}`}
        to="CompetitionDesk"
        params={{ competitionId: next.id }}
      />
    </Menu>
  );
}

const styles = StyleSheet.create({
  doubts: { paddingVertical: space.medium },
});
