import { memo, useCallback, useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { goBack } from '../../hooks/navigation';
import { useHasKeyboard, useWide } from '../../hooks/useWide';
import type { Draft } from '../../utils/draft/draft';
import { Screen } from '../shared/Screen';
import { CustomerAndGoods } from './CustomerAndGoods';
import { DraftActions } from './DraftActions';
import { OnHold } from './OnHold';
import { OrderPanel } from './OrderPanel';
import { OrderPill } from './OrderPill';
import { OrderSheet } from './OrderSheet';
import { TargetScrollView } from './ScrollTarget';

interface Props {
  title: string;
  subtitle: string | undefined;
  sheetTitle: string;
  hasActions: boolean;
  onHold: Draft[];
  sheetOpen: boolean;
  setSheetOpen: (open: boolean) => void;
  switchTo: (draft?: Draft) => void;
  save: () => void;
}

export const EditorLayout = memo(function EditorLayout(props: Props): ReactElement {
  const {
    title,
    subtitle,
    sheetTitle,
    hasActions,
    onHold,
    sheetOpen,
    setSheetOpen,
    switchTo,
    save,
  } = props;
  const wide = useWide();
  const goodsSearch = useRef<TextInput>(null);
  const hasKeyboard = useHasKeyboard();
  const toGoods = useCallback(() => {
    if (hasKeyboard) goodsSearch.current?.focus();
  }, [hasKeyboard]);
  const openSheet = (): void => setSheetOpen(true);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      tone="orange"
      onBack={goBack}
      actions={hasActions && <DraftActions onStartBlank={() => switchTo()} />}
    >
      <View className="flex-1 flex-row">
        <TargetScrollView style={{ flex: 1 }} className={`gap-3 p-4 ${wide ? '' : 'pb-24'}`}>
          {onHold.length > 0 && <OnHold drafts={onHold} onResume={switchTo} />}
          <CustomerAndGoods
            goodsSearch={goodsSearch}
            hasKeyboard={hasKeyboard}
            onCustomer={toGoods}
            onUnpriced={openSheet}
          />
        </TargetScrollView>
        {wide ? (
          <OrderPanel onSave={save} switchTo={switchTo} onLineDone={toGoods} />
        ) : (
          <OrderPill onPress={openSheet} />
        )}
      </View>
      {!wide && sheetOpen && (
        <OrderSheet
          title={sheetTitle}
          onSave={save}
          switchTo={switchTo}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Screen>
  );
});
