import { SignInPage } from '../../components/accounts/SignInPage';

export default SignInPage;
