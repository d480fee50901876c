import { AccountPage } from '../components/accounts/AccountPage';

export default AccountPage;
