export const PRODUCTION_PORT = Number(process.env.E2E_PORT ?? 4173);
export const DEVELOPMENT_PORT = PRODUCTION_PORT + 1;

export const PRODUCTION_URL = `http://127.0.0.1:${PRODUCTION_PORT}`;
export const DEVELOPMENT_URL = `http://127.0.0.1:${DEVELOPMENT_PORT}`;
