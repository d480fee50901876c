import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { goBack } from '../../hooks/navigation';
import { useTickets } from '../../hooks/support';
import { openLink } from '../../services/links';
import { showFailure } from '../../services/toasts';
import { Screen } from '../shared/Screen';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { TicketCard } from './TicketCard';
import { TicketDialog } from './TicketDialog';

export function SupportPage(): ReactElement {
  const { t, language } = useTranslation();
  const tickets = useTickets();
  const [writing, setWriting] = useState(false);
  return (
    <Screen title={t('common.menu.support')} tone="gray" onBack={goBack}>
      <Box className="w-full max-w-3xl flex-1 self-center">
        <Box className="flex-row flex-wrap gap-3 px-4 pt-4">
          <Button
            icon="chatbubble-ellipses"
            label={t('support.newTicket')}
            onPress={() => setWriting(true)}
            className="grow"
          />
          <Button
            kind="outline"
            icon="open-outline"
            label={t('support.helpCentre')}
            onPress={() => void openLink(`/help?lang=${language}`).catch(showFailure)}
            className="grow"
          />
        </Box>
        <PagedList
          list={tickets}
          empty={
            <EmptyState icon="help-buoy" title={t('support.none')} hint={t('support.noneHint')} />
          }
          renderItem={(ticket) => <TicketCard ticket={ticket} />}
        />
      </Box>
      {writing && <TicketDialog onClose={() => setWriting(false)} />}
    </Screen>
  );
}
