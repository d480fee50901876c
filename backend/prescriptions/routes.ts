import type { Route } from '../http/route';

export const prescriptionRoutes: Route[] = [];
