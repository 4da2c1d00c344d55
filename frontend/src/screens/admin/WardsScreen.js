import { wardClock } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { Pill, QueryList, Row, Screen } from '../../components/common';
import { useNow } from '../../hooks/clock';
import { useUser, useWard } from '../../hooks/session';
import { useAllWards } from '../../hooks/wards';
import { zoneTitle } from '../../utils/timeZones';
import { dotted } from '../../utils/wording';

export function WardsScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.ward' });
  const wards = useAllWards();
  const ownIds = useUser().ward_ids;
  const activeId = useWard()?.id;
  const now = useNow();
  const add = { icon: 'add', label: t('newTitle'), onPress: () => navigation.navigate('WardForm') };

  const renderWard = ({ id, name, time_zone: zone, people }) => (
    <Row
      icon="business"
      tone={ownIds.includes(id) ? 'action' : 'neutral'}
      title={name}
      pills={
        id === activeId ? (
          <Pill tone="action" label={t('current')} />
        ) : (
          !ownIds.includes(id) && <Pill label={t('notYours')} />
        )
      }
      caption={dotted(
        t('people', { count: people }),
        t('zoneNow', { name: zoneTitle(zone), time: wardClock(now, zone).time }),
      )}
      onPress={() => navigation.navigate('WardForm', { id })}
    />
  );
  return (
    <Screen
      scroll={false}
      title={t('listTitle')}
      subtitle={wards.data && t('count', { count: wards.data.length })}
      actions={[add]}
    >
      <QueryList
        query={wards}
        renderRow={renderWard}
        empty={{ icon: 'business', title: t('emptyTitle'), message: t('empty'), action: add }}
      />
    </Screen>
  );
}
