import type { Route } from '../http/route';

export const doctorRoutes: Route[] = [];
