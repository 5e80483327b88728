// Offset from the dev stack's ports, so that the tests can run beside `npm run dev`.
export const BASE_PORT = Number(process.env.MOUY_DEV_PORT ?? 8000) + 10;

export const API_URL = `http://127.0.0.1:${BASE_PORT}`;
export const PROVIDERS_URL = `http://127.0.0.1:${BASE_PORT + 1}`;
export const PREVIEW_URL = `http://127.0.0.1:${BASE_PORT + 2}`;
