import { ShopSetup } from '../components/shop/ShopSetup';

export default ShopSetup;
