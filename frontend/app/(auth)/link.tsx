import { LinkPage } from '../../components/accounts/LinkPage';

export default LinkPage;
