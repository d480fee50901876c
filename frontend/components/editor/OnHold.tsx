import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { SwitchDraft } from '../../hooks/editor/useOpenDraft';
import type { Unfinished } from '../../hooks/editor/useStoredDrafts';
import { useTaxTerms } from '../../hooks/editor/useTaxTerms';
import { useShopFormat } from '../../hooks/useShopFormat';
import { figuresOf } from '../../utils/draft/figures';
import type { Draft } from '../../utils/draft/schema';
import { draftsOnHold } from '../../utils/draft/stored-drafts';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { useOpenEditor } from './editor-context';

interface Props {
  drafts: Draft[];
  saving: string[];
  holdFor: SwitchDraft;
}

function HeldDrafts({ drafts, saving, holdFor }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const terms = useTaxTerms();
  return (
    <Box className="flex-row flex-wrap items-center gap-2">
      <Text variant="small" weight="semibold" tone="amber">
        {t('editor.onHold')}
      </Text>
      {drafts.map((draft) => (
        <Chip
          key={draft.key}
          icon={saving.includes(draft.key) ? 'cloud-upload' : 'play'}
          disabled={saving.includes(draft.key)}
          label={`${draft.customer?.name ?? t('editor.noCustomer')} · ${money(figuresOf(draft, terms).total)}`}
          onPress={() => holdFor(draft)}
        />
      ))}
    </Box>
  );
}

/** Unfinished orders, for when one customer is still choosing and the next is at the counter. */
export function OnHold({ stored }: { stored: Unfinished }): ReactElement | null {
  const { draft, holdFor } = useOpenEditor();
  const { key, editing } = draft;
  const drafts = draftsOnHold(stored.drafts, { key, editing });
  if (drafts.length === 0) return null;
  return <HeldDrafts drafts={drafts} saving={stored.saving} holdFor={holdFor} />;
}
