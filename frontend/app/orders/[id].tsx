export { default } from '../(tabs)/orders';
