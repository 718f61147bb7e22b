import type { Route } from '../../http/route';

export const counterRoutes: Route[] = [];
