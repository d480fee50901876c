import { ReportsPage } from '../components/reports/ReportsPage';

export default ReportsPage;
