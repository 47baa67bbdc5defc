import { formatKickoff } from "../../football/matches/labels.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { useToday } from "../../hooks/useNow.js";
import { ClubResultForm } from "../../newsroom/correspondents/ClubResultForm.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";

export default function ClubResultScreen({ route }) {
  const { matchId, side } = route.params;
  const today = useToday();
  // With poor signal a newer copy may never come, so the form opens on the listed one.
  const query = { ...useMatch(matchId), isFetching: false };

  return (
    <FormLoader title="Com'è finita?" query={query}>
      {(match, title) => (
        <ClubResultForm
          title={title}
          subtitle={`${match.competition.name} · ${formatKickoff(match, today)}`}
          match={match}
          side={side}
        />
      )}
    </FormLoader>
  );
}
