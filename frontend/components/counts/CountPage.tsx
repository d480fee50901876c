import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import { useCount } from '../../hooks/stock-counts';
import { useScreenParams } from '../../hooks/useScreenParams';
import { Screen } from '../shared/Screen';
import { Loaded } from '../ui/Loaded';
import { countName } from './count-name';
import { Counting } from './Counting';

export function CountPage(): ReactElement {
  const { t } = useTranslation();
  const [{ id = 'none' }] = useScreenParams('stockCount');
  const query = useCount(id);
  const count = query.data;
  return (
    <Screen
      title={t('counts.title')}
      subtitle={count && `${countName(t, count)} · ${t(`counts.statuses.${count.status}`)}`}
      tone="emerald"
      onBack={goBack}
    >
      <Loaded query={query}>{(loaded) => <Counting key={id} count={loaded} />}</Loaded>
    </Screen>
  );
}
