import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useLinkPreview } from '../../hooks/accounts';
import { useLandingAddress } from '../../hooks/navigation';
import { useScreenParams } from '../../hooks/useScreenParams';
import { Button } from '../ui/Button';
import { NotLoaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Entrance } from './Entrance';
import { LinkConfirmation } from './LinkConfirmation';

/** Where a mailed link leads. Nothing is used up until a tap, since mail scanners open links too. */
export function LinkPage(): ReactElement {
  const { t } = useTranslation();
  const [{ token }] = useScreenParams('link');
  const landing = useLandingAddress();
  const [used, setUsed] = useState<string>();
  const preview = useLinkPreview(token ?? '', Boolean(token) && used !== token);

  if (!token || used === token) return <Redirect href={landing} />;
  if (preview.data) {
    return <LinkConfirmation token={token} link={preview.data} onUsed={() => setUsed(token)} />;
  }
  return (
    <Entrance title={t('common.appName')}>
      {preview.error && !preview.error.isWorthRetrying ? (
        <Notice message={preview.error.message} />
      ) : (
        <NotLoaded query={preview} />
      )}
      {preview.error && (
        <Button label={t('accounts.link.carryOn')} onPress={() => router.replace(landing)} />
      )}
    </Entrance>
  );
}
