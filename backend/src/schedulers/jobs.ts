import type { Job } from './job';

/** The jobs that every server runs. */
export const jobs: Job[] = [];
