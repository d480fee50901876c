import {
  orderNoOf,
  shopProfileSchema,
  type NewShop,
  type ShopChange,
} from '@optical-shop/domain/shops';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useAccount, useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useSaveShop, useShopLogo } from '../../hooks/shop';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { goBack, useNavigate } from '../../hooks/navigation';
import { useFormSubmit } from '../../hooks/useSubmit';
import { showToast } from '../../services/toasts';
import { addresses } from '../../utils/addresses';
import { BackupsCard } from '../backups/BackupsCard';
import { Screen } from '../shared/Screen';
import { SharedDevicesCard } from '../sharing/SharedDevicesCard';
import { TaxSection } from '../tax/TaxSection';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Form } from '../ui/Form';
import { SaveButton } from '../ui/SaveButton';
import { MethodsSection } from './MethodsSection';
import { PaperSection } from './PaperSection';
import { ShopFields } from './ShopFields';

/** A skipped number can never be used, so a jump this long is asked about. */
const LARGE_JUMP = 1000;

export function ShopEditor(): ReactElement {
  'use no memo'; // react-hook-form changes its state in place.
  const { t } = useTranslation();
  const navigate = useNavigate();
  const shop = useShop();
  const { reloadMe } = useAccount();
  const form = useCheckedForm(shopProfileSchema, shop);
  const { dirtyFields } = useFormState({ control: form.control });
  const [saved, setSaved] = useState(false);
  const [jumpTo, setJumpTo] = useState<number>();
  const agreedJump = useRef<number>(undefined);
  const save = useSaveShop({
    form,
    async onDone() {
      await reloadMe();
      showToast(t('common.saved'));
      setSaved(true);
    },
  });

  // The next number moves with every order, so the copy on this device is often behind.
  useEffect(() => void reloadMe().catch(() => undefined), [reloadMe]);
  useEffect(() => form.reset(shop, { keepDirtyValues: true, keepErrors: true }), [form, shop]);
  // After the render in which the guard has let go.
  useEffect(() => {
    if (saved) navigate(addresses.home());
  }, [saved, navigate]);

  /** Only what was edited, so that a form left open undoes nobody's change. */
  const edited = (values: NewShop): ShopChange =>
    Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields));
  const submit = useFormSubmit(form, (values) => {
    const change = edited(values);
    const next = change.next_invoice_no ?? 0;
    if (next - shop.next_invoice_no >= LARGE_JUMP && next !== agreedJump.current) setJumpTo(next);
    else save.run(change);
  });

  function agreeToJump(): void {
    agreedJump.current = jumpTo;
    setJumpTo(undefined);
    submit();
  }

  return (
    <Screen
      title={t('common.menu.shopProfile')}
      tone="gray"
      onBack={goBack}
      scroll
      footer={
        <SaveButton busy={save.pending} onPress={submit} className="w-full max-w-sm self-center" />
      }
    >
      <Form onSubmit={submit} className="gap-3">
        <ShopFields form={form} savedLogo={useShopLogo()} />
        <TaxSection form={form} />
        <PaperSection form={form} />
        <MethodsSection form={form} />
      </Form>
      <SharedDevicesCard />
      <BackupsCard />
      {jumpTo !== undefined && (
        <ConfirmDialog
          tone="amber"
          title={t('shop.jump.title')}
          message={t('shop.jump.message', {
            from: orderNoOf(shop.invoice_prefix, shop.next_invoice_no),
            to: orderNoOf(form.getValues('invoice_prefix').trim(), jumpTo),
          })}
          confirmLabel={t('shop.jump.confirm')}
          onConfirm={agreeToJump}
          onClose={() => setJumpTo(undefined)}
        />
      )}
      <DiscardGuard dirty={!saved && Object.keys(dirtyFields).length > 0} />
    </Screen>
  );
}
