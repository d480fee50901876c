import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { findOrderByTicket } from '../../hooks/orders';
import { useSearchText } from '../../hooks/useSearchText';
import { useIsPhone } from '../../hooks/useWide';
import { showFailure } from '../../services/toasts';
import type { OrdersParamsProps } from '../../utils/order-filters';
import { ScanButton } from '../scanning/ScanButton';
import { SearchBar } from '../ui/SearchBar';

interface Props extends OrdersParamsProps {
  onFilter: () => void;
}

/** The search box. A lab ticket opens its order, whether the camera reads it or it is typed here. */
export function OrderSearch({ params, setParams, onFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const onPhone = useIsPhone();
  const [text, setText] = useSearchText(params.q, (q) => setParams({ q }));

  // Any other text was a search, and stays one.
  async function openIfTicket(code: string): Promise<void> {
    if (!/\d$/.test(code)) return;
    const id = await findOrderByTicket(code);
    if (!id) return;
    setText('');
    setParams({ id, q: undefined });
  }

  return (
    <SearchBar
      label={t('orders.search')}
      placeholder={t(onPhone ? 'orders.searchShort' : 'orders.search')}
      value={text}
      onChange={setText}
      onSubmit={(typed) => openIfTicket(typed.trim()).catch(showFailure)}
      onFilter={onFilter}
      filtered={Boolean(params.from ?? params.to)}
      trailing={<ScanButton onOrder={(id) => setParams({ id })} />}
    />
  );
}
