import { FormLoader } from "../../features/desk/forms/FormLoader.js";
import { RescheduleForm } from "../../features/desk/match/RescheduleForm.js";
import { useMatch } from "../../features/matches/useMatch.js";

export default function RescheduleFormScreen({ route }) {
  return (
    <FormLoader title="Fissa il recupero" query={useMatch(route.params.matchId)}>
      {(match, title) => <RescheduleForm title={title} match={match} />}
    </FormLoader>
  );
}
