import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { useLacksOfflinePin, useUser } from '../../hooks/session';
import { Notice, Sheet } from '../common';
import { UnlockPad } from './UnlockPad';

function PinPrompt() {
  const { t } = useTranslation(undefined, { keyPrefix: 'session.offlinePin' });
  const user = useUser();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Notice icon="keypad" action={{ label: t('action'), onPress: () => setSheetOpen(true) }}>
        {t('offer')}
      </Notice>
      <Sheet visible={isSheetOpen} title={t('title')} onClose={() => setSheetOpen(false)}>
        <UnlockPad person={user} />
      </Sheet>
    </>
  );
}

/** An email sign-in stores no PIN hash on the device, and without one the user cannot unlock offline. */
export function OfflinePinBanner() {
  const online = useOnline();
  return useLacksOfflinePin() && online ? <PinPrompt /> : null;
}
