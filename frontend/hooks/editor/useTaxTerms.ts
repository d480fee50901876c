import { taxLabel } from '@optical-shop/domain/documents/taxes';
import { STANDARD_RATE, type TaxRate } from '@optical-shop/domain/tax-rates';
import { useShop } from '../../context/account';
import type { TaxTerms } from '../../utils/draft/figures';
import { useTaxRates } from '../tax-rates';
import { useReader } from '../useReader';

/** How the shop taxes a new order. Until its list of rates has come, it has the standard one. */
export function useTaxTerms(): TaxTerms & { rates: TaxRate[] } {
  const { prices_include_tax, prescription_tax_rate_id, tax_rate } = useShop();
  const listed = useTaxRates();
  const rates =
    listed.length > 0 ? listed : [{ id: STANDARD_RATE, name: '', rate: tax_rate, standard: true }];
  return { prices_include_tax, prescription_tax_rate_id, rates };
}

/** As the invoice has it, such as "VAT 21%". The rate's own name can stand in for the tax's. */
export function useTaxLabel(): (rate: number, name?: string) => string {
  const reader = useReader();
  return (rate, name) => taxLabel(reader, rate, name);
}
