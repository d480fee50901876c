import { payerStatement } from '@optical-shop/domain/documents/payer-statement';
import { sumOf } from '@optical-shop/domain/money';
import type { PayerDebt } from '@optical-shop/domain/payers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { allOrdersOwedBy } from '../../hooks/payers';
import type { Paged } from '../../hooks/usePagedList';
import { usePrinter } from '../../hooks/usePrinter';
import { useShopFormat } from '../../hooks/useShopFormat';
import { showFailure } from '../../services/toasts';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LabelValue } from '../ui/LabelValue';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { RemittanceDialog } from './RemittanceDialog';

/** What each insurer, employer or voucher owes, and since when. */
export function PayerList({ list }: { list: Paged<PayerDebt> }): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const [remitting, setRemitting] = useState<string>();
  const total = sumOf(list.items.map(({ balance }) => balance));
  return (
    <>
      {total > 0 && !list.query.hasNextPage && (
        <Box className="px-4 pt-4">
          <LabelValue strong tone="indigo" label={t('payers.total')} value={money(total)} />
        </Box>
      )}
      <PagedList
        list={list}
        keyOf={({ name }) => name}
        empty={
          <EmptyState
            icon="checkmark-done-circle"
            title={t('payers.none')}
            hint={t('payers.noneHint')}
          />
        }
        renderItem={(debt) => <PayerCard debt={debt} onRemit={() => setRemitting(debt.name)} />}
      />
      {remitting && <RemittanceDialog name={remitting} onClose={() => setRemitting(undefined)} />}
    </>
  );
}

function PayerCard({ debt, onRemit }: { debt: PayerDebt; onRemit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { money, day, today } = useShopFormat();
  const { print } = usePrinter({ onSheet: true });
  const { name } = debt;
  const printList = (): void =>
    void allOrdersOwedBy(name)
      .then((orders) => print((reader) => payerStatement(reader, name, orders, today())))
      .catch(showFailure);
  return (
    <Card testID="payer-card" className="flex-row flex-wrap items-center justify-end gap-3">
      <Box className="grow basis-64 flex-row items-center gap-3">
        <Box className="flex-1">
          <Text variant="row">{name}</Text>
          <Text variant="small" tone="muted">
            {t('payers.orders', { count: debt.orders, day: day(debt.since) })}
          </Text>
        </Box>
        <Text variant="heading" figure>
          {money(debt.balance)}
        </Text>
      </Box>
      <Box className="shrink flex-row flex-wrap justify-end gap-2 grow sm:grow-0">
        <Button
          kind="outline"
          tone="gray"
          icon="print-outline"
          className="grow"
          label={t('payers.print')}
          accessibilityLabel={`${t('payers.print')}: ${name}`}
          onPress={printList}
        />
        <Button
          tone="indigo"
          className="grow"
          label={t('payers.remit.start')}
          accessibilityLabel={`${t('payers.remit.start')}: ${name}`}
          onPress={onRemit}
        />
      </Box>
    </Card>
  );
}
