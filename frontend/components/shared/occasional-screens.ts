export { AccountPage } from '../accounts/AccountPage';
export { ImportExport } from '../imports/ImportExport';
export { ReportsPage } from '../reports/ReportsPage';
export { ShopProfile } from '../shop/ShopProfile';
export { ShopSetup } from '../shop/ShopSetup';
export { StaffPage } from '../staff/StaffPage';
export { SupportPage } from '../support/SupportPage';
