export const deskRoutes = [];
