import { useNavigation } from '@react-navigation/native';
import { contentOf, formatDose, formatQuantity, hasDose, itemTitle, UNLOCK_MS } from '@twinlatch/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton, Facts, Message, Notice, Page } from '../../components/common';
import { ConnectionBar } from '../../components/connection/ConnectionBar';
import { PickUpCard } from '../../components/dispense/PickUpCard';
import { useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { currentTime } from '../../services/clock';
import { buzzSaved } from '../../services/haptics';

/** What the server recorded, or for a queued dispense what this device planned. */
function outcomeOf({ result, compartment, body, plan }) {
  if (result.queued)
    return { draws: plan.draws, balance: compartment.quantity - body.quantity, at: currentTime() };
  const draws = result.data.entries.filter((entry) => entry.type === 'dispense');
  const last = draws.at(-1);
  const unlocks = !last.late && !last.queued;
  return {
    draws,
    balance: last.balance,
    at: last.occurred_at,
    witness: last.witness_name,
    unlockedUntil: unlocks ? new Date(Date.parse(last.created_at) + UNLOCK_MS) : undefined,
  };
}

export function ReceiptStep({ patient, receipt, onAddItem }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense.receipt' });
  const navigation = useNavigation();
  const user = useUser();
  const { moment } = useTimeText();
  const [outcome] = useState(() => outcomeOf(receipt));
  useEffect(() => void buzzSaved(), []);

  const { compartment, body, rest, result } = receipt;
  const { item } = compartment;
  const asDose = (amount) => formatDose(amount, item.dose_unit);
  const heading = result.queued
    ? { icon: 'cloud-upload', tone: 'warning', title: t('queuedTitle'), message: t('queued') }
    : {
        icon: 'checkmark',
        tone: 'success',
        title: t('title'),
        message: body.late ? t('late', { moment: moment(outcome.at) }) : moment(outcome.at),
      };
  // A queued entry is undone from the queue. A saved one is corrected from its own page.
  const openEntry = () =>
    result.queued ? navigation.replace('Queue') : navigation.replace('Entry', { id: result.data.id });
  const balanceLabel = t(receipt.countDiffers ? 'onRecord' : 'left', { label: compartment.label });
  const footer = (
    <>
      <ActionButton grow kind="soft" label={t('addItem')} onPress={onAddItem} />
      <ActionButton grow label={t('common.done', { keyPrefix: '' })} onPress={navigation.goBack} />
    </>
  );

  return (
    <Page
      top={
        <SafeAreaView edges={['top']}>
          <ConnectionBar />
        </SafeAreaView>
      }
      footer={footer}
    >
      <Message {...heading} />
      <PickUpCard compartment={compartment} draws={outcome.draws} unlockedUntil={outcome.unlockedUntil} />
      {receipt.countDiffers && <Notice tone="warning">{t('countDiffers')}</Notice>}
      {rest && !body.waste_rest && (
        <Notice tone="restricted" icon="hourglass">
          {t('openAdvice', { rest: asDose(rest) })}
        </Notice>
      )}
      <Facts
        facts={[
          [t('patient'), patient.name],
          [t('item'), itemTitle(item)],
          item.restricted &&
            hasDose(item) && [t('toGive'), asDose(body.dose ?? contentOf(body.quantity, item))],
          body.waste_rest && [t('wasted'), asDose(rest)],
          [t('by'), user.name],
          [t('witness'), outcome.witness],
          [balanceLabel, formatQuantity(outcome.balance, item)],
        ]}
      />
      <ActionButton kind="plain" label={t('mistake')} onPress={openEntry} />
    </Page>
  );
}
