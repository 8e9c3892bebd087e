export const DEV_API_PORT = Number(process.env.PORT || 3000);
export const DEV_APP_PORT = Number(process.env.APP_PORT || 8081);

/** Serves the local push gateway and the sample media. */
export const DEV_GATEWAY_PORT = DEV_API_PORT + 1;

export const DEV_APP_URL = `http://localhost:${DEV_APP_PORT}`;
