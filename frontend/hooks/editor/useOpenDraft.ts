import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { readDrafts, storeDraft } from '../../services/draft-storage';
import { blankDraft, type Draft } from '../../utils/draft/draft';
import { draftAt, draftsOnHold } from '../../utils/draft/stored-drafts';
import { newKey } from '../../utils/new-key';
import { useScreenParams } from '../useScreenParams';
import { useShopFormat } from '../useShopFormat';
import { startDraft } from './start-draft';

export interface OpenedDrafts {
  draft: Draft;
  onHold: Draft[];
}

interface DraftControls {
  opened: UseQueryResult<OpenedDrafts>;
  /** Opens this draft, or a blank one. The one that was open stays stored. */
  switchTo: (draft?: Draft) => void;
}

/** Opens the draft that the address asks for: an unfinished one if there is one, else a new one. */
export function useOpenDraft(): DraftControls {
  const [params, setParams] = useScreenParams('orderEditor');
  const { today } = useShopFormat();
  const [switches, setSwitches] = useState(0);

  const opened = useQuery({
    queryKey: ['open-draft', 'search', params, switches],
    async queryFn() {
      const drafts = await readDrafts();
      const draft =
        draftAt(drafts, params) ?? (await startDraft(params, blankDraft(newKey(), today())));
      return { draft, onHold: draftsOnHold(drafts, draft) };
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  const switchTo = useCallback(
    (draft = blankDraft(newKey(), today())) => {
      storeDraft(draft);
      const edit = draft.editing?.id;
      setParams({ edit, customer: undefined, again: undefined, remake: undefined });
      setSwitches((count) => count + 1);
    },
    [setParams, today],
  );
  return { opened, switchTo };
}
