export const pressRoutes = [];
