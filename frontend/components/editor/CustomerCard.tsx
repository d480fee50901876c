import type { Customer } from '@optical-shop/domain/customers';
import { say } from '@optical-shop/domain/messages';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useCustomer } from '../../hooks/customers';
import { useLanguage } from '../../hooks/useLanguage';
import { useScreenParams } from '../../hooks/useScreenParams';
import { asWalkIn, withCustomer, withoutCustomer } from '../../utils/draft/draft';
import type { Draft, Named } from '../../utils/draft/schema';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { CustomerLine, CustomerSearch } from './CustomerSearch';
import { PayerChoice } from './PayerChoice';
import { PrescriptionChoice, type PrescriptionChoiceProps } from './PrescriptionChoice';
import { WalkInCard } from './WalkInCard';

interface Props extends Omit<PrescriptionChoiceProps, 'customer'> {
  customer: Named | null;
  isWalkIn: boolean;
  payer: Draft['payer'];
  /** An edit, a remake or a quote stays with its customer. */
  fixed: boolean;
  fault: string | undefined;
  onChosen: () => void;
}

export function CustomerCard(props: Props): ReactElement {
  const { customer, fault, change, onChosen } = props;
  const [, setParams] = useScreenParams('orderEditor');

  function choose(chosen: Customer): void {
    change(withCustomer(chosen));
    // Or a reload would open a draft for the customer that the address named.
    setParams({ customer: undefined, again: undefined, boxes: undefined, walk_in: undefined });
    onChosen();
  }

  function sellWithoutName(): void {
    change(asWalkIn);
    onChosen();
  }

  if (props.isWalkIn) return <WalkInCard onChange={() => change(withoutCustomer)} />;
  if (!customer)
    return (
      <CustomerSearch missing={fault !== undefined} onPick={choose} onWalkIn={sellWithoutName} />
    );
  return <ChosenCustomer {...props} customer={customer} />;
}

function ChosenCustomer(props: Props & { customer: Named }): ReactElement {
  const { customer, editing, fixed, fault, change } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const record = useCustomer(customer.id).data;
  return (
    <Card className="gap-3">
      <Box className="flex-row items-center gap-1">
        <CustomerLine customer={record ?? customer} />
        {!fixed && (
          <Button
            kind="plain"
            label={t('editor.customer.change')}
            accessibilityLabel={t('editor.customer.changeLabel')}
            onPress={() => change(withoutCustomer)}
            className="-mr-2"
          />
        )}
      </Box>
      {record?.active === false && !editing && (
        <Notice message={say(language, 'inactive', { name: record.name })} />
      )}
      {fault ? <Notice message={fault} /> : null}
      <PrescriptionChoice {...props} />
      {!editing && <PayerChoice payer={props.payer} />}
    </Card>
  );
}
