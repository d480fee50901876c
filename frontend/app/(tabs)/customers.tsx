export { CustomersTab as default } from '../../components/customers/CustomersTab';
