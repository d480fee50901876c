import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsDrawnAhead } from '../../context/drawn-ahead';
import { draftsAtHand, isBeingSaved, readDrafts, storeDraft } from '../../services/draft-storage';
import { blankDraft } from '../../utils/draft/draft';
import type { StoredDrafts } from '../../utils/draft/read-drafts';
import type { Draft } from '../../utils/draft/schema';
import { draftAt } from '../../utils/draft/stored-drafts';
import { newKey } from '../../utils/new-key';
import { useLatest } from '../useLatest';
import { useScreenParams } from '../useScreenParams';
import { useShopFormat } from '../useShopFormat';
import { draftAtOnce, startDraft } from './start-draft';

/** Opens this draft, or a blank one. The one that was open stays stored. */
export type SwitchDraft = (draft?: Draft) => void;

interface Opening {
  draft: Draft | undefined;
  query: UseQueryResult<Draft>;
  switchTo: SwitchDraft;
}

/** Opens the draft that the address asks for: an unfinished one if there is one, else a new one. */
export function useOpenDraft(): Opening {
  const [params, setParams] = useScreenParams('orderEditor');
  const { today } = useShopFormat();
  const [switches, setSwitches] = useState(0);

  const blank = (): Draft => blankDraft(newKey(), today());

  // An editor that is drawn ahead holds a spare, and looks for its real draft when it is opened.
  // If that is a new one, it takes the spare's key, and so what is drawn stays.
  const ahead = useIsDrawnAhead();
  const [spareKey] = useState(newKey);
  const spare = blankDraft(spareKey, today());
  const [firstParams, setFirstParams] = useState<typeof params>();
  if (!ahead && !firstParams) setFirstParams(params);
  const isFirst = params === (firstParams ?? params);

  function unfinishedIn({ drafts }: StoredDrafts): Draft | undefined {
    const unfinished = draftAt(drafts, params);
    return unfinished && !isBeingSaved(unfinished) ? unfinished : undefined;
  }

  const query = useQuery({
    queryKey: ['open-draft', 'search', ahead || params, switches],
    enabled: !ahead,
    queryFn: async () => unfinishedIn(await readDrafts()) ?? startDraft(params, blank(), today()),
    // The tap that opens the editor then draws it, and no waiting screen first.
    initialData() {
      const stored = switches === 0 && !ahead ? draftsAtHand() : undefined;
      return stored && (unfinishedIn(stored) ?? draftAtOnce(params, isFirst ? spare : blank()));
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  const switchTo = useLatest((chosen?: Draft) => {
    const draft = chosen ?? blank();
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
  return { draft: ahead ? spare : query.data, query, switchTo };
}
