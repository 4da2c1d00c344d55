import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { useLacksOfflinePin, useUser } from '../../hooks/session';
import { Notice, Sheet } from '../common';
import { UnlockPad } from './UnlockPad';

function Offer() {
  const { t } = useTranslation(undefined, { keyPrefix: 'session.offlinePin' });
  const user = useUser();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Notice icon="keypad" action={{ label: t('action'), onPress: () => setAsking(true) }}>
        {t('offer')}
      </Notice>
      <Sheet visible={asking} title={t('title')} onClose={() => setAsking(false)}>
        <UnlockPad person={user} />
      </Sheet>
    </>
  );
}

/** After a sign-in by email the device has yet to see the PIN, and a lock in a dead spot would shut its owner out. */
export function OfflinePinBanner() {
  const online = useOnline();
  return useLacksOfflinePin() && online ? <Offer /> : null;
}
