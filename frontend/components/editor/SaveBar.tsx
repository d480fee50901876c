import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Editor } from '../../hooks/editor/useEditor';
import { withSellNow, type Draft } from '../../utils/draft/draft';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { SwitchField } from '../ui/SwitchField';
import { AlreadySaved } from './AlreadySaved';
import { Overtaken } from './Overtaken';

interface Props {
  editor: Editor;
  switchTo: (draft: Draft) => void;
}

/** Save, or in its place whatever must be settled before the draft can be saved. */
export function SaveBar({ editor, switchTo }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, change, pending, savedAs } = editor;
  if (savedAs) return <AlreadySaved orderId={savedAs} editor={editor} switchTo={switchTo} />;

  const save = (
    <SaveButton
      icon="checkmark-circle"
      tone={draft.deliver_now ? 'emerald' : 'blue'}
      label={t(draft.deliver_now ? 'editor.saveSale' : 'editor.save')}
      busy={pending}
      onPress={editor.save}
      className="grow"
    />
  );
  if (draft.editing) {
    return (
      <Overtaken began={draft.editing} editor={editor}>
        {save}
      </Overtaken>
    );
  }
  return (
    <>
      {draft.unanswered && !pending && <Notice tone="amber" message={t('editor.unanswered')} />}
      <View className="flex-row flex-wrap items-start gap-x-4 gap-y-1">
        {!draft.remake && (
          <SwitchField
            label={t('editor.sellNow')}
            value={draft.deliver_now}
            onChange={(now) => change(withSellNow(draft, now))}
            className="pt-0.5"
          />
        )}
        {save}
      </View>
    </>
  );
}
