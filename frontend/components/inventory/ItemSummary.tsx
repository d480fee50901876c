import { isLowStock, type Item } from '@optical-shop/domain/items';
import { showPower } from '@optical-shop/domain/prescription-figures';
import { findRate } from '@optical-shop/domain/tax-rates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import { useSuppliers } from '../../hooks/suppliers';
import { useTaxRates } from '../../hooks/tax-rates';
import { useReader } from '../../hooks/useReader';
import { useShopFormat } from '../../hooks/useShopFormat';
import { priceOfOne } from '../../utils/price-of-one';
import { rateName } from '../tax/rate-options';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { FigureTile } from '../ui/FigureTile';
import { LabelValue } from '../ui/LabelValue';
import { Text } from '../ui/Text';
import { StockBadge } from './StockBadge';

export function ItemSummary({ item, children }: { item: Item; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { cost, price, quantity } = item;
  const [reader, rates] = [useReader(), useTaxRates()];
  const { tax_rate, prices_include_tax } = reader.shop;
  const rate = findRate(rates, item.tax_rate_id);
  const { total, tax } = priceOfOne(price, rate?.rate ?? tax_rate, prices_include_tax);
  const net = total - tax;
  const isStocked = !item.made_to_order;
  const supplier = useSuppliers().data?.find(({ id }) => id === item.supplier_id);
  return (
    <>
      <Card className="gap-3">
        <Text variant="heading" heading>
          {item.name}
        </Text>
        <Box className="flex-row flex-wrap gap-2">
          <Badge tone="blue" label={t(`common.categories.${item.category}`)} />
          <StockBadge item={item} />
        </Box>
        {children}
      </Card>
      <Box className="flex-row flex-wrap gap-3">
        {isStocked && (
          <FigureTile
            icon="cube"
            tone={isLowStock(item) ? 'amber' : 'blue'}
            label={t('inventory.fields.inStock')}
            value={quantity}
          />
        )}
        <FigureTile
          icon="pricetag"
          tone="emerald"
          label={t('inventory.fields.price')}
          value={money(price)}
        />
      </Box>
      <Card title={t('inventory.details')}>
        <LabelValue label={t('inventory.fields.sku')} value={item.sku} />
        {item.barcode && <LabelValue label={t('inventory.fields.barcode')} value={item.barcode} />}
        {item.brand && <LabelValue label={t('inventory.fields.brand')} value={item.brand} />}
        {rate && rates.length > 1 && (
          <LabelValue label={t('tax.rate')} value={rateName(reader, rate)} />
        )}
        {item.tax_code && <LabelValue label={t('tax.code')} value={item.tax_code} />}
        {net !== price && <LabelValue label={t('tax.net')} value={money(net)} />}
        {(['sph', 'cyl'] as const).map(
          (name) =>
            typeof item[name] === 'number' && (
              <LabelValue
                key={name}
                label={t(`supplies.lens.${name}`)}
                value={showPower(item[name])}
              />
            ),
        )}
        {item.days_of_wear ? (
          <LabelValue label={t('supplies.lens.days')} value={item.days_of_wear} />
        ) : null}
        {supplier && <LabelValue label={t('supplies.supplier')} value={supplier.name} />}
        {item.on_order > 0 && <LabelValue label={t('supplies.onOrder')} value={item.on_order} />}
        {isStocked && (
          <LabelValue label={t('inventory.fields.reorderLevel')} value={item.reorder_level} />
        )}
        {cost !== undefined && (
          <>
            <LabelValue label={t('inventory.fields.cost')} value={money(cost)} />
            <LabelValue
              label={t('inventory.fields.margin')}
              value={money(net - cost)}
              tone={net < cost ? 'red' : undefined}
            />
            {isStocked && (
              <LabelValue label={t('inventory.fields.stockValue')} value={money(quantity * cost)} />
            )}
          </>
        )}
      </Card>
    </>
  );
}
