import { useMatch } from "../../football/matches/useMatch.js";
import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { RescheduleForm } from "../../newsroom/matchDesk/RescheduleForm.js";

export default function RescheduleFormScreen({ route }) {
  return (
    <FormLoader title="Fissa il recupero" query={useMatch(route.params.matchId)}>
      {(match, title) => <RescheduleForm title={title} match={match} />}
    </FormLoader>
  );
}
