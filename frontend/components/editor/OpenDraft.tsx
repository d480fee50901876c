import type { TFunction } from 'i18next';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput } from 'react-native';
import type { Desk } from '../../hooks/editor/useDesk';
import { useEditor } from '../../hooks/editor/useEditor';
import { goBack } from '../../hooks/useGo';
import { useWide } from '../../hooks/useWide';
import type { Draft } from '../../utils/draft/draft';
import { unitsByItem, type Sellable } from '../../utils/draft/lines';
import { holdsWork } from '../../utils/draft/shelf';
import { Screen } from '../shared/Screen';
import { CustomerCard } from './CustomerCard';
import { DraftActions } from './DraftActions';
import { GoodsPicker } from './GoodsPicker';
import { OnHold } from './OnHold';
import { OrderPanel } from './OrderPanel';
import { OrderPill } from './OrderPill';
import { OrderSheet } from './OrderSheet';
import { lightOn, Spot, SpotScroll } from './Spot';

const PARTY_FIELDS = ['customer_id', 'prescription_id', 'doctor_id'];

function titleOf({ editing, remake }: Draft, t: TFunction): string {
  if (editing) return t('editor.title.edit', { number: editing.order_no });
  return remake ? t('editor.title.remake') : t('editor.title.new');
}

function subtitleOf(draft: Draft, t: TFunction): string | undefined {
  if (draft.remake) return t('editor.remake.of', { number: draft.remake.order_no });
  if (draft.again) return t('editor.again', { number: draft.again.order_no });
  return holdsWork(draft) ? t('editor.notSaved') : undefined;
}

interface Props extends Desk {
  switchTo: (draft?: Draft) => void;
}

export function OpenDraft({ draft: opened, onHold, switchTo }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  const [sheetOpen, setSheetOpen] = useState(opened.remake !== null);
  const editor = useEditor(opened, (field) => setSheetOpen(!PARTY_FIELDS.includes(field)));
  const { draft, faults, spotlight, change, current, add } = editor;

  const goodsSearch = useRef<TextInput>(null);
  // Only where there is a keyboard: on a phone it would cover the best sellers.
  const toGoods = useCallback(() => {
    if (wide && Platform.OS === 'web') goodsSearch.current?.focus();
  }, [wide]);

  const addGoods = useCallback(
    (goods: Sellable) => {
      add(goods);
      if (goods.unit_price === null) setSheetOpen(true);
    },
    [add],
  );
  const startBlank = useCallback(() => switchTo(), [switchTo]);

  // Through text, so that typing a price does not draw the item list again.
  const unitsText = JSON.stringify(unitsByItem(draft.lines));
  const units = useMemo(() => JSON.parse(unitsText) as Record<string, number>, [unitsText]);

  const actions = holdsWork(draft) && !editor.pending && (
    <DraftActions
      isEdit={draft.editing !== null}
      unanswered={draft.unanswered}
      current={current}
      onStartBlank={startBlank}
    />
  );
  return (
    <Screen
      title={titleOf(draft, t)}
      subtitle={subtitleOf(draft, t)}
      tone="orange"
      onBack={goBack}
      actions={actions}
    >
      <View className="flex-1 flex-row">
        <SpotScroll style={{ flex: 1 }} className={`gap-3 p-4 ${wide ? '' : 'pb-24'}`}>
          {onHold.length > 0 && <OnHold drafts={onHold} onResume={switchTo} />}
          <Spot light={lightOn(spotlight, ...PARTY_FIELDS)}>
            <CustomerCard
              customer={draft.customer}
              prescriptionId={draft.prescription_id}
              doctor={draft.doctor}
              editing={draft.editing}
              fixed={Boolean(draft.editing ?? draft.remake)}
              missing={faults.customer_id !== undefined}
              change={change}
              onChosen={toGoods}
            />
          </Spot>
          <GoodsPicker
            searchRef={goodsSearch}
            autoFocus={wide && Platform.OS === 'web' && opened.customer !== null}
            units={units}
            onAdd={addGoods}
          />
        </SpotScroll>
        {wide ? (
          <OrderPanel editor={editor} switchTo={switchTo} onLineDone={toGoods} />
        ) : (
          <OrderPill editor={editor} onPress={() => setSheetOpen(true)} />
        )}
      </View>
      {!wide && sheetOpen && (
        <OrderSheet editor={editor} switchTo={switchTo} onClose={() => setSheetOpen(false)} />
      )}
    </Screen>
  );
}
