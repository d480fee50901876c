import type { Doctor } from '@optical-shop/domain/doctors';
import { earlierOrdersQuery } from '@optical-shop/domain/payouts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useApplyToEarlier, useEarlierOrders } from '../../hooks/payouts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useReportFormat } from '../../hooks/useReportFormat';
import { useShopFormat } from '../../hooks/useShopFormat';
import { FormDay } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';

interface Props {
  doctor: Doctor;
  onClose: () => void;
}

/** Gives orders that were taken at another rate the one that the doctor has now. */
export function EarlierOrdersDialog({ doctor, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, today } = useShopFormat();
  const rate = useReportFormat().rate(doctor.commission_pct);
  const form = useCheckedForm(earlierOrdersQuery, { from: `${today().slice(0, 8)}01` });
  const from = useWatch({ control: form.control, name: 'from' });
  const { data, error } = useEarlierOrders(doctor, from);
  const save = useApplyToEarlier(doctor, { form, onDone: onClose });
  const effect =
    data &&
    (data.orders === 0
      ? t('doctors.earlier.none', { rate })
      : t(data.difference < 0 ? 'doctors.earlier.less' : 'doctors.earlier.more', {
          count: data.orders,
          rate,
          amount: money(Math.abs(data.difference)),
        }));
  return (
    <FormDialog
      title={t('doctors.earlier.title', { rate })}
      tone="violet"
      saveLabel={t('doctors.earlier.apply')}
      form={form}
      onSubmit={(chosen) => save.run(chosen.from)}
      pending={save.pending}
      onClose={onClose}
    >
      <FormDay
        form={form}
        name="from"
        label={t('doctors.backdateFrom')}
        hint={t('doctors.backdateHint')}
        max={today()}
      />
      {effect && <Notice tone="violet" message={effect} />}
      {error && <Notice message={error.message} />}
    </FormDialog>
  );
}
