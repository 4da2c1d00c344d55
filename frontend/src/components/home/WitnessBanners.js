import { useNavigation } from '@react-navigation/native';
import { formatDose } from '@twinlatch/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { useTimeText } from '../../hooks/timeText';
import { useIncomingRequests } from '../../hooks/witnessing';
import { tick } from '../../services/haptics';
import { Notice } from '../common';
import { partsOf, partTitle } from '../witness/statementText';

function IncomingRequests() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => void tick(), []);
  return useIncomingRequests().data?.map(({ id, requester_name: name, statement }) => (
    <Notice
      key={id}
      tone="restricted"
      icon="people"
      title={t('home.asksYou', { name })}
      onPress={() => navigation.navigate('WitnessRequest', { id })}
    >
      {partTitle(partsOf(statement)[0])}
    </Notice>
  ));
}

export const RequestBanners = ({ home }) => (home.witness_requests > 0 ? <IncomingRequests /> : null);

export function OpenDoseBanner({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duration } = useTimeText();
  const now = useNow();
  if (!home.open_doses) return null;
  const { item, open_dose: dose, occurred_at: since } = home.oldest_open_dose;
  return (
    <Notice
      tone="restricted"
      icon="hourglass"
      title={t('home.openDoses', { count: home.open_doses })}
      onPress={() => navigation.navigate('OpenDoses')}
    >
      {t('home.openDose', {
        item: item.name,
        dose: formatDose(dose, item.dose_unit),
        age: duration(now - new Date(since)),
      })}
    </Notice>
  );
}

export function CountersignatureBanner({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!home.countersignatures) return null;
  return (
    <Notice
      tone="restricted"
      icon="create"
      title={t('home.countersignatures', { count: home.countersignatures })}
      onPress={() => navigation.navigate('ToWitness')}
    />
  );
}
