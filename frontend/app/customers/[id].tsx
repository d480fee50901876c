export { default } from '../(tabs)/customers';
