export { default } from '../(tabs)/inventory';
