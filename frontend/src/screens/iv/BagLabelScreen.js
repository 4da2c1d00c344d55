import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Facts,
  Loaded,
  Notice,
  Panel,
  QrCode,
  Rule,
  Screen,
  Stack,
  Text,
  useExport,
} from '../../components/common';
import { partLine, spokenIngredients } from '../../components/iv/BagIdentity';
import { OpenRestNotices } from '../../components/iv/BagNotices';
import { identityLine } from '../../components/patients/PatientIdentity';
import { useBag } from '../../hooks/bags';
import { useTimeText } from '../../hooks/timeText';

function LabelPanel({ bag }) {
  const { t } = useTranslation();
  const { moment } = useTimeText();
  return (
    <Panel>
      <Stack gap="xs">
        <QrCode value={bag.label_code} label={t('iv.label.qr')} />
        <Text selectable variant="title" align="center">
          {bag.label_code}
        </Text>
      </Stack>
      <Rule />
      <Stack gap="none">
        <Text variant="section">{bag.patient.name}</Text>
        <Text variant="caption">{identityLine(t, bag.patient)}</Text>
      </Stack>
      {spokenIngredients(t, bag).map(({ title, parts }, index) => (
        <Stack key={index} gap="none">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{parts.map((part) => partLine(t, part)).join('\n')}</Text>
        </Stack>
      ))}
      <Rule />
      <Facts
        bare
        facts={[
          [t('iv.label.by'), bag.prepared_by_name],
          [t('iv.label.prepared'), moment(bag.prepared_at)],
          [t('iv.label.expires'), moment(bag.expires_at)],
        ]}
      />
    </Panel>
  );
}

/** A bag's label. It is also the receipt of a bag that was just registered (`fresh`). */
export function BagLabelScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, fresh } = route.params;
  const query = useBag(id);
  const [sharing, printing] = [useExport(), useExport()];
  const path = `/iv/${id}/label.pdf`;

  const share = {
    icon: 'share-outline',
    label: t('iv.label.share'),
    disabled: sharing.isPending,
    onPress: () => sharing.mutate({ path }),
  };
  const footer = (
    <>
      <ActionButton grow kind="soft" label={t('common.done')} onPress={navigation.goBack} />
      <ActionButton
        grow
        icon="print"
        label={t('iv.label.print')}
        busy={printing.isPending}
        onPress={() => printing.mutate({ path, print: true })}
      />
    </>
  );
  return (
    <Screen
      title={t('iv.label.title')}
      subtitle={t('iv.label.size')}
      actions={[query.data && share]}
      footer={query.data && footer}
    >
      {Boolean(fresh) && (
        <Notice alert tone="success" title={t('iv.label.registered')}>
          {t('iv.label.registeredAdvice')}
        </Notice>
      )}
      {fresh === 'miscounted' && <Notice tone="warning">{t('dispense.receipt.countDiffers')}</Notice>}
      <Loaded query={query}>
        {(bag) => (
          <>
            {Boolean(fresh) && <OpenRestNotices bag={bag} />}
            <LabelPanel bag={bag} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
