import type { Href } from 'expo-router';

/** What each screen keeps in its address, so that a reload or a link finds the same place. */
interface Places {
  customers: 'id' | 'q' | 'view' | 'inactive' | 'due';
  orders: 'id' | 'segment' | 'ready' | 'due' | 'from' | 'to' | 'q' | 'doctor' | 'customer';
  payments: 'view' | 'day';
  inventory: 'id' | 'q' | 'category' | 'low_stock' | 'inactive';
  orderEditor: 'customer' | 'edit' | 'again' | 'remake';
  reports: 'name' | 'from' | 'to' | 'doctor';
  import: 'kind';
  link: 'token';
}

export type PlaceName = keyof Places;
export type Place<Name extends PlaceName> = Partial<Record<Places[Name], string>>;
export type Address = Extract<Href, { pathname: string }>;

function at<Name extends PlaceName = never>(pathname: string): (params?: Place<Name>) => Address {
  return (params) => ({ pathname, params });
}

export const addresses = {
  home: at('/'),
  customers: at<'customers'>('/customers'),
  orders: at<'orders'>('/orders'),
  payments: at<'payments'>('/payments'),
  inventory: at<'inventory'>('/inventory'),
  orderEditor: at<'orderEditor'>('/order-editor'),
  reports: at<'reports'>('/reports'),
  import: at<'import'>('/import'),
  staff: at('/staff'),
  shopSetup: at('/shop-setup'),
  shopProfile: at('/shop-profile'),
  support: at('/support'),
  account: at('/account'),
  signIn: at('/sign-in'),
  signUp: at('/sign-up'),
  forgotPassword: at('/forgot-password'),
};

export const TABS = ['home', 'customers', 'orders', 'payments', 'inventory'] as const;

export function isTabPath(pathname: string): boolean {
  return TABS.some((tab) => addresses[tab]().pathname === pathname);
}

/** The same question about a route's name, which is its file's. */
export function isTabRoute(name: string | undefined): boolean {
  return name === 'index' || isTabPath(`/${name}`);
}
