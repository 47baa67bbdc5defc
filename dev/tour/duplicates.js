import { create, randomId } from "../newsroomCalls.js";

export async function tourDuplicates({ desk, colleague, match }) {
  const kind = "player";
  const fields = { firstName: "Ivo", lastName: "Doppi", teamId: match.homeTeamId };
  const keptId = await create(desk, "Player", fields);
  const goneId = await create(desk, "Player", fields);
  const id = randomId();

  await desk.call("newsroom.listDuplicates", { kind });
  await desk.call("newsroom.previewMerge", { kind, keptId, goneId });
  await desk.call("newsroom.merge", { id, kind, keptId, goneId });
  await desk.call("newsroom.listMerges", { kind, id: keptId });
  await desk.call("newsroom.undoMerge", { id });
  await desk.call("newsroom.markDistinct", { kind, id: keptId, otherId: goneId });

  const request = await colleague.call("newsroom.askForHandOver", { kind, id: goneId });
  await desk.call("newsroom.answerRequest", { id: request.id, isGranted: false });
}
