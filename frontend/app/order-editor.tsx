export { OrderEditor as default } from '../components/editor/OrderEditor';
