import { supplierFieldsSchema, type Supplier } from '@optical-shop/domain/suppliers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useRemoveSupplier, useSaveSupplier } from '../../hooks/suppliers';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';

interface Props {
  /** Left out for a new one. */
  supplier?: Supplier;
  onSaved?: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierDialog({ supplier, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  const form = useCheckedForm(supplierFieldsSchema, supplier ?? { name: '', phone: '', email: '' });
  const remove = useRemoveSupplier({ onDone: onClose });
  const save = useSaveSupplier(supplier, {
    form,
    onAlreadySaved: onClose,
    onDone(saved) {
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormDialog
      tone="emerald"
      title={t(supplier ? 'supplies.suppliers.edit' : 'supplies.suppliers.add')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <FormText form={form} name="name" label={t('inventory.fields.name')} autoFocus={!supplier} />
      <FormText form={form} name="phone" label={t('supplies.suppliers.phone')} inputMode="tel" />
      <FormText
        form={form}
        name="email"
        label={t('supplies.suppliers.email')}
        inputMode="email"
        autoCapitalize="none"
      />
      {supplier && (
        <Button
          kind="plain"
          tone="red"
          label={t('common.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
      {supplier && deleting && (
        <ConfirmDialog
          title={t('supplies.suppliers.deleteTitle')}
          message={t('supplies.suppliers.deleteMessage', supplier)}
          confirmLabel={t('common.delete')}
          busy={remove.pending}
          onConfirm={() => remove.run(supplier.id)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormDialog>
  );
}
