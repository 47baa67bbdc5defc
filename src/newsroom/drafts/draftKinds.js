import { columnSchema } from "../../../functions/domain/writing/column.js";
import { reportSchema, teamAnalysisSchema } from "../../../functions/domain/writing/report.js";
import { z } from "../../../functions/domain/schema.js";
import { saveSchemaOf } from "../../../functions/domain/versioning.js";

// The phone keeps what the form would send, with its fields as typed: they need not be valid yet.
const keptSchema = saveSchemaOf(z.looseObject({ body: z.string() }));

export const REPORT_DRAFT = {
  schema: reportSchema,
  kept: { name: "report", schema: keptSchema },
  actions: {
    getDraft: "reports.getReportDraft",
    save: "reports.saveReport",
    publish: "reports.publishReport",
    withdraw: "reports.withdrawReport",
  },
  noun: "Cronaca",
};

export const ANALYSIS_DRAFT = {
  schema: teamAnalysisSchema,
  kept: { name: "teamAnalysis", schema: keptSchema },
  actions: {
    getDraft: "reports.getAnalysisDraft",
    save: "reports.saveAnalysis",
    publish: "reports.publishAnalysis",
    withdraw: "reports.withdrawAnalysis",
  },
  noun: "Analisi",
};

export const COLUMN_DRAFT = {
  schema: columnSchema,
  kept: { name: "column", schema: keptSchema },
  actions: {
    getDraft: "columns.getDraft",
    save: "columns.save",
    publish: "columns.publish",
    withdraw: "columns.withdraw",
  },
  noun: "Rubrica",
};
