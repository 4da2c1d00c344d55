import { formatDose, formatQuantity, itemTitle } from '@twinlatch/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Choices,
  LateEntryField,
  Message,
  NeedsConnection,
  Notice,
  NotLoaded,
  Panel,
  Screen,
  Stack,
  toast,
} from '../../components/common';
import { PatientPanel } from '../../components/patients/PatientIdentity';
import { formatRecordLocation, ItemHeading } from '../../components/stock/ItemIdentity';
import { quantityTaken } from '../../components/unused/DispenseRow';
import { AccountAfter, UnusedFields } from '../../components/unused/UnusedFields';
import { useUnusedForm } from '../../components/unused/useUnusedForm';
import { SaveButton } from '../../components/witness/SaveButton';
import { useSaving } from '../../components/witness/useSaving';
import { useDispense } from '../../hooks/dispenses';
import { useLeave } from '../../hooks/navigation';
import { useTimeText } from '../../hooks/timeText';
import { dotted, shortName } from '../../utils/wording';

const useWords = () => useTranslation(undefined, { keyPrefix: 'unused' }).t;

function TakenOut({ dispense, onLayout }) {
  const t = useWords();
  const { when } = useTimeText();
  const { item, patient } = dispense;
  const taken = t('taken', {
    quantity: formatQuantity(quantityTaken(dispense), item),
    place: formatRecordLocation(dispense),
  });
  return (
    <Stack onLayout={onLayout}>
      {patient && <PatientPanel patient={patient} />}
      <Panel>
        <ItemHeading
          item={item}
          caption={`${taken}\n${dotted(when(dispense.occurred_at), shortName(dispense.user_name))}`}
        />
      </Panel>
    </Stack>
  );
}

function UnusedForm({ dispense }) {
  const t = useWords();
  const leave = useLeave();
  const page = useRef(null);
  const fieldsTop = useRef(0);
  const [tried, setTried] = useState(false);
  const form = useUnusedForm(dispense);
  const { item, type, lateEntry, body } = form;
  const witnessed = item.restricted || lateEntry.late;
  const queueable = type === 'return' && !witnessed;
  const mayGoAlone = type === 'return' && item.restricted && !lateEntry.late;

  const saving = useSaving({
    onSaved({ queued }, call) {
      toast.done(
        t(`saved.${(queued && 'queued') || (mayGoAlone && !call.witnessed ? 'alone' : type)}`, call.words),
      );
      leave();
    },
  });

  function showProblem() {
    if (!lateEntry.ready || form.errors.occurred_at) page.current?.scrollToEnd();
    else page.current?.scrollTo({ y: fieldsTop.current });
  }

  function save(withWitness) {
    setTried(true);
    if (!form.complete) return requestAnimationFrame(showProblem);
    const amount = body.dose ? formatDose(body.dose, item.dose_unit) : formatQuantity(body.quantity, item);
    const words = { amount, item: itemTitle(item), place: formatRecordLocation(dispense) };
    const label = t(`label.${type}`, words);
    return saving.save({
      path: '/transactions',
      body,
      witnessed: withWitness,
      queueable,
      dispense,
      label,
      words,
    });
  }

  const footer = (
    <>
      {mayGoAlone && (
        <SaveButton
          kind="soft"
          icon={null}
          label={t('saveAlone')}
          busy={saving.busy}
          onPress={() => save(false)}
        />
      )}
      <SaveButton
        label={t(mayGoAlone ? 'withWitness' : `save.${type}`)}
        {...(mayGoAlone ? { icon: 'people' } : { witnessed, queueable })}
        busy={saving.busy}
        onPress={() => save(witnessed)}
      />
    </>
  );
  const types = [
    dispense.account.returnable > 0 && { value: 'return', icon: 'arrow-undo', label: t('types.return') },
    { value: 'waste', icon: 'trash', label: t('types.waste') },
  ];
  const hasChoice = Boolean(types[0]) || type === 'return';
  return (
    <Screen
      title={t(hasChoice ? 'title' : 'types.waste')}
      scrollRef={page}
      unsaved={form.touched}
      footer={footer}
    >
      <TakenOut
        dispense={dispense}
        onLayout={({ nativeEvent: { layout } }) => (fieldsTop.current = layout.y + layout.height)}
      />
      {hasChoice && (
        <Choices unlabelled label={t('title')} options={types} value={type} onChange={form.setType} />
      )}
      <NeedsConnection key={type} what={t(`what.${type}`)} when={!queueable}>
        <UnusedFields form={form} account={dispense.account} showErrors={tried} />
        {item.restricted && <AccountAfter form={form} />}
        {mayGoAlone && <Notice tone="restricted">{t('aloneAdvice')}</Notice>}
        <LateEntryField entry={lateEntry} error={form.errors.occurred_at} showErrors={tried} />
      </NeedsConnection>
      {saving.witnessStep}
    </Screen>
  );
}

function NothingOut({ dispense: { account, open_dose: open } }) {
  const t = useWords();
  const state = (!account.lots.length && 'corrected') || (open === '0' ? 'settled' : 'unsigned');
  const sign =
    state === 'unsigned' ? { icon: 'hourglass', tone: 'restricted' } : { icon: 'checkmark', tone: 'success' };
  return <Message {...sign} title={t(`${state}.title`)} message={t(`${state}.message`)} />;
}

/** Returns or wastes what is still out of one dispense. */
export function UnusedScreen({ route }) {
  const t = useWords();
  const query = useDispense(route.params?.dispenseId);
  const dispense = query.data;
  if (dispense && dispense.account.out !== '0')
    return <UnusedForm key={dispense.dispense_id} dispense={dispense} />;
  return (
    <Screen title={t('title')}>
      {dispense && <TakenOut dispense={dispense} />}
      {dispense ? <NothingOut dispense={dispense} /> : <NotLoaded query={query} />}
    </Screen>
  );
}
