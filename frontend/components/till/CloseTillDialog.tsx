import {
  expectedCash,
  newClosingSchema,
  worthOf,
  type Pieces,
  type Takings,
} from '@optical-shop/domain/till';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { useCloseTill, useTakings } from '../../hooks/till';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { denominationsOf } from '../../utils/denominations';
import { Box } from '../ui/Box';
import { FormAmount, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { LabelValue } from '../ui/LabelValue';
import { SwitchField } from '../ui/SwitchField';
import { Difference } from './Difference';
import { PieceCounts } from './PieceCounts';

interface Props {
  takings: Takings;
  onClose: () => void;
}

export function CloseTillDialog({ takings: listed, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, day, currency } = useShopFormat();
  // Asks the server afresh as the dialog opens.
  const takings = useTakings(listed.day).data ?? listed;
  const form = useCheckedForm(newClosingSchema, {
    day: listed.day,
    float: listed.last_float,
    counted: null,
    note: '',
    pieces: null,
  });
  const save = useCloseTill({ form, onDone: onClose, onAlreadySaved: onClose });
  const [float, counted, pieces] = useWatch({
    control: form.control,
    name: ['float', 'counted', 'pieces'],
  });
  const expected = expectedCash(float || 0, takings);
  const cash = takings.methods.find(({ method }) => method === 'cash');
  const parts = [
    [t('till.taken'), cash?.collected ?? 0],
    [t('till.refunded'), -(cash?.refunded ?? 0)],
    [t('till.cash.in'), takings.cash_in],
    [t('till.cash.out'), -takings.cash_out],
  ] as const;

  function count(next: Pieces[] | null): void {
    form.setValue('pieces', next, { shouldDirty: true });
    if (next)
      form.setValue('counted', worthOf(next), { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <FormDialog
      title={t('till.closeTitle', { day: day(listed.day) })}
      tone="indigo"
      saveLabel={t('till.close')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
      notice={
        Number.isInteger(counted) &&
        Number.isInteger(float) && <Difference amount={counted - expected} />
      }
    >
      <FormAmount form={form} name="float" label={t('till.float')} hint={t('till.floatHint')} />
      <Box className="gap-1">
        {parts.map(
          ([label, amount]) =>
            amount !== 0 && <LabelValue key={label} label={label} value={money(amount)} />,
        )}
        <LabelValue
          strong
          testID="till-expected"
          label={t('till.expected')}
          value={money(expected)}
        />
      </Box>
      <SwitchField
        label={t('till.byPieces')}
        value={Boolean(pieces)}
        onChange={(on) =>
          count(on ? denominationsOf(currency).map((value) => ({ value, count: 0 })) : null)
        }
      />
      {pieces && <PieceCounts pieces={pieces} onChange={count} />}
      <FormAmount form={form} name="counted" label={t('till.counted')} editable={!pieces} />
      <FormText form={form} name="note" label={t('payments.note')} />
    </FormDialog>
  );
}
