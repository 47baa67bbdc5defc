import { useNavigation } from "@react-navigation/native";
import { colors } from "../../theme/tokens.js";
import { Menu, TaskRow } from "../desk/Menu.js";

/** Takes a round or a stage called `name` out of the plan with `run()`, and closes its form. */
export function RemovalRow({ title, name, run }) {
  const navigation = useNavigation();
  const question = {
    title: `Eliminare «${name}»?`,
    message: "Le sue partite da giocare escono dal calendario.",
    confirmLabel: "Elimina",
    destructive: true,
  };
  return (
    <Menu>
      <TaskRow
        icon="trash-outline"
        color={colors.red}
        title={title}
        question={question}
        run={run}
        onDone={() => navigation.goBack()}
      />
    </Menu>
  );
}
