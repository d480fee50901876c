import {
  newCustomerSchema,
  type Customer,
  type CustomerProfile,
} from '@optical-shop/domain/customers';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { loadCustomer, useSaveCustomer } from '../../hooks/customers';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { useFormSubmit } from '../../hooks/useSubmit';
import { showFailure } from '../../services/toasts';
import { GENDERS, genderName } from '../../utils/genders';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { FormDay, FormSelect, FormSwitch, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { CustomerNamesakes } from './CustomerNamesakes';
import { nameField, phoneField } from './person-fields';

interface Props {
  customer?: Customer;
  /** What was searched for, which starts off the name or the phone. */
  initialText?: string;
  /** Whose family the new customer joins. */
  relative?: Customer;
  /** Also receives the existing customer who was chosen instead. */
  onSaved?: (customer: CustomerProfile) => void;
  onClose: () => void;
}

export function CustomerFormDialog({
  customer,
  initialText = '',
  relative,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();
  const [opened] = useState(
    customer && { ...customer, phone: customer.contact_id ? null : customer.phone },
  );
  const isPhone = /^[\d\s()+./-]+$/.test(initialText);
  const hasFullName = !isPhone && initialText.trim().includes(' ');
  const form = useCheckedForm(newCustomerSchema, {
    name: opened?.name ?? (isPhone ? '' : initialText.trim()),
    phone: opened?.phone ?? (isPhone ? initialText.trim() : ''),
    contact_id: opened?.contact_id ?? relative?.id ?? null,
    email: opened?.email ?? '',
    birth_date: opened?.birth_date ?? null,
    gender: opened?.gender ?? '',
    notes: opened?.notes ?? '',
    address: opened?.address ?? '',
    tax_id: opened?.tax_id ?? '',
    do_not_contact: opened?.do_not_contact,
  });
  const [forInvoices, setForInvoices] = useState(Boolean(opened?.address ?? opened?.tax_id));
  const [phone, contactId] = useWatch({ control: form.control, name: ['phone', 'contact_id'] });
  const [taken, setTaken] = useState<{ phone: typeof phone; id: string; message: string }>();

  function finish(result: CustomerProfile): void {
    onSaved?.(result);
    onClose();
  }

  const chooseInstead = (id: string): void => void loadCustomer(id).then(finish, showFailure);

  const save = useSaveCustomer(opened, {
    form,
    onAlreadySaved: onClose,
    onDone: finish,
    onRefused({ code, details, message }) {
      if (code !== 'duplicate_phone') return false;
      setTaken({ phone: form.getValues('phone'), id: String(details.existing_id), message });
      return true;
    },
  });
  const joinFamily = useFormSubmit(form, (fields) =>
    save.run(
      taken && taken.phone === phone ? { ...fields, phone: null, contact_id: taken.id } : fields,
    ),
  );
  const genders = [...new Set([...GENDERS, ...(opened?.gender ? [opened.gender] : [])])];

  return (
    <FormDialog
      title={t(opened ? 'customers.edit' : 'customers.add')}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="name"
        label={t('customers.name')}
        autoFocus={!hasFullName}
        {...nameField}
      />
      {contactId ? (
        <Notice
          tone="blue"
          message={t('customers.sharesPhone', { phone: (customer ?? relative)?.phone })}
        >
          <Button
            kind="outline"
            label={t('customers.ownPhone')}
            className="self-start"
            onPress={() => form.setValue('contact_id', null, { shouldDirty: true })}
          />
        </Notice>
      ) : (
        <FormText
          form={form}
          name="phone"
          label={t('customers.phone')}
          autoFocus={hasFullName}
          {...phoneField}
        />
      )}
      {taken && taken.phone === phone && (
        <Notice tone="amber" message={taken.message}>
          <Box className="flex-row flex-wrap gap-2">
            <Button
              kind="outline"
              className="grow"
              label={t('customers.openExisting')}
              onPress={() => chooseInstead(taken.id)}
            />
            <SaveButton
              quiet
              kind="outline"
              className="grow"
              label={t('customers.addAsFamily')}
              onPress={joinFamily}
            />
          </Box>
        </Notice>
      )}
      {!opened && (
        <CustomerNamesakes
          control={form.control}
          exceptId={taken?.phone === phone ? taken?.id : undefined}
          onChoose={chooseInstead}
        />
      )}
      <FormText
        form={form}
        name="email"
        label={t('customers.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      <Columns>
        <FormDay
          form={form}
          name="birth_date"
          label={t('customers.birthDate')}
          max={today()}
          clearable
        />
        <FormSelect
          form={form}
          name="gender"
          label={t('customers.gender')}
          options={[
            { value: '', label: t('customers.genderUnstated') },
            ...genders.map((value) => ({ value, label: genderName(t, value) })),
          ]}
        />
      </Columns>
      <FormText form={form} name="notes" label={t('customers.notes')} multiline />
      {opened && (
        <FormSwitch
          form={form}
          name="do_not_contact"
          label={t('recalls.stop.action')}
          hint={t('recalls.stop.hint')}
        />
      )}
      {forInvoices ? (
        <>
          <FormText
            form={form}
            name="address"
            label={t('tax.buyer.address')}
            hint={t('tax.buyer.hint')}
            multiline
          />
          <FormText
            form={form}
            name="tax_id"
            label={t('tax.buyer.tax_id')}
            autoCapitalize="characters"
          />
        </>
      ) : (
        <Button
          kind="plain"
          icon="add"
          className="self-start"
          label={t('tax.buyer.add')}
          onPress={() => setForInvoices(true)}
        />
      )}
    </FormDialog>
  );
}
