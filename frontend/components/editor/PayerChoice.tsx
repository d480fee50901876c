import { newPayerSchema } from '@optical-shop/domain/payers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { usePayerNames } from '../../hooks/payers';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { Draft } from '../../utils/draft/schema';
import { PayerFields } from '../payers/PayerFields';
import { Button } from '../ui/Button';
import { FormDialog } from '../ui/FormDialog';
import { useOpenEditor } from './editor-context';

interface Props {
  payer: Draft['payer'];
}

/** Offered once the shop has had a payer. The first is put on an order from its own page. */
export function PayerChoice({ payer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const [open, setOpen] = useState(false);
  const hasPayers = usePayerNames().length > 0;
  if (!payer && !hasPayers) return null;
  return (
    <>
      <Button
        kind="plain"
        icon="umbrella"
        label={payer ? `${payer.name} · ${money(payer.amount)}` : t('payers.add')}
        onPress={() => setOpen(true)}
        className="-my-2 -ml-3 max-w-full self-start"
      />
      {open && <DraftPayerDialog onClose={() => setOpen(false)} />}
    </>
  );
}

function DraftPayerDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { draft, figures, change } = useOpenEditor();
  const form = useCheckedForm(
    newPayerSchema,
    draft.payer ?? { name: '', amount: null, reference: '' },
  );

  function keep(payer: Props['payer']): void {
    change({ payer });
    onClose();
  }

  return (
    <FormDialog
      title={t(draft.payer ? 'payers.change' : 'payers.add')}
      saveLabel={t('payers.use')}
      form={form}
      onSubmit={({ reference = null, ...payer }) => keep({ ...payer, reference })}
      onClose={onClose}
    >
      <PayerFields form={form} total={figures.total} />
      {draft.payer && (
        <Button kind="plain" tone="red" label={t('payers.remove')} onPress={() => keep(null)} />
      )}
    </FormDialog>
  );
}
