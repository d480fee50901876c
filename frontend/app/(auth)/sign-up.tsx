import { SignUpPage } from '../../components/accounts/SignUpPage';

export default SignUpPage;
