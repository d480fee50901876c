export { InventoryTab as default } from '../../components/inventory/InventoryTab';
