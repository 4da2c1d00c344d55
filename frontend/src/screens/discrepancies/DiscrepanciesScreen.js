import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Choices, QueryList, Screen } from '../../components/common';
import { DiscrepancyRow } from '../../components/discrepancies/DiscrepancyRow';
import { useDiscrepancies } from '../../hooks/discrepancies';
import { useWard } from '../../hooks/session';

export function DiscrepanciesScreen({ navigation }) {
  const { t } = useTranslation();
  const ward = useWard();
  const [status, setStatus] = useState('open');
  const query = useDiscrepancies(status);
  const options = ['open', 'resolved'].map((value) => ({ value, label: t(`discrepancies.${value}`) }));
  const groupOf = ({ restricted }) => t(restricted ? 'common.stock.restricted' : 'discrepancies.otherStock');
  const report = (
    <ActionButton
      grow
      kind="soft"
      icon="flag"
      label={t('discrepancies.report.title')}
      onPress={() => navigation.navigate('ReportDiscrepancy')}
    />
  );
  return (
    <Screen scroll={false} title={t('discrepancies.title')} subtitle={ward.name} footer={report}>
      <QueryList
        query={query}
        header={
          <Choices
            unlabelled
            label={t('discrepancies.show')}
            options={options}
            value={status}
            onChange={setStatus}
          />
        }
        headingOf={status === 'open' && query.data?.[0]?.restricted ? groupOf : undefined}
        renderRow={(discrepancy) => <DiscrepancyRow discrepancy={discrepancy} />}
        empty={{
          ...(status === 'open' ? { icon: 'checkmark', tone: 'success' } : { icon: 'file-tray' }),
          title: t(`discrepancies.empty.${status}.title`),
          message: t(`discrepancies.empty.${status}.message`),
        }}
      />
    </Screen>
  );
}
