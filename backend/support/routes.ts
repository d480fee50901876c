import type { Route } from '../http/route';

export const supportRoutes: Route[] = [];
