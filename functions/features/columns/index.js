export const columns = { actions: {} };
