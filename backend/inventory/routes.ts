import type { Route } from '../http/route';

export const inventoryRoutes: Route[] = [];
