import { GroupRulesForm } from "../../newsroom/stages/GroupRulesForm.js";
import { PlanLoader } from "../../newsroom/stages/PlanLoader.js";

export default function GroupRulesFormScreen({ route: { params } }) {
  return <PlanLoader Form={GroupRulesForm} title="Regole delle classifiche" {...params} />;
}
