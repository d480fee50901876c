import { deferred } from '../components/shared/deferred';

export default deferred('SupplierOrderPage');
