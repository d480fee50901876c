import type { Customer } from '@optical-shop/domain/customers';
import { say } from '@optical-shop/domain/messages';
import type { Order } from '@optical-shop/domain/orders';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useCustomer } from '../../hooks/customers';
import { offerFor } from '../../hooks/editor/start-draft';
import { useLanguage } from '../../hooks/useLanguage';
import { useScreenParams } from '../../hooks/useScreenParams';
import { showFailure } from '../../services/toasts';
import { withCustomer, type ChangeDraft, type Named } from '../../utils/draft/draft';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { CustomerLine, CustomerSearch } from './CustomerSearch';
import { PrescriptionChoice } from './PrescriptionChoice';

interface Props {
  customer: Named | null;
  prescriptionId: string | null;
  doctor: Named | null;
  doctorSearch: string;
  doctorFault: string | undefined;
  editing: Order | null;
  /** An edit or a remake stays with its order's customer. */
  fixed: boolean;
  missing: boolean;
  change: ChangeDraft;
  onChosen: () => void;
}

export const CustomerCard = memo(function CustomerCard(props: Props): ReactElement {
  const { customer, missing, change, onChosen } = props;
  const [, setParams] = useScreenParams('orderEditor');

  function choose(chosen: Customer): void {
    change(withCustomer(chosen));
    // Or a reload would open a draft for the customer that the address named.
    setParams({ customer: undefined, again: undefined });
    onChosen();
    offerFor(chosen.id).then(
      (offer) =>
        change((now) =>
          now.customer?.id === chosen.id && !now.prescription_id && !now.doctor ? offer : {},
        ),
      showFailure,
    );
  }

  if (!customer) return <CustomerSearch missing={missing} onPick={choose} />;
  return <ChosenCustomer {...props} customer={customer} />;
});

function ChosenCustomer(props: Props & { customer: Named }): ReactElement {
  const { customer, editing, fixed, change } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const record = useCustomer(customer.id).data;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-1">
        <CustomerLine customer={record ?? customer} />
        {!fixed && (
          <Button
            kind="plain"
            label={t('editor.customer.change')}
            accessibilityLabel={t('editor.customer.changeLabel')}
            onPress={() => change(withCustomer(null))}
            className="-mr-2"
          />
        )}
      </View>
      {record?.active === false && !editing && (
        <Notice message={say(language, 'inactive', { name: record.name })} />
      )}
      <PrescriptionChoice {...props} />
    </Card>
  );
}
