import { useNavigation } from '@react-navigation/native';
import { formatQuantity, totalOutstanding } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { ActionButton, Facts, Inline, Notice, Panel, Pill, Rule, Text } from '../common';
import { formatRecordLocation, ItemHeading } from '../stock/ItemIdentity';
import { StoredPhoto } from './Photo';
import { differenceFigure, signedAmount, storyOf } from './wording';

/** The item, its place and the `difference`, in large figures. */
export function DifferenceHeading({ discrepancy, difference }) {
  const { item } = discrepancy;
  const { amount, unit, tone } = differenceFigure(difference, item);
  return (
    <>
      <ItemHeading item={item} caption={dotted(item.form, formatRecordLocation(discrepancy))} />
      {difference !== 0 && (
        <Inline gap="sm" align="baseline">
          <Text
            variant="display"
            tone={discrepancy.status === 'open' && discrepancy.outstanding ? tone : 'muted'}
          >
            {amount}
          </Text>
          <Text variant="heading">{unit}</Text>
        </Inline>
      )}
    </>
  );
}

export function Summary({ discrepancy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { when } = useTimeText();
  const { details, report, patient, compartment, item } = discrepancy;
  const { request } = details;
  const open = discrepancy.status === 'open';
  const facts = [
    [t(request ? 'discrepancies.facts.doneAt' : 'discrepancies.facts.seenAt'), when(discrepancy.observed_at)],
    patient && [t('discrepancies.facts.patient'), t('discrepancies.facts.patientLine', patient)],
    [t('discrepancies.facts.lot'), request?.lot],
    open &&
      compartment?.item_id === item.id && [
        t('discrepancies.facts.booksNow'),
        formatQuantity(compartment.quantity, item),
      ],
  ];
  return (
    <Panel>
      <DifferenceHeading discrepancy={discrepancy} difference={discrepancy.difference} />
      {!open && <Pill tone="success" icon="checkmark-circle" label={t('discrepancies.resolved')} />}
      <Text>{storyOf(t, discrepancy)}</Text>
      {Boolean(report) && <Notice icon={request ? 'close-circle' : 'chatbox-ellipses'}>{report}</Notice>}
      {details.photo_path && <StoredPhoto path={details.photo_path} />}
      <Rule />
      <Facts bare facts={facts} />
      {open && details.skip_reason === 'damaged' && (
        <ActionButton
          kind="soft"
          icon="trash"
          label={t('discrepancies.advice.waste')}
          onPress={() =>
            navigation.navigate('WasteStock', {
              compartmentId: compartment.id,
              stockLotId: discrepancy.stock_lot_id,
            })
          }
        />
      )}
      {details.follows && (
        <ActionButton
          kind="soft"
          label={t('discrepancies.seeEarlier')}
          onPress={() => navigation.push('Discrepancy', { id: details.follows })}
        />
      )}
    </Panel>
  );
}

/** What has changed around an open discrepancy that its resolver must know. */
export function Advice({ discrepancy }) {
  const { t } = useTranslation();
  const { difference, outstanding, item, others_open: others } = discrepancy;
  if (discrepancy.status !== 'open') return null;
  const left = signedAmount(outstanding, item);
  return (
    <>
      {outstanding !== difference && (
        <Notice tone={outstanding ? 'warning' : 'success'}>
          {t(outstanding ? 'discrepancies.advice.changed' : 'discrepancies.advice.explained', { left })}
        </Notice>
      )}
      {discrepancy.restocked_since && <Notice tone="warning">{t('discrepancies.advice.restocked')}</Notice>}
      {outstanding !== 0 && totalOutstanding(others) === -outstanding && (
        <Notice icon="swap-vertical">{t('discrepancies.advice.cancels')}</Notice>
      )}
    </>
  );
}
