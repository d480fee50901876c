import { tillSummary } from '@optical-shop/domain/documents/till-summary';
import type { Takings } from '@optical-shop/domain/till';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { usePrinter } from '../../hooks/usePrinter';
import { useShopFormat } from '../../hooks/useShopFormat';
import { MoneyRow } from '../payments/MoneyRow';
import { VoidAction } from '../payments/VoidAction';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SaveButton } from '../ui/SaveButton';
import { CashDialog } from './CashDialog';
import { CloseTillDialog } from './CloseTillDialog';
import { ClosingFigures } from './ClosingFigures';
import { ClosingsDialog } from './ClosingsDialog';

interface Props {
  takings: Takings;
  onDay: (day: string) => void;
}

/** A day's cash drawer: what was put in and taken out, and its counts. */
export function TillCard({ takings, onDay }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, instant, today } = useShopFormat();
  const { print } = usePrinter();
  const isOwner = useIsOwner();
  const [dialog, setDialog] = useState<'cash' | 'count' | 'closings'>();
  const close = (): void => setDialog(undefined);
  const { closing } = takings;
  const lesser = { kind: 'outline', tone: 'gray', className: 'grow' } as const;
  return (
    <Card
      title={t('till.title')}
      action={
        isOwner && (
          <Button
            kind="plain"
            icon="list"
            label={t('till.closings.list')}
            onPress={() => setDialog('closings')}
            className="-my-3 -mr-2"
          />
        )
      }
    >
      {closing && <ClosingFigures closing={closing} />}
      {takings.earlier_closings.map(({ id, expected, counted, ...count }) => (
        <MoneyRow
          key={id}
          title={t('till.earlier')}
          particulars={[
            instant(count.created_at),
            count.created_by_name,
            t('till.closings.figures', { expected: money(expected), counted: money(counted) }),
            count.note,
          ]}
          amount={count.difference}
        />
      ))}
      {takings.cash_movements.map((movement) => (
        <MoneyRow
          key={movement.id}
          title={`${t(movement.amount > 0 ? 'till.cash.in' : 'till.cash.out')}: ${movement.reason}`}
          particulars={[
            instant(movement.created_at),
            movement.created_by_name,
            movement.void_reason,
          ]}
          amount={movement.amount}
          isVoid={movement.voided_at !== null}
          action={<VoidAction kind="cash" entry={movement} />}
        />
      ))}
      <Box className="flex-row flex-wrap gap-2">
        {closing && (
          <Button
            tone="indigo"
            icon="print"
            className="grow"
            label={t('till.print')}
            onPress={() =>
              print((reader) => tillSummary(reader, closing, instant(closing.created_at)))
            }
          />
        )}
        <SaveButton
          quiet
          {...(closing ? lesser : { tone: 'indigo', className: 'grow' })}
          icon="lock-closed"
          label={t(closing ? 'till.again' : 'till.close')}
          onPress={() => setDialog('count')}
        />
        {takings.day === today() && (
          <SaveButton
            quiet
            {...lesser}
            icon="swap-vertical"
            label={t('till.cash.action')}
            onPress={() => setDialog('cash')}
          />
        )}
      </Box>
      {dialog === 'cash' && <CashDialog onClose={close} />}
      {dialog === 'count' && <CloseTillDialog takings={takings} onClose={close} />}
      {dialog === 'closings' && (
        <ClosingsDialog
          onClose={close}
          onDay={(day) => {
            close();
            onDay(day);
          }}
        />
      )}
    </Card>
  );
}
