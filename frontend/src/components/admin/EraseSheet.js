import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWard } from '../../hooks/session';
import { CheckRow, ConfirmSheet, Icon, Inline, Notice, Text } from '../common';

const EFFECTS = { removed: 'person-remove', kept: 'book', notes: 'create', final: 'lock-closed' };

/** Says what erasure does, and sends the admin to export the registers before their signatures lose a name. */
export function EraseSheet({ person, confirm, ...sheet }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.deletion' });
  const navigation = useNavigation();
  const isOnActiveWard = person.ward_ids.includes(useWard()?.id);
  const [ready, setReady] = useState(false);
  return (
    <ConfirmSheet {...sheet} confirm={{ ...confirm, tone: 'danger', disabled: !ready }}>
      {Object.entries(EFFECTS).map(([effect, icon]) => (
        <Inline key={effect} align="flex-start">
          <Icon name={`${icon}-outline`} />
          <Text>{t(`effects.${effect}`)}</Text>
        </Inline>
      ))}
      <Notice
        tone="warning"
        icon="download"
        title={t('exportTitle')}
        onPress={isOnActiveWard ? () => navigation.navigate('Registers') : undefined}
      >
        {t('export')}
      </Notice>
      <CheckRow label={t('exported')} value={ready} onChange={setReady} />
    </ConfirmSheet>
  );
}
