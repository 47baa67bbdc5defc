import { getReport } from "./getReport.js";
import { getRatings, saveRatings } from "./ratings.js";
import { reportActions } from "./reportDrafts.js";
import { analysisActions } from "./teamAnalysis.js";

export const reports = {
  actions: {
    getRatings,
    saveRatings,
    getReport,
    getReportDraft: reportActions.getDraft,
    saveReport: reportActions.save,
    publishReport: reportActions.publish,
    withdrawReport: reportActions.withdraw,
    getAnalysisDraft: analysisActions.getDraft,
    saveAnalysis: analysisActions.save,
    publishAnalysis: analysisActions.publish,
    withdrawAnalysis: analysisActions.withdraw,
  },
};
