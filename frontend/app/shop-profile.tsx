import { ShopProfile } from '../components/shop/ShopProfile';

export default ShopProfile;
