import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useStoredDrafts } from '../../hooks/editor/useStoredDrafts';
import { useTaxTerms } from '../../hooks/editor/useTaxTerms';
import { useShopFormat } from '../../hooks/useShopFormat';
import { figuresOf } from '../../utils/draft/figures';
import { draftsOnHold } from '../../utils/draft/stored-drafts';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { useOpenEditor } from './editor-context';

/** Unfinished orders, for when one customer is still choosing and the next is at the counter. */
export function OnHold(): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const terms = useTaxTerms();
  const { draft: open, holdFor } = useOpenEditor();
  const stored = useStoredDrafts();
  const drafts = draftsOnHold(stored?.drafts ?? [], open);
  if (drafts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="small" weight="semibold" tone="amber">
        {t('editor.onHold')}
      </Text>
      {drafts.map((draft) => (
        <Chip
          key={draft.key}
          icon={stored?.saving.includes(draft.key) ? 'cloud-upload' : 'play'}
          disabled={stored?.saving.includes(draft.key)}
          label={`${draft.customer?.name ?? t('editor.noCustomer')} · ${money(figuresOf(draft, terms).total)}`}
          onPress={() => holdFor(draft)}
        />
      ))}
    </View>
  );
}
