export const reports = { actions: {} };
