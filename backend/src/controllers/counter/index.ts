import type { Route } from '../../http/route';
import { commandRoutes } from './command-controller';
import { floorRoutes } from './floor-controller';

export const counterRoutes: Route[] = [...floorRoutes, ...commandRoutes];
