export { ImportExport as default } from '../components/imports/ImportExport';
