// Only Metro understands require.context. In a module of its own, Jest can replace it.
export const routeContext = require.context('./app');
