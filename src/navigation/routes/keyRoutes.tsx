export const keyRoutes = {};
