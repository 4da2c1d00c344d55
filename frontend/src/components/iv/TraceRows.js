import { useNavigation } from '@react-navigation/native';
import { formatDose, formatQuantity, itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { useLotUses } from '../../hooks/trace';
import { dotted } from '../../utils/wording';
import { ActionButton, Loaded, Pill, Row, RowGroup, Text } from '../common';
import { identityLine } from '../patients/PatientIdentity';

function UseRow({ use, lot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { when } = useTimeText();
  const { item } = lot;
  const { patient, status } = use;
  const isBag = use.kind === 'bag';
  const amount = use.dose
    ? formatDose(use.dose, use.unit ?? item.dose_unit)
    : formatQuantity(use.quantity, item);
  const openTone = { prepared: 'action', running: 'success' }[status];
  const pills = (
    <>
      {isBag && (
        <Pill tone={openTone && lot.held ? 'danger' : openTone} label={t(`iv.trace.status.${status}`)} />
      )}
      {Boolean(patient?.discharged_at) && <Pill tone="warning" label={t('iv.trace.discharged')} />}
    </>
  );
  return (
    <Row
      icon={isBag ? 'water' : 'medkit'}
      title={patient?.name ?? t('iv.trace.noPatient')}
      caption={patient && identityLine(t, patient)}
      pills={pills}
      onPress={() => navigation.push(isBag ? 'Bag' : 'Entry', { id: use.id })}
    >
      <Text variant="note">
        {dotted(
          t(`iv.trace.${use.kind}`, { amount, code: use.label_code }),
          use.returned && t('iv.trace.returned', { quantity: formatQuantity(use.returned, item) }),
        )}
      </Text>
      <Text variant="caption">{dotted(when(use.occurred_at), use.ward_name)}</Text>
    </Row>
  );
}

/** The bags and plain dispenses that a lot went into. */
export function LotUses({ lot }) {
  const { t } = useTranslation();
  const query = useLotUses(lot.id);
  return (
    <Loaded compact query={query}>
      {(uses) => (
        <RowGroup>
          {uses.map((use) => (
            <UseRow key={use.id} use={use} lot={lot} />
          ))}
          {query.hasNextPage && (
            <ActionButton
              kind="plain"
              label={t(query.isFetchNextPageError ? 'common.retry' : 'iv.trace.more')}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </RowGroup>
      )}
    </Loaded>
  );
}

export function HoldRow({ hold, onPress }) {
  const { t } = useTranslation();
  const { when } = useTimeText();
  const lifted = Boolean(hold.lifted_at);
  return (
    <Row
      icon={lifted ? 'checkmark' : 'hand-left'}
      tone={lifted ? 'neutral' : 'danger'}
      title={itemTitle(hold.item)}
      caption={t('common.stock.lot', { lot: hold.lot })}
      onPress={onPress}
    >
      <Text variant="note">{hold.reason}</Text>
      <Text variant="caption">{dotted(when(hold.placed_at), hold.placed_by_name)}</Text>
      {lifted && <Text variant="note">{t('iv.trace.lifted', { reason: hold.lift_reason })}</Text>}
      {lifted && <Text variant="caption">{dotted(when(hold.lifted_at), hold.lifted_by_name)}</Text>}
    </Row>
  );
}
