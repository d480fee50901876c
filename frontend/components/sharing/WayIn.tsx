import { useEffect, useState, type ReactElement } from 'react';
import { useLockScreen } from '../../hooks/shared-devices';
import { isSharedDevice, noteSharedDevice } from '../../services/shared-device';
import { SignInPage } from '../accounts/SignInPage';
import { LockPage } from './LockPage';

export function WayIn(): ReactElement {
  const [shared] = useState(isSharedDevice);
  return shared ? <SharedWayIn /> : <SignInPage />;
}

function SharedWayIn(): ReactElement {
  const query = useLockScreen();
  const [byPassword, setByPassword] = useState(false);
  const [withdrawn, setWithdrawn] = useState(false);
  if (query.error?.code === 'device_not_shared' && !withdrawn) setWithdrawn(true);
  useEffect(() => {
    if (withdrawn) noteSharedDevice(false);
  }, [withdrawn]);

  if (withdrawn) return <SignInPage />;
  if (byPassword) return <SignInPage onBackToNames={() => setByPassword(false)} />;
  return <LockPage query={query} onPassword={() => setByPassword(true)} />;
}
