import type { Route } from '../http/route';

export const paymentRoutes: Route[] = [];
