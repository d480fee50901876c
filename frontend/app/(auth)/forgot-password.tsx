import { ForgotPasswordPage } from '../../components/accounts/ForgotPasswordPage';

export default ForgotPasswordPage;
