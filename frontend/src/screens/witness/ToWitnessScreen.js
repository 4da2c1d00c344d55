import { useTranslation } from 'react-i18next';
import { Pill, QueryList, Screen } from '../../components/common';
import { StatementRow } from '../../components/witness/Statement';
import { useUser, useWard } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { useCountersignatures, useIncomingRequests } from '../../hooks/witnessing';

const isRequest = (row) => row.status === 'pending';

export function ToWitnessScreen({ navigation }) {
  const { t } = useTranslation();
  const { ago } = useTimeText();
  const user = useUser();
  const requests = useIncomingRequests();
  const awaiting = useCountersignatures();

  const renderRow = (row) => (
    <StatementRow
      icon={isRequest(row) ? 'people' : 'create'}
      statement={row.statement}
      detail={t('witness.list.from', { name: row.requester_name, ago: ago(row.created_at) })}
      pills={row.requester_id === user.id && <Pill label={t('witness.list.yours')} />}
      onPress={() => navigation.navigate(isRequest(row) ? 'WitnessRequest' : 'Countersign', { id: row.id })}
    />
  );
  return (
    <Screen title={t('witness.list.title')} subtitle={useWard().name} scroll={false}>
      <QueryList
        query={requests.data ? awaiting : requests}
        rows={requests.data && awaiting.data ? [...requests.data, ...awaiting.data] : []}
        headingOf={(row) => t(isRequest(row) ? 'witness.list.requests' : 'witness.list.countersignatures')}
        renderRow={renderRow}
        empty={{
          icon: 'people',
          tone: 'restricted',
          title: t('witness.list.emptyTitle'),
          message: t('witness.list.emptyMessage'),
        }}
      />
    </Screen>
  );
}
