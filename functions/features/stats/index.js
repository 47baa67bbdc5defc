export const stats = { actions: {} };
