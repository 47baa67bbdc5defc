import { useNavigation } from "@react-navigation/native";
import { Children, Fragment } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { colors, space } from "../../theme/tokens.js";
import { useTask } from "./useTask.js";

/** A labelled card of rows. With no rows it shows nothing. */
export function Menu({ label, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <Card list>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function LinkRow({ to, params, ...row }) {
  const navigation = useNavigation();
  return <ListRow label={row.title} onPress={() => navigation.navigate(to, params)} {...row} />;
}

/** A row that shows how a task of `useTask` is going. */
export function TaskStateRow({ task, ...row }) {
  return (
    <View>
      <ListRow
        label={row.title}
        disabled={task.isBusy}
        trailing={task.isBusy ? <ActivityIndicator color={colors.cyan} /> : null}
        {...row}
      />
      {task.error && (
        <View style={styles.error}>
          <ErrorNotice error={task.error} />
        </View>
      )}
    </View>
  );
}

/** A row that starts a task when it is tapped. */
export function TaskRow({ question, run, done, onDone, ...row }) {
  const task = useTask();
  return (
    <TaskStateRow
      task={task}
      onPress={() => task.start({ question, run, done, onDone })}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: space.medium },
});
