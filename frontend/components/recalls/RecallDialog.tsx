import { newContactSchema, type Recall } from '@optical-shop/domain/recalls';
import { useState, type ReactElement } from 'react';
import { useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useRecordContact, useSetDoNotContact } from '../../hooks/recalls';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { MessageButtons } from '../customers/MessageButtons';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useRecallReason, wordingOf } from './useRecallReason';

interface Props {
  recall: Recall;
  onNext: () => void;
  onOpenCustomer: () => void;
  onClose: () => void;
}

export function RecallDialog({ recall, onNext, onOpenCustomer, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { day, today } = useShopFormat();
  const shop = useShop();
  const reason = useRecallReason()(recall);
  const { kind, customer_id, name, phone, order_no, runs_out_on, due_on } = recall;
  const [message, setMessage] = useState<string>(() =>
    t(`recalls.${wordingOf(recall, today())}.message`, {
      name,
      shop: shop.name,
      order: order_no,
      day: day(runs_out_on ?? due_on),
    }),
  );
  const [asking, setAsking] = useState<'stop' | { leave: () => void }>();
  const form = useCheckedForm(newContactSchema, { about: kind, note: '' });
  const record = useRecordContact(customer_id, { form, onDone: onNext, onAlreadySaved: onNext });
  const stop = useSetDoNotContact(customer_id, { onDone: onNext });
  const unlessNoted = (leave: () => void) => (): void =>
    form.getValues('note') ? setAsking({ leave }) : leave();

  return (
    <FormDialog
      title={name}
      saveLabel={t('recalls.record')}
      form={form}
      onSubmit={record.run}
      pending={record.pending}
      onClose={onClose}
    >
      <Text variant="small" tone="muted">
        {reason}
      </Text>
      <TextField
        multiline
        numberOfLines={4}
        label={t('orders.tell.message', { phone })}
        value={message}
        onChange={setMessage}
      />
      <MessageButtons
        kind="outline"
        phone={phone}
        international={recall.phone_e164}
        message={message}
      />
      <FormText form={form} name="note" label={t('recalls.note')} hint={t('recalls.quiet')} />
      <Box className="flex-row flex-wrap justify-between">
        <Button kind="plain" label={t('recalls.skip')} onPress={unlessNoted(onNext)} />
        <Button kind="plain" label={t('recalls.theirPage')} onPress={unlessNoted(onOpenCustomer)} />
        {kind !== 'uncollected' && (
          <Button
            kind="plain"
            tone="red"
            label={t('recalls.stop.action')}
            onPress={() => setAsking('stop')}
          />
        )}
      </Box>
      {asking === 'stop' && (
        <ConfirmDialog
          title={t('recalls.stop.title', { name })}
          message={t('recalls.stop.message')}
          confirmLabel={t('recalls.stop.action')}
          busy={stop.pending}
          onConfirm={() => stop.run(true)}
          onClose={() => setAsking(undefined)}
        />
      )}
      {typeof asking === 'object' && (
        <ConfirmDialog
          writes={false}
          title={t('recalls.dropNote.title')}
          confirmLabel={t('recalls.dropNote.action')}
          onConfirm={asking.leave}
          onClose={() => setAsking(undefined)}
        />
      )}
    </FormDialog>
  );
}
