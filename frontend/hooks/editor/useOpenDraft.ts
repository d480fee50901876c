import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isBeingSaved, readDrafts, storeDraft } from '../../services/draft-storage';
import { blankDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';
import { draftAt } from '../../utils/draft/stored-drafts';
import { newKey } from '../../utils/new-key';
import { useLatest } from '../useLatest';
import { useScreenParams } from '../useScreenParams';
import { useShopFormat } from '../useShopFormat';
import { startDraft } from './start-draft';

/** Opens this draft, or a blank one. The one that was open stays stored. */
export type SwitchDraft = (draft?: Draft) => void;

/** Opens the draft that the address asks for: an unfinished one if there is one, else a new one. */
export function useOpenDraft(): { opened: UseQueryResult<Draft>; switchTo: SwitchDraft } {
  const [params, setParams] = useScreenParams('orderEditor');
  const { today } = useShopFormat();
  const [switches, setSwitches] = useState(0);

  const opened = useQuery({
    queryKey: ['open-draft', 'search', params, switches],
    async queryFn() {
      const unfinished = draftAt((await readDrafts()).drafts, params);
      if (unfinished && !isBeingSaved(unfinished)) return unfinished;
      return startDraft(params, blankDraft(newKey(), today()), today());
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  const switchTo = useLatest((chosen?: Draft) => {
    const draft = chosen ?? blankDraft(newKey(), today());
    void storeDraft(draft);
    setParams({
      edit: draft.editing?.id,
      customer: undefined,
      again: undefined,
      remake: undefined,
      boxes: undefined,
      quote: undefined,
      walk_in: undefined,
    });
    setSwitches((count) => count + 1);
  });
  return { opened, switchTo };
}
