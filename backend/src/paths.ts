import { fileURLToPath } from 'node:url';

/** The same path leads there from backend/src and from the bundle in backend/dist. */
export const WEB_ROOT = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
