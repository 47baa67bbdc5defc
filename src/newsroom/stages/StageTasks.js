import { withContest } from "../../../functions/domain/stages/plan.js";
import { Icon } from "../../components/Icon.js";
import { Notice } from "../../components/Notice.js";
import { useCall } from "../../hooks/useServer.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { LinkRow, Menu, TaskRow } from "../desk/Menu.js";

// For each task that one form sees to: what it says, and where that form is.
const LINKS = {
  undatedRound: ({ id, stageId }) => ({
    title: "Manca la data",
    to: "RoundForm",
    params: { stageId, roundId: id },
  }),
  undatedGroups: ({ id }) => ({
    title: "Manca la data",
    to: "GroupsForm",
    params: { stageId: id },
  }),
  lots: ({ stageId }) => ({
    title: "Pari in tutto: serve il sorteggio",
    to: stageId ? "GroupRulesForm" : "TableRulesForm",
    params: { stageId },
  }),
  vacancy: ({ stageId, roundId }) => ({
    title: `Manca una squadra: ${roundId ? "scegli chi passa" : "cambia il sorteggio"}`,
    to: roundId ? "RoundForm" : "GroupsForm",
    params: { stageId, roundId },
  }),
  shootOut: ({ id }) => ({ title: "Mancano i rigori", to: "MatchDesk", params: { matchId: id } }),
  stray: ({ id }) => ({
    title: "Non è più prevista, ma è ancora in calendario",
    to: "MatchDesk",
    params: { matchId: id },
  }),
};

function namesOf(sides, { teams }) {
  const names = sides.map(({ teamId, label }) => teams[teamId]?.name ?? label);
  return names.join(names.length === 2 ? " e " : ", ");
}

const sidesOf = ({ teamIds = [] }) => teamIds.map((teamId) => ({ teamId }));

function Dispute({ task, competition, plan, savePlan }) {
  const call = useCall();
  const { id, name, teamIds, matchIds } = task;
  const played = namesOf(sidesOf(task), competition);
  const due = task.isCancelled
    ? "per la forbice non si doveva giocare"
    : `toccherebbe a ${namesOf(task.due, competition)}`;
  const question = {
    title: `Azzerare ${countOf(matchIds.length, "partita", "partite")}?`,
    message: "Risultato, eventi e pagelle vengono tolti, e il tabellone segue la correzione.",
    confirmLabel: "Azzera",
    destructive: true,
  };

  return (
    <>
      <Notice tone="warning">{`${name}: dopo una correzione ${due}, ma sono già scese in campo ${played}.`}</Notice>
      <Menu>
        <TaskRow
          icon="checkmark-outline"
          title="Tieni chi ha giocato"
          subtitle="Squadre e risultati restano questi"
          run={() => savePlan({ stages: withContest(plan.stages, id, { keptTeamIds: teamIds }) })}
          done="Squadre confermate."
        />
        <TaskRow
          icon="refresh-outline"
          color={colors.red}
          title="Segui la correzione"
          subtitle="Azzera quello che è stato giocato"
          question={question}
          run={() => call("newsroom.clearDisputedMatches", { competitionId: competition.id, id })}
          done="Tabellone aggiornato."
        />
      </Menu>
    </>
  );
}

function TaskLink({ task, competition }) {
  const { params, ...link } = LINKS[task.type](task);
  return (
    <LinkRow
      {...link}
      leading={<Icon name="warning-outline" color={colors.amber} size={22} />}
      subtitle={[task.name, namesOf(sidesOf(task), competition)].filter(Boolean).join(": ")}
      params={{ competitionId: competition.id, ...params }}
    />
  );
}

/** What a bracket cannot go on without. */
export function StageTasks({ tasks, competition, ...planning }) {
  // Later ones may go away with the answer to the first.
  const dispute = tasks.find(({ type }) => type === "dispute");
  return (
    <>
      {dispute && (
        <Dispute key={dispute.id} task={dispute} competition={competition} {...planning} />
      )}
      <Menu label="Da sistemare">
        {tasks
          .filter(({ type }) => type in LINKS)
          .map((task) => (
            <TaskLink key={`${task.type} ${task.id}`} task={task} competition={competition} />
          ))}
      </Menu>
    </>
  );
}
