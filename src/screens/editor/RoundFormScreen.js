import { PlanLoader } from "../../newsroom/stages/PlanLoader.js";
import { RoundForm } from "../../newsroom/stages/RoundForm.js";

export default function RoundFormScreen({ route: { params } }) {
  const title = params.roundId ? "Modifica il turno" : "Nuovo turno";
  return <PlanLoader Form={RoundForm} title={title} {...params} />;
}
