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
  /** Each draft gets fields of its own, except that the first takes over the spare's. */
  drawnAs: string | undefined;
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
  const ahead = useIsDrawnAhead();
  const [spareKey] = useState(newKey);
  const spare = blankDraft(spareKey, today());
  const [firstKey, setFirstKey] = useState<string>();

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
      return stored && (unfinishedIn(stored) ?? draftAtOnce(params, firstKey ? blank() : spare));
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  const switchTo = useLatest((chosen?: Draft) => {
    const next = chosen ?? blank();
    void storeDraft(next);
    setParams({
      edit: next.editing?.id,
      customer: undefined,
      again: undefined,
      remake: undefined,
      boxes: undefined,
      quote: undefined,
      walk_in: undefined,
    });
    setSwitches((count) => count + 1);
  });

  if (query.data && !firstKey) setFirstKey(query.data.key);
  const draft = ahead ? spare : query.data;
  const isFirst = !firstKey || draft?.key === firstKey;
  return { draft, drawnAs: isFirst ? 'first' : draft?.key, query, switchTo };
}
