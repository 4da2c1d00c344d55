import { formatDay, formatQuantity, isExpired, isLot, itemTitle, needsLot } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  CheckRow,
  Choices,
  ConfirmSheet,
  NeedsConnection,
  Notice,
  Panel,
  Screen,
  toast,
} from '../../components/common';
import { ArrivalFields } from '../../components/restock/ArrivalFields';
import { UnlinkedBarcode, WhichLot } from '../../components/restock/ScanAdvice';
import { useRestockForm } from '../../components/restock/useRestockForm';
import { Scanner } from '../../components/scan/Scanner';
import { ItemHeading, placeName } from '../../components/stock/ItemIdentity';
import { useSaving } from '../../components/witness/useSaving';
import { useToday } from '../../hooks/clock';
import { useOnline } from '../../hooks/connection';
import { dotted } from '../../utils/wording';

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
  const total = compartment.quantity + (value?.quantity ?? 0);
  const facts = value && {
    label,
    item: itemTitle(item),
    quantity: formatQuantity(value.quantity, item),
    total: formatQuantity(total, item),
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
  const held = places.some(({ lots }) => lots.some((lot) => lot.held && isLot(lot, form.typed.lot)));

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
          <ItemHeading
            item={item}
            caption={dotted(
              item.form,
              placeId && t('holds', { label, quantity: formatQuantity(compartment.quantity, item) }),
            )}
          />
          {places.length > 1 && (
            <Choices
              label={t('into')}
              options={places.map((place) => ({ value: place.id, label: placeName(place) }))}
              value={placeId}
              onChange={setPlaceId}
              error={tried && !placeId && t('choosePlace')}
            />
          )}
          {!item.active && <Notice tone="warning">{t('inactive')}</Notice>}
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
            errors={saving.error?.details?.entered === value?.expiry ? saving.error?.fields : undefined}
          />
          {held && <Notice tone="danger">{t('held')}</Notice>}
          {placeId && value && total > compartment.max_level && <Notice>{t('overMax', facts)}</Notice>}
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
