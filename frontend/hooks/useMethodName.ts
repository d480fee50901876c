import { methodName, type PaymentMethod } from '@optical-shop/domain/payments';
import { useShop } from '../context/account';
import { useLanguage } from './useLanguage';

/** A method of payment as this shop calls it. */
export function useMethodName(): (method: PaymentMethod) => string {
  const [shop, language] = [useShop(), useLanguage()];
  return (method) => methodName(shop, language, method);
}
