export const media = { actions: {} };
