import { SupportPage } from '../components/support/SupportPage';

export default SupportPage;
