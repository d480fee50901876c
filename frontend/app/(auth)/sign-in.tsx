import { WayIn } from '../../components/sharing/WayIn';

export default WayIn;
