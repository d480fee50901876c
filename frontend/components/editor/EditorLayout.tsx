import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useIsDrawnAhead } from '../../context/drawn-ahead';
import { useStoredDrafts } from '../../hooks/editor/useStoredDrafts';
import { goBack } from '../../hooks/navigation';
import { useOnOpening } from '../../hooks/useOnOpening';
import { useHasKeyboard, useHasOrderPanel } from '../../hooks/useWide';
import { Screen } from '../shared/Screen';
import { Box } from '../ui/Box';
import { CustomerAndGoods } from './CustomerAndGoods';
import { DraftActions } from './DraftActions';
import { OnHold } from './OnHold';
import { OrderPanel } from './OrderPanel';
import { OrderPill } from './OrderPill';
import { OrderSheet } from './OrderSheet';
import { TargetScrollView } from './ScrollTarget';
import { StorageNotices } from './StorageNotices';

interface Props {
  title: string;
  subtitle: string | undefined;
  sheetTitle: string;
  hasActions: boolean;
  /** The draft has its buyer, so the cursor starts in the search for goods. */
  startsAtGoods: boolean;
  sheetOpen: boolean;
  setSheetOpen: (open: boolean) => void;
  save: () => void;
}

function OtherDrafts(): ReactElement {
  const stored = useStoredDrafts();
  return (
    <>
      <StorageNotices unreadable={stored?.unreadable} />
      {stored && <OnHold stored={stored} />}
    </>
  );
}

export function EditorLayout(props: Props): ReactElement {
  const { title, subtitle, sheetTitle, hasActions, sheetOpen, setSheetOpen, save } = props;
  const wide = useHasOrderPanel();
  const ahead = useIsDrawnAhead();
  const goodsSearch = useRef<TextInput>(null);
  const hasKeyboard = useHasKeyboard();
  const toGoods = (): void => {
    if (hasKeyboard) goodsSearch.current?.focus();
  };
  useOnOpening(() => {
    if (props.startsAtGoods) toGoods();
  });
  const openSheet = (): void => setSheetOpen(true);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      tone="orange"
      onBack={goBack}
      actions={hasActions && <DraftActions />}
    >
      <Box className="relative flex-1 flex-row">
        <TargetScrollView
          frame="flex-1 web:[scrollbar-gutter:stable]"
          className={`gap-3 p-4 ${wide ? '' : 'pb-24'}`}
        >
          {!ahead && <OtherDrafts />}
          <CustomerAndGoods
            goodsSearch={goodsSearch}
            underSheet={!wide && sheetOpen}
            onCustomer={toGoods}
            onUnpriced={openSheet}
          />
        </TargetScrollView>
        {wide ? (
          <OrderPanel onSave={save} onLineDone={toGoods} />
        ) : (
          <OrderPill onPress={openSheet} />
        )}
      </Box>
      {!wide && sheetOpen && (
        <OrderSheet title={sheetTitle} onSave={save} onClose={() => setSheetOpen(false)} />
      )}
    </Screen>
  );
}
