import { bagAlert, sortBags } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ActionButton, Choices, Notice, QueryList, Screen } from '../../components/common';
import { BagPanel } from '../../components/iv/BagIdentity';
import { useBags } from '../../hooks/bags';
import { useNow } from '../../hooks/clock';
import { useOnline } from '../../hooks/connection';
import { useWard } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';

export function BagsScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.list' });
  const { dayName, dayOf } = useTimeText();
  const ward = useWard();
  const online = useOnline();
  const now = useNow();
  const show = route.params?.show === 'done' ? 'done' : 'open';
  const query = useBags(show);

  const open = show === 'open' && query.data && sortBags(query.data, now);
  const running = open && open.filter((bag) => bag.status === 'running').length;
  const headingOf = (bag) =>
    open ? t(bagAlert(bag, now) ? 'urgent' : bag.status) : dayName(dayOf(bag.ended_at));
  const go = (name) => () => navigation.navigate(name);

  const header = (
    <>
      {!online && (
        <Notice tone="warning" icon="cloud-offline">
          {t('offline')}
        </Notice>
      )}
      <Choices
        unlabelled
        label={t('filter')}
        options={['open', 'done'].map((value) => ({ value, label: t(`${value}.label`) }))}
        value={show}
        onChange={(value) => navigation.setParams({ show: value })}
      />
    </>
  );
  const footer = (
    <>
      <ActionButton grow kind="soft" icon="add" label={t('register')} onPress={go('RegisterBag')} />
      <ActionButton grow icon="scan" label={t('start')} onPress={go('Administer')} />
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={dotted(ward.name, running && t('runningCount', { count: running }))}
      actions={[{ icon: 'git-network-outline', label: t('trace'), onPress: go('Trace') }]}
      footer={footer}
    >
      <QueryList
        apart
        query={query}
        rows={open || query.data}
        header={header}
        headingOf={headingOf}
        renderRow={(bag) => (
          <BagPanel bag={bag} now={now} onPress={() => navigation.navigate('Bag', { id: bag.id })} />
        )}
        empty={{ icon: 'water', title: t(`${show}.emptyTitle`), message: t(`${show}.emptyMessage`) }}
      />
    </Screen>
  );
}
