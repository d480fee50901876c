import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { readShelf, shelve } from '../../services/draft-shelf';
import { blankDraft, type Draft } from '../../utils/draft/draft';
import { draftAt, draftsOnHold } from '../../utils/draft/shelf';
import { newKey } from '../../utils/new-key';
import { usePlace } from '../usePlace';
import { useShopFormat } from '../useShopFormat';
import { startDraft } from './start-draft';

export interface Desk {
  draft: Draft;
  onHold: Draft[];
}

interface DeskControls {
  desk: UseQueryResult<Desk>;
  /** Opens this draft, or a blank one. The one that was open stays on the shelf. */
  switchTo: (draft?: Draft) => void;
}

/** Opens the draft that the address asks for: an unfinished one if there is one, else a new one. */
export function useDesk(): DeskControls {
  const [place, setPlace] = usePlace('orderEditor');
  const { today } = useShopFormat();
  const [switches, setSwitches] = useState(0);

  const desk = useQuery({
    queryKey: ['desk', 'search', place, switches],
    async queryFn() {
      const shelf = await readShelf();
      const draft =
        draftAt(shelf, place) ?? (await startDraft(place, blankDraft(newKey(), today())));
      return { draft, onHold: draftsOnHold(shelf, draft) };
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  const switchTo = useCallback(
    (draft = blankDraft(newKey(), today())) => {
      shelve(draft);
      const edit = draft.editing?.id;
      setPlace({ edit, customer: undefined, again: undefined, remake: undefined });
      setSwitches((count) => count + 1);
    },
    [setPlace, today],
  );
  return { desk, switchTo };
}
