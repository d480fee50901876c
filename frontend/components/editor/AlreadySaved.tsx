import { isOpen } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrder } from '../../hooks/orders';
import { useShopFormat } from '../../hooks/useShopFormat';
import { carriedInto } from '../../utils/draft/merge';
import { newKey } from '../../utils/new-key';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { useOpenEditor } from './editor-context';

interface Props {
  orderId: string;
}

/** The draft was changed after a save that got no answer, and that save had made the order. */
export function AlreadySaved({ orderId }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { draft, figures, finish, dropFor } = useOpenEditor();

  function explain(saved: Order): ReactElement {
    const sameCustomer = draft.walk_in ? saved.walk_in : saved.customer_id === draft.customer?.id;
    const advanceDiffers =
      saved.paid !== figures.paid || (saved.payments[0]?.method ?? draft.method) !== draft.method;
    const facts = { number: saved.order_no, name: saved.customer_name, paid: money(saved.paid) };
    const sentences = [
      t('editor.alreadySaved.message', facts),
      sameCustomer && advanceDiffers && t('editor.alreadySaved.advanceStays', facts),
    ];
    return (
      <Notice tone="amber" message={sentences.filter(Boolean).join(' ')}>
        {sameCustomer && isOpen(saved.status) && (
          <Button
            label={t('editor.alreadySaved.carry', facts)}
            onPress={() => dropFor(carriedInto(saved, draft, newKey()))}
          />
        )}
        {!sameCustomer && (
          <Button
            label={t('editor.alreadySaved.separate', {
              name: draft.customer?.name ?? t('till.walkIn.name'),
            })}
            onPress={() => dropFor({ ...draft, key: newKey(), unanswered: false })}
          />
        )}
        <Button
          kind="outline"
          tone="gray"
          label={t('editor.dropAndOpen')}
          onPress={() => finish(saved.id)}
        />
      </Notice>
    );
  }
  return <Loaded query={useOrder(orderId)}>{explain}</Loaded>;
}
