import { PlanLoader } from "../../newsroom/stages/PlanLoader.js";
import { UsualStageForm } from "../../newsroom/stages/UsualStageForm.js";

export default function UsualStageFormScreen({ route: { params } }) {
  const title = params.zone === "playoff" ? "Aggiungi play-off" : "Aggiungi play-out";
  return <PlanLoader Form={UsualStageForm} title={title} {...params} />;
}
