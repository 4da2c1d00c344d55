import { compartmentCode, itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Inline,
  Notice,
  Panel,
  QrCode,
  QueryList,
  RestrictedPill,
  Screen,
  Stack,
  Text,
  useExport,
} from '../../components/common';
import { WithUnit } from '../../components/storage/WithUnit';
import { useOnline } from '../../hooks/connection';
import { useLook } from '../../theme';

const useWords = () => useTranslation(undefined, { keyPrefix: 'storage' }).t;

function ShelfLabel({ compartment, isOnlyLabel }) {
  const t = useWords();
  const { item, label } = compartment;
  const { isNarrow } = useLook();
  const large = isOnlyLabel || isNarrow;
  const Frame = large ? Stack : Inline;
  return (
    <Panel>
      <Frame>
        <QrCode small={!large} value={compartmentCode(compartment)} label={t('labels.qrOf', { label })} />
        <Stack grow={!large} gap="xxs">
          <Text variant="figure">{label}</Text>
          <Text variant="heading">{itemTitle(item)}</Text>
          <Text variant="caption">{item.form}</Text>
          <RestrictedPill item={item} />
        </Stack>
      </Frame>
    </Panel>
  );
}

/** The labels of a unit, or the one of a `compartmentId`. */
export function LabelsScreen({ route }) {
  const t = useWords();
  const online = useOnline();
  const file = useExport();
  const { unitId, compartmentId } = route.params ?? {};
  const button = (print) => ({
    disabled: !online,
    busy: file.isPending && file.variables.print === print,
    onPress: () =>
      file.mutate({ path: `/units/${unitId}/labels`, params: { compartment_id: compartmentId }, print }),
  });
  const footer = (
    <>
      <ActionButton grow kind="soft" icon="share-outline" label={t('labels.share')} {...button(false)} />
      <ActionButton grow icon="print" label={t('labels.print')} {...button(true)} />
    </>
  );
  return (
    <WithUnit id={unitId}>
      {(unit, query) => (
        <Screen
          scroll={false}
          title={t(compartmentId ? 'actions.label' : 'actions.labels')}
          subtitle={unit.name}
          footer={footer}
        >
          <QueryList
            apart
            query={query}
            rows={unit.compartments.filter(({ id }) => id === (compartmentId ?? id))}
            header={<Notice icon="print">{t(online ? 'labels.advice' : 'labels.offline')}</Notice>}
            renderRow={(compartment) => (
              <ShelfLabel compartment={compartment} isOnlyLabel={Boolean(compartmentId)} />
            )}
          />
        </Screen>
      )}
    </WithUnit>
  );
}
