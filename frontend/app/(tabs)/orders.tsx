export { OrdersTab as default } from '../../components/orders/OrdersTab';
