import { StaffPage } from '../components/staff/StaffPage';

export default StaffPage;
