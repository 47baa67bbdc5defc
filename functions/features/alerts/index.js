export const alerts = { actions: {} };
