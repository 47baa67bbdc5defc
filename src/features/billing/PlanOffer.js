import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { Stack } from "../../components/Layout.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";
import { formatPeriod, formatPlanPrice, savingOf } from "./planLabels.js";

function PlanOption({ plan, saving, isChosen, ...props }) {
  const savingLabel = saving > 0 ? `Risparmio: ${saving}%` : null;
  return (
    <Touchable
      role="radio"
      label={[plan.name, formatPlanPrice(plan), savingLabel].filter(Boolean).join(", ")}
      aria-checked={isChosen}
      style={[styles.option, isChosen && styles.chosen]}
      {...props}
    >
      <Icon
        name={isChosen ? "checkmark-circle" : "ellipse-outline"}
        color={isChosen ? colors.cyan : colors.secondary}
        size={24}
      />
      <Stack grow gap={0}>
        <Text variant="cardTitle">{plan.name}</Text>
        {savingLabel && (
          <Text variant="pill" color={colors.green}>
            {savingLabel}
          </Text>
        )}
      </Stack>
      <Stack gap={0} style={styles.price}>
        <Text variant="smallFigure">{plan.price}</Text>
        <Text variant="meta">{formatPeriod(plan)}</Text>
      </Stack>
    </Touchable>
  );
}

function PlanPicker({ plans, chosenId, onChoose, disabled }) {
  return (
    <Stack gap={space.small} role="radiogroup" aria-label="Piano">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          saving={savingOf(plan, plans)}
          isChosen={plan.id === chosenId}
          disabled={disabled}
          onPress={() => onChoose(plan.id)}
        />
      ))}
    </Stack>
  );
}

/** The store's plans to choose from, or why there are none. */
export function PlanOffer({ query, ...picker }) {
  const hasFailed = query.isError && query.fetchStatus === "idle";

  if (hasFailed || query.data?.length === 0) {
    return (
      <Stack>
        {hasFailed ? (
          <ErrorNotice error={query.error} />
        ) : (
          <Notice>Al momento lo store non ha piani in vendita.</Notice>
        )}
        <Button label="Riprova" variant="secondary" onPress={() => query.refetch()} />
      </Stack>
    );
  }
  if (!query.isSuccess) return <QueryPlaceholder query={query} />;
  return <PlanPicker plans={query.data} {...picker} />;
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingHorizontal: space.gutter,
    paddingVertical: space.medium,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.cyan, backgroundColor: tint(colors.cyan, 0.1) },
  price: { alignItems: "flex-end" },
});
