import { useTranslation } from 'react-i18next';
import { Notice, QueryList, Screen } from '../../components/common';
import { DispenseRow } from '../../components/unused/DispenseRow';
import { useNow } from '../../hooks/clock';
import { useOpenDoses } from '../../hooks/dispenses';
import { useWard } from '../../hooks/session';

export function OpenDosesScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'unused.openDoses' });
  const query = useOpenDoses();
  const now = useNow();
  return (
    <Screen scroll={false} title={t('title')} subtitle={useWard().name}>
      <QueryList
        query={query}
        keyOf={(dispense) => dispense.dispense_id}
        header={query.data?.length > 0 && <Notice>{t('advice')}</Notice>}
        renderRow={(dispense) => <DispenseRow dispense={dispense} now={now} />}
        empty={{ icon: 'checkmark', tone: 'success', title: t('emptyTitle'), message: t('emptyMessage') }}
      />
    </Screen>
  );
}
