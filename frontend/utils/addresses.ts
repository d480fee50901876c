import type { Href } from 'expo-router';

/** What each screen keeps in its address, so that a reload or a link finds the same place. */
interface ParamNames {
  customers: 'id' | 'q' | 'view' | 'inactive' | 'kind';
  orders:
    | 'id'
    | 'quotes'
    | 'segment'
    | 'ready'
    | 'lab'
    | 'due'
    | 'from'
    | 'to'
    | 'q'
    | 'doctor'
    | 'customer';
  payments: 'view' | 'day' | 'back';
  inventory: 'id' | 'q' | 'category' | 'low_stock' | 'inactive';
  orderEditor: 'customer' | 'edit' | 'again' | 'boxes' | 'quote' | 'remake' | 'walk_in';
  reports: 'name' | 'from' | 'to' | 'doctor';
  stockroom: 'view';
  supplierOrder: 'id';
  stockCount: 'id';
  import: 'kind';
  link: 'token';
}

export type ScreenName = keyof ParamNames;
export type ListName = 'customers' | 'orders' | 'inventory';
export type ScreenParams<Name extends ScreenName> = Partial<Record<ParamNames[Name], string>>;
export type Address = Extract<Href, { pathname: string }>;

function at<Name extends ScreenName = never>(
  pathname: string,
): (params?: ScreenParams<Name>) => Address {
  return (params) => ({ pathname, params });
}

/** With an `id`, this is the record's own route, which keeps the list's filters. */
function listAt<Name extends ListName>(pathname: string): (params?: ScreenParams<Name>) => Address {
  return (params?: ScreenParams<ListName>) => ({
    pathname: params?.id ? `${pathname}/[id]` : pathname,
    params,
  });
}

export const addresses = {
  home: at('/'),
  customers: listAt<'customers'>('/customers'),
  orders: listAt<'orders'>('/orders'),
  payments: at<'payments'>('/payments'),
  inventory: listAt<'inventory'>('/inventory'),
  orderEditor: at<'orderEditor'>('/order-editor'),
  reports: at<'reports'>('/reports'),
  import: at<'import'>('/import'),
  stockroom: at<'stockroom'>('/stockroom'),
  supplierOrder: at<'supplierOrder'>('/supplier-order'),
  stockCount: at<'stockCount'>('/stock-count'),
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

export function isRecordRoute(name: string): boolean {
  return name.endsWith('/[id]');
}
