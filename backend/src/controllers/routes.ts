import type { Route } from '../http/route';
import { authRoutes } from './auth-controller';
import { catalogueRoutes } from './catalogue';
import { counterRoutes } from './counter';
import { organisationRoutes } from './organisation-controller';
import { passwordRoutes } from './password-controller';
import { peopleRoutes } from './people';
import { reportsRoutes } from './reports';
import { systemRoutes } from './system-controller';

export const routes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...passwordRoutes,
  ...organisationRoutes,
  ...counterRoutes,
  ...catalogueRoutes,
  ...peopleRoutes,
  ...reportsRoutes,
];
