const { E2E_API_PORT, E2E_PREVIEW_PORT, E2E_PREVIEW_URL } = process.env;

export const API_URL = `http://127.0.0.1:${E2E_API_PORT}`;
export const PREVIEW_URL = E2E_PREVIEW_URL ?? `http://localhost:${E2E_PREVIEW_PORT}`;
