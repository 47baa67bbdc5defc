import { readPublishedAnalysis } from "../../functions/features/reports/teamAnalysis.js";
import {
  ANALYSIS_DRAFT,
  COLUMN_DRAFT,
  REPORT_DRAFT,
} from "../../src/newsroom/drafts/draftKinds.js";
import { aLeague, aPlayer, aResult, aTeam, randomId, send } from "../support/league.js";
import { A_REPORT, aForm, aGem } from "../support/press.js";
import { aServer } from "../support/server.js";

const DENIED = { code: "permission-denied" };

let server, owner, colleague, subscriber, playerId;

beforeAll(async () => {
  server = aServer();
  owner = await server.anEditor();
  colleague = await server.anEditor();
  subscriber = await server.aSubscriber();
  playerId = await aPlayer(owner, await aTeam(owner));
});

const REPORT = {
  name: "a report",
  actions: REPORT_DRAFT.actions,
  fieldsWith: (body) => ({ ...A_REPORT, body }),
  async createId() {
    const league = await aLeague(owner, { teamNames: ["Aurora", "Borgo"] });
    const matchId = await league.aMatch();
    await send(owner, matchId, aResult(1, 0));
    return matchId;
  },
  async readPublished(matchId) {
    try {
      return (await subscriber.call("reports.getReport", { matchId })).body;
    } catch (error) {
      if (error.code === "not-found") return null;
      throw error;
    }
  },
  handOver: (matchId) =>
    owner.call("newsroom.assignMatch", { matchId, assignees: { reportOwnerId: colleague.id } }),
};

const ANALYSIS = {
  name: "a team's analysis",
  actions: ANALYSIS_DRAFT.actions,
  fieldsWith: (body) => ({ body }),
  createId: () => aTeam(owner),
  readPublished: (teamId) => readPublishedAnalysis(server.db, teamId),
  handOver: (id) => owner.call("newsroom.handOver", { kind: "team", id, toEditorId: colleague.id }),
};

const COLUMN = {
  name: "a column",
  actions: COLUMN_DRAFT.actions,
  fieldsWith: (body) => aGem([playerId], { body }),
  createId: randomId,
  readPublished: async (id) => (await server.read(`columns/${id}`))?.body ?? null,
  handOver: (id) =>
    owner.call("newsroom.handOver", { kind: "column", id, toEditorId: colleague.id }),
};

describe.each([REPORT, ANALYSIS, COLUMN])(
  "$name",
  ({ actions, fieldsWith, createId, readPublished, handOver }) => {
    let id;
    const formWith = (body, version) => aForm(id, fieldsWith(body), version);
    const readDraft = (user = owner) => user.call(actions.getDraft, { id });

    beforeEach(async () => {
      id = await createId();
    });

    test("has no draft until it is saved", async () => {
      expect(await readDraft()).toBeNull();
    });

    test("is not found by readers while it is a draft", async () => {
      await owner.call(actions.save, formWith("Prima"));

      expect(await readPublished(id)).toBeNull();
    });

    test("is seen as a draft by its owner alone", async () => {
      await owner.call(actions.save, formWith("Prima"));

      expect(await readDraft()).toMatchObject({ status: "draft", fields: { body: "Prima" } });
      await expect(readDraft(colleague)).rejects.toMatchObject(DENIED);
      await expect(readDraft(subscriber)).rejects.toMatchObject(DENIED);
      await expect(readDraft(server.stranger)).rejects.toMatchObject({ code: "unauthenticated" });
    });

    test.each(["save", "publish", "withdraw"])(
      "lets nobody but its owner %s it",
      async (action) => {
        await owner.call(actions.publish, formWith("Prima"));

        await expect(colleague.call(actions[action], formWith("Altrui", 1))).rejects.toMatchObject(
          DENIED,
        );
        await expect(subscriber.call(actions[action], formWith("Altrui", 1))).rejects.toMatchObject(
          DENIED,
        );
        expect(await readDraft()).toMatchObject({ status: "published", fields: { body: "Prima" } });
      },
    );

    test("keeps its published text while a correction is only saved", async () => {
      await owner.call(actions.publish, formWith("Prima"));

      const draft = await owner.call(actions.save, formWith("Seconda", 1));

      expect(draft.status).toBe("changed");
      expect(await readPublished(id)).toBe("Prima");
    });

    test("shows a correction once it is published", async () => {
      await owner.call(actions.publish, formWith("Prima"));

      await owner.call(actions.publish, formWith("Seconda", 1));

      expect(await readPublished(id)).toBe("Seconda");
    });

    test("is a draft again once it is withdrawn", async () => {
      await owner.call(actions.publish, formWith("Prima"));

      await owner.call(actions.withdraw, { id });

      expect(await readPublished(id)).toBeNull();
      expect(await readDraft()).toMatchObject({ status: "draft", fields: { body: "Prima" } });
    });

    test("cannot be withdrawn before it is written", async () => {
      await expect(owner.call(actions.withdraw, { id })).rejects.toThrow(
        "Non c'è nessun testo da ritirare.",
      );
    });

    test("is saved again by the form whose reply was lost", async () => {
      const form = formWith("Prima");
      await owner.call(actions.save, form);

      await owner.call(actions.save, { ...form, fields: fieldsWith("Seconda") });

      expect((await readDraft()).fields.body).toBe("Seconda");
    });

    test("is not saved over a newer version", async () => {
      await owner.call(actions.save, formWith("Prima"));
      await owner.call(actions.save, formWith("Dal tablet", 1));

      await expect(owner.call(actions.publish, formWith("Dal telefono", 1))).rejects.toThrow(
        "versione più recente",
      );
      expect((await readDraft()).fields.body).toBe("Dal tablet");
    });

    test("is refused with no text", async () => {
      await expect(owner.call(actions.publish, formWith(" \n "))).rejects.toThrow(
        "campo obbligatorio",
      );
    });

    test("passes to the colleague who is handed it", async () => {
      await owner.call(actions.save, formWith("Prima"));
      await handOver(id);

      await colleague.call(actions.publish, formWith("Del collega", 1));

      expect(await readPublished(id)).toBe("Del collega");
      await expect(readDraft(owner)).rejects.toMatchObject(DENIED);
    });
  },
);
