import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Editor } from '../../hooks/editor/useEditor';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { Draft } from '../../utils/draft/draft';
import { Dialog } from '../ui/Dialog';
import { Form } from '../ui/Form';
import { LabelValue } from '../ui/LabelValue';
import { Checkout } from './Checkout';
import { LineList } from './LineList';
import { ForTheLab, RemakeReason, Terms } from './OrderFields';
import { SaveBar } from './SaveBar';
import { SpotScroll } from './Spot';

interface Props {
  editor: Editor;
  switchTo: (draft: Draft) => void;
  onClose: () => void;
}

/** The order in the phone layout, opened from the pill. */
export function OrderSheet({ editor, switchTo, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const { draft, figures } = editor;
  return (
    <Dialog
      title={draft.customer?.name ?? t('editor.order')}
      onClose={onClose}
      onSubmit={editor.save}
      scroll={false}
      footer={
        <>
          <LabelValue
            strong
            tone="emerald"
            label={t('editor.total')}
            value={money(figures.total)}
          />
          <SaveBar editor={editor} switchTo={switchTo} />
        </>
      }
    >
      <SpotScroll style={{ flexShrink: 1 }}>
        <RemakeReason editor={editor} />
        <Form className="">
          <LineList editor={editor} />
        </Form>
        <Terms editor={editor} />
        <View className="border-t border-gray-200 bg-gray-50 px-4 py-3">
          <Checkout editor={editor} />
        </View>
        <ForTheLab editor={editor} />
      </SpotScroll>
    </Dialog>
  );
}
