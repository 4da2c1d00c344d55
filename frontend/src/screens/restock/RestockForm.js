import { formatDay, formatQuantity, isExpired, itemTitle, needsLot } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  CheckRow,
  ConfirmSheet,
  NeedsConnection,
  Notice,
  Panel,
  Screen,
  toast,
} from '../../components/common';
import { ArrivalFields } from '../../components/restock/ArrivalFields';
import { ArrivalNotes, Destination } from '../../components/restock/Destination';
import { UnlinkedBarcode, WhichLot } from '../../components/restock/ScanAdvice';
import { useRestockForm } from '../../components/restock/useRestockForm';
import { Scanner } from '../../components/scan/Scanner';
import { placeName } from '../../components/stock/ItemIdentity';
import { useSaving } from '../../components/witness/useSaving';
import { useToday } from '../../hooks/clock';
import { useOnline } from '../../hooks/connection';

/** What is more likely a slip of the finger than the truth, and so gets a question. */
function doubtAbout(arrival, { max_level: max }, today) {
  if (isExpired(arrival, today)) return 'expired';
  return max > 0 && arrival.quantity > 2 * max ? 'much' : null;
}

/** `places` are the compartments that the pack can go into. */
export function RestockForm({ places, scan, found: wasFound, onBack, onSaved }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage.restock' });
  const today = useToday();
  const online = useOnline();
  const [placeId, setPlaceId] = useState(places.length === 1 ? places[0].id : null);
  const [found, setFound] = useState(wasFound);
  const [tried, setTried] = useState(false);
  const [question, setQuestion] = useState(null);

  const compartment = places.find(({ id }) => id === placeId) ?? places[0];
  const { item, label } = compartment;
  const form = useRestockForm(compartment, scan);
  const { value } = form;
  const saving = useSaving({ onSaved: (saved, { body }) => onSaved({ compartment, body, saved }) });
  const facts = value && {
    label,
    item: itemTitle(item),
    quantity: formatQuantity(value.quantity, item),
    max: formatQuantity(compartment.max_level, item),
    day: value.expiry && formatDay(value.expiry),
  };

  function send(witnessed) {
    setQuestion(null);
    const body = {
      type: 'restock',
      compartment_id: compartment.id,
      ...value,
      reason: found ? t('found') : undefined,
    };
    saving.save({
      path: '/transactions',
      body,
      witnessed,
      queueable: !item.restricted,
      label: t('label', facts),
    });
  }

  function save(witnessed) {
    setTried(true);
    if (!value || !placeId) return toast.failed(t(placeId ? 'incomplete' : 'choosePlace'));
    const doubt = doubtAbout(value, compartment, today);
    return doubt ? setQuestion({ doubt, witnessed }) : send(witnessed);
  }

  const footer = item.restricted ? (
    <>
      <ActionButton
        grow
        kind="soft"
        label={t('saveAlone')}
        disabled={!online || saving.busy}
        onPress={() => save(false)}
      />
      <ActionButton
        grow
        label={t('withWitness')}
        disabled={!online}
        busy={saving.busy}
        onPress={() => save(true)}
      />
    </>
  ) : (
    <ActionButton
      grow
      icon="checkmark"
      label={value ? t('add', facts) : t('save')}
      busy={saving.busy}
      onPress={() => save(false)}
    />
  );
  const scanAgain = !form.scanning && {
    icon: 'scan',
    label: t('scanPack'),
    onPress: () => form.setScanning(true),
  };
  const conflicts =
    saving.error?.code === 'lot_expiry_conflict' && saving.error.details.entered === value?.expiry;

  function scanIntoField(text) {
    const problem = form.onScan(text);
    if (problem) toast.failed(problem);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={placeId && placeName(compartment)}
      actions={[scanAgain]}
      unsaved={form.edited}
      onStepBack={form.edited ? undefined : onBack}
      footer={footer}
    >
      <NeedsConnection what={t('what')} when={item.restricted}>
        <Panel gap="sm">
          <Destination places={places} chosenId={placeId} onChoose={setPlaceId} showErrors={tried} />
          {Boolean(form.scan.unlinked) && (
            <UnlinkedBarcode barcode={form.scan.unlinked} item={item} onLinked={form.onLinked} />
          )}
        </Panel>
        {!saving.witnessStep && (
          <Scanner
            camera={form.scanning}
            prompt={t(form.scan.gtin && needsLot(item) ? 'scanSecond' : 'scanPack')}
            onScan={form.onScan}
          />
        )}
        <Panel>
          {form.scan.readings && (
            <WhichLot readings={form.scan.readings} typed={form.typed} onChange={form.change} />
          )}
          <ArrivalFields
            item={item}
            barcodes={compartment.barcodes}
            value={form.typed}
            onChange={form.change}
            onScan={scanIntoField}
            showErrors={tried}
            errors={conflicts ? saving.error.fields : undefined}
          />
          <ArrivalNotes places={places} chosenId={placeId} arrival={value} conflicts={conflicts} />
          <CheckRow label={t('found')} hint={t('foundHint')} value={found} onChange={setFound} />
        </Panel>
        {item.restricted && <Notice tone="restricted">{t('countersign')}</Notice>}
      </NeedsConnection>
      {question && (
        <ConfirmSheet
          visible
          title={t(`doubt.${question.doubt}Title`, facts)}
          message={t(`doubt.${question.doubt}`, facts)}
          cancelLabel={t('doubt.check')}
          confirm={{ label: t('doubt.confirm'), onPress: () => send(question.witnessed) }}
          onClose={() => setQuestion(null)}
        />
      )}
      {saving.witnessStep}
    </Screen>
  );
}
