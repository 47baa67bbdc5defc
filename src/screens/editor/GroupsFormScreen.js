import { GroupsForm } from "../../newsroom/stages/GroupsForm.js";
import { PlanLoader } from "../../newsroom/stages/PlanLoader.js";

export default function GroupsFormScreen({ route: { params } }) {
  const title = params.stageId ? "Modifica i gironi" : "Nuovi gironi";
  return <PlanLoader Form={GroupsForm} title={title} {...params} />;
}
