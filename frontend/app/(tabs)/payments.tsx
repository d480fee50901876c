export { PaymentsTab as default } from '../../components/payments/PaymentsTab';
