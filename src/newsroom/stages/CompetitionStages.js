import { useMutation } from "@tanstack/react-query";
import { hasLeague } from "../../../functions/domain/competitions/competition.js";
import { Card } from "../../components/Card.js";
import { Chips } from "../../components/Chips.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { ScrollArea } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Text } from "../../components/Text.js";
import { formatDayAndMonth } from "../../football/results/labels.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { countOf } from "../../utils/numbers.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { AddStageMenu } from "./AddStageMenu.js";
import { StageTasks } from "./StageTasks.js";
import { useBracket, usePlan, useSavePlan } from "./useStages.js";

const MEETINGS = [1, 2, 3, 4].map((value) => ({ value, label: countOf(value, "volta", "volte") }));

function describeDates(dates) {
  const days = dates.map(({ day }) => day).filter(Boolean);
  return days.length > 0 ? days.map(formatDayAndMonth).join(" e ") : "data da definire";
}

function KnockOutMenu({ stage, params }) {
  return (
    <Menu label={stage.name}>
      {stage.rounds.map(({ id, name, ties, dates }) => (
        <LinkRow
          key={id}
          icon="git-network-outline"
          title={name}
          subtitle={`${countOf(ties.length, "sfida", "sfide")} · ${describeDates(dates)}`}
          to="RoundForm"
          params={{ ...params, roundId: id }}
        />
      ))}
      <LinkRow icon="add" title="Aggiungi un turno" to="RoundForm" params={params} />
    </Menu>
  );
}

function GroupsMenu({ stage, params }) {
  return (
    <Menu label={stage.name}>
      <LinkRow
        icon="grid-outline"
        title="Gironi e date"
        subtitle={`${countOf(stage.groups.length, "girone", "gironi")} · ${describeDates(stage.dates.slice(0, 1))}`}
        to="GroupsForm"
        params={params}
      />
      <LinkRow
        icon="podium-outline"
        title="Regole delle classifiche"
        subtitle="Penalizzazioni, ritiri e sorteggi"
        to="GroupRulesForm"
        params={params}
      />
    </Menu>
  );
}

/** When the league's table gives its places to the stages. */
function LeagueEnd({ league, missingResults, savePlan }) {
  const saving = useMutation({
    mutationFn: (changes) => savePlan({ league: { ...league, ...changes } }),
  });
  const missing = countOf(missingResults, "risultato", "risultati");

  return (
    <>
      <SectionLabel>Fine del campionato</SectionLabel>
      <Card>
        <Text>Le squadre entrano nelle fasi quando si sono tutte incontrate:</Text>
        <Chips
          wrap
          label="Incontri"
          options={MEETINGS}
          value={league.meetings}
          onChange={(meetings) => saving.mutate({ meetings })}
        />
        {(missingResults > 0 || league.isFinal) && (
          <SwitchRow
            label="La classifica è già definitiva"
            hint={`Solo se il campionato si chiude con ${missing} in meno.`}
            value={league.isFinal}
            disabled={saving.isPending}
            onChange={(isFinal) => saving.mutate({ isFinal })}
          />
        )}
        <ErrorNotice error={saving.error} />
      </Card>
    </>
  );
}

function Stages({ competition, plan, bracket }) {
  const savePlan = useSavePlan(competition, plan);
  return (
    <>
      <StageTasks tasks={bracket.tasks} competition={competition} plan={plan} savePlan={savePlan} />
      {competition.teamIds.length === 0 && (
        <Notice>Prima del sorteggio iscrivi le squadre, da «Squadre».</Notice>
      )}
      {plan.stages.map((stage) => {
        const StageMenu = stage.kind === "groups" ? GroupsMenu : KnockOutMenu;
        const params = { competitionId: competition.id, stageId: stage.id };
        return <StageMenu key={stage.id} stage={stage} params={params} />;
      })}
      <AddStageMenu
        label={plan.stages.length > 0 ? "Un'altra fase" : "La prima fase"}
        competition={competition}
      />
      {hasLeague(competition) && (
        <LeagueEnd
          league={plan.league}
          missingResults={bracket.missingLeagueResults}
          savePlan={savePlan}
        />
      )}
    </>
  );
}

export function CompetitionStages({ competition }) {
  const refresh = useRefreshScreen();
  const plan = usePlan(competition.id);
  const bracket = useBracket(competition.id);
  return (
    <ScrollArea onRefresh={refresh}>
      <QueryState query={plan.data ? bracket : plan}>
        {() => <Stages competition={competition} plan={plan.data} bracket={bracket.data} />}
      </QueryState>
    </ScrollArea>
  );
}
