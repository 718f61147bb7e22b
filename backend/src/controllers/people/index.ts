import type { Route } from '../../http/route';
import { branchRoutes } from './branch-routes';
import { memberRoutes } from './member-routes';
import { staffRoutes } from './staff-routes';

export const peopleRoutes: Route[] = [...memberRoutes, ...staffRoutes, ...branchRoutes];
