import '../../services/later-texts';

export { AccountPage } from '../accounts/AccountPage';
export { CountPage } from '../counts/CountPage';
export { CustomersTab } from '../customers/CustomersTab';
export { OrderEditor } from '../editor/OrderEditor';
export { unfinishedNames } from '../editor/unfinished-names';
export { ImportExport } from '../imports/ImportExport';
export { InventoryTab } from '../inventory/InventoryTab';
export { OrdersTab } from '../orders/OrdersTab';
export { PaymentsTab } from '../payments/PaymentsTab';
export { ReportsPage } from '../reports/ReportsPage';
export { ShopProfile } from '../shop/ShopProfile';
export { ShopSetup } from '../shop/ShopSetup';
export { StaffPage } from '../staff/StaffPage';
export { StockroomPage } from '../suppliers/StockroomPage';
export { SupplierOrderPage } from '../suppliers/SupplierOrderPage';
export { SupportPage } from '../support/SupportPage';
