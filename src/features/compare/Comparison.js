import { EmptyState } from "../../components/EmptyState.js";
import { Row } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { SeasonPicker } from "../../football/players/SeasonPicker.js";
import { contenderOf } from "./contenders.js";
import { RadarCard, RadarScaleCard } from "./RadarCard.js";
import { SideBySideCard } from "./SideBySideCard.js";

const NOTHING_TO_COMPARE = {
  icon: "git-compare-outline",
  title: "Niente da confrontare",
  sentence: "Nessuno dei due compare ancora in un tabellino.",
};

export function Comparison({ profiles, seasons, season, onChangeSeason }) {
  if (!season) return <EmptyState {...NOTHING_TO_COMPARE} />;

  const contenders = profiles.map((profile) => contenderOf(profile, season));
  const absent = contenders.find(({ hasPlayed }) => !hasPlayed);
  return (
    <>
      <Row>
        <Row grow>
          <Text variant="label">Stagione a confronto</Text>
        </Row>
        <SeasonPicker seasons={seasons} season={season} onChange={onChangeSeason} />
      </Row>
      {absent && <Notice>{`${absent.player.name} non ha partite nel ${season}.`}</Notice>}
      <RadarCard contenders={contenders} />
      <SideBySideCard contenders={contenders} />
      <RadarScaleCard contenders={contenders} />
    </>
  );
}
