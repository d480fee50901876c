import type { ReactElement } from 'react';
import { useIsOwner, useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useRegions, useShopLogo } from '../../hooks/shop';
import { goBack } from '../../hooks/navigation';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Screen } from '../shared/Screen';
import { Card } from '../ui/Card';
import { LabelValue } from '../ui/LabelValue';
import { Notice } from '../ui/Notice';
import { LogoField } from './LogoField';
import { ShopEditor } from './ShopEditor';

const FACTS = [
  'name',
  'phone',
  'address',
  'country',
  'time_zone',
  'currency',
  'tax_rate',
  'tax_id',
  'invoice_prefix',
] as const;

export function ShopProfile(): ReactElement {
  return useIsOwner() ? <ShopEditor /> : <ShopFacts />;
}

function ShopFacts(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const logo = useShopLogo();
  const { locale } = useShopFormat();
  const country = useRegions()?.country.find(({ value }) => value === shop.country)?.label;
  const shown = {
    ...shop,
    country: country ?? shop.country,
    tax_rate: shop.tax_rate.toLocaleString(locale),
  };
  return (
    <Screen title={t('common.menu.shopProfile')} tone="gray" onBack={goBack} scroll>
      <Card className="w-full max-w-xl gap-3 self-center">
        {logo !== null && <LogoField value={logo} />}
        {FACTS.map((name) => (
          <LabelValue key={name} label={t(`shop.fields.${name}`)} value={shown[name] || '—'} />
        ))}
        <Notice tone="blue" message={t('shop.ownerOnly')} />
      </Card>
    </Screen>
  );
}
