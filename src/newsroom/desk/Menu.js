import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Children } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { useToast } from "../../components/Toast.js";
import { useServices } from "../../hooks/useServices.js";
import { colors, space } from "../../theme/tokens.js";

/** A labelled card of rows. With no rows it shows nothing. */
export function Menu({ label, children }) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <ListCard>{children}</ListCard>
    </>
  );
}

export function LinkRow({ to, params, ...row }) {
  const navigation = useNavigation();
  return <ListRow label={row.title} onPress={() => navigation.navigate(to, params)} {...row} />;
}

/** A row that shows how a mutation is going. */
export function MutationRow({ mutation, ...row }) {
  return (
    <View>
      <ListRow
        label={row.title}
        disabled={mutation.isPending}
        trailing={mutation.isPending ? <ActivityIndicator color={colors.cyan} /> : null}
        {...row}
      />
      {mutation.error && (
        <View style={styles.error}>
          <ErrorNotice error={mutation.error} />
        </View>
      )}
    </View>
  );
}

/** A tap asks the `question` if there is one, awaits `run()`, and then shows the sentence `done`. */
export function TaskRow({ question, run, done, onDone, ...row }) {
  const { dialogs } = useServices();
  const toast = useToast();
  const mutation = useMutation({
    mutationFn: (task) => task.run(),
    onSuccess(reply, task) {
      if (task.done) toast(task.done);
      task.onDone?.(reply);
    },
  });

  async function start() {
    if (question && !(await dialogs.confirm(question))) return;
    // The change may reach the screen before its reply, and turn the row into its opposite.
    mutation.mutate({ run, done, onDone });
  }

  return <MutationRow mutation={mutation} onPress={start} {...row} />;
}

const styles = StyleSheet.create({
  error: { paddingBottom: space.medium },
});
