import type { MergedDetail, MergePreview } from '@optical-shop/domain/duplicates';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useMerge, useMergePreview } from '../../hooks/duplicates';
import { useListParams } from '../../hooks/useScreenParams';
import { useShopFormat } from '../../hooks/useShopFormat';
import { showToast } from '../../services/toasts';
import { genderName } from '../../utils/genders';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { LabelValue } from '../ui/LabelValue';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';
import { PersonLine } from './PersonLine';

const LABELS = {
  name: 'customers.name',
  phone: 'customers.phone',
  email: 'customers.email',
  birth_date: 'customers.birthDate',
  gender: 'customers.gender',
  address: 'tax.buyer.address',
  tax_id: 'tax.buyer.tax_id',
} as const satisfies Record<MergedDetail, string>;

interface Props {
  id: string;
  fromId: string;
  onSwap: () => void;
  onClose: () => void;
}

export function MergePreviewDialog({ id, fromId, onSwap, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [, setParams] = useListParams('customers');
  const query = useMergePreview(id, fromId);
  const merge = useMerge(id, fromId, {
    onAlreadySaved: onClose,
    onDone({ name }) {
      onClose();
      setParams({ id });
      showToast(t('customers.merge.done', { name }));
    },
  });
  const footer = query.data && (
    <Box className="flex-row flex-wrap items-start gap-3">
      <Button
        kind="outline"
        icon="swap-vertical"
        label={t('customers.merge.swap')}
        className="grow"
        disabled={merge.pending}
        onPress={onSwap}
      />
      <SaveButton
        tone="red"
        label={t('customers.merge.confirm')}
        className="grow"
        busy={merge.pending}
        onPress={() => merge.run()}
      />
    </Box>
  );
  return (
    <Dialog title={t('customers.merge.title')} onClose={onClose} footer={footer}>
      <Loaded query={query}>{(preview) => <Outcome preview={preview} />}</Loaded>
    </Dialog>
  );
}

function Outcome({ preview }: { preview: MergePreview }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useShopFormat();
  const { stays, leaves, moved, filled, noted } = preview;
  const detail = ({ field, value }: MergePreview['filled'][number]): [string, string] => [
    t(LABELS[field]),
    field === 'birth_date' ? day(value) : field === 'gender' ? genderName(t, value) : value,
  ];
  const groups: [title: string, rows: [string, string | number][]][] = [
    [
      t('customers.merge.moved'),
      [
        [t('customers.orders'), moved.orders],
        [t('prescriptions.title'), moved.prescriptions],
        [t('customers.family'), moved.family],
      ],
    ],
    [t('customers.merge.filled'), filled.map(detail)],
    [t('customers.merge.noted'), noted.map(detail)],
    [
      t('customers.merge.afterwards'),
      [
        [t('customers.totalSpent'), money(preview.total_spent)],
        [t('customers.balanceDue'), money(preview.balance_due)],
      ],
    ],
  ];
  const bornApart = noted.some(({ field }) => field === 'birth_date');
  return (
    <>
      <PersonLine name={stays.name} detail={t('customers.merge.stays', { phone: stays.phone })} />
      <PersonLine
        tone="gray"
        name={leaves.name}
        detail={t('customers.merge.leaves', { phone: leaves.phone })}
      />
      {bornApart && <Notice tone="red" message={t('customers.merge.bornApart')} />}
      <Notice tone="amber" message={t('customers.merge.final')} />
      {groups.map(([title, rows]) => {
        const shown = rows.filter(([, value]) => value !== 0);
        return (
          shown.length > 0 && (
            <Box key={title} className="gap-1">
              <Text variant="small" weight="semibold" heading>
                {title}
              </Text>
              {shown.map(([label, value]) => (
                <LabelValue key={label} label={label} value={value} />
              ))}
            </Box>
          )
        );
      })}
    </>
  );
}
