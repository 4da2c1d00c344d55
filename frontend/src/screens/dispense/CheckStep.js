import { formatQuantity, itemTitle } from '@twinlatch/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Choices,
  LateEntryField,
  NeedsConnection,
  Notice,
  Panel,
  QuantityField,
  Screen,
  Stack,
} from '../../components/common';
import { DoseFields } from '../../components/dispense/DoseFields';
import { LotAdvice } from '../../components/dispense/LotAdvice';
import { PackCheck } from '../../components/dispense/PackCheck';
import { LastDispenseNote, LookAlikeNote } from '../../components/dispense/SafetyNotes';
import { useDefaultCompartment } from '../../components/dispense/useDefaultCompartment';
import { useDoseForm } from '../../components/dispense/useDoseForm';
import { PatientPanel } from '../../components/patients/PatientIdentity';
import { ItemHeading, placeName } from '../../components/stock/ItemIdentity';
import { SaveButton } from '../../components/witness/SaveButton';
import { useSaving } from '../../components/witness/useSaving';
import { dotted } from '../../utils/wording';

/** `places` are the compartments that the pack can have come from, the likeliest first. */
export function CheckStep({ patient, places, scannedLot, reentry, onSaved, ...screen }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense' });
  const countField = useRef(null);
  const page = useRef(null);
  const countDiffers = useRef(false);
  const [placeId, setPlaceId] = useState(useDefaultCompartment(places).id);
  const [checkingPack, setCheckingPack] = useState(false);
  const [tried, setTried] = useState(false);
  const [recounting, setRecounting] = useState(false);

  const compartment = places.find((place) => place.id === placeId) ?? places[0];
  const { item } = compartment;
  const form = useDoseForm({ compartment, patient, scannedLot, reentry });
  const witnessed = item.restricted || form.lateEntry.late;
  const saving = useSaving({
    onSaved: (result, { receipt }) => onSaved({ ...receipt, result, countDiffers: countDiffers.current }),
  });

  function askForCount() {
    countField.current?.focus();
    requestAnimationFrame(() => page.current?.scrollToEnd());
  }

  function beforeWitness(preview) {
    countDiffers.current = preview.count_differs;
    if (!preview.count_differs || recounting) return true;
    setRecounting(true);
    setTried(false);
    form.change({ count: '' });
    askForCount();
    return false;
  }

  function takeScannedLot(lot) {
    setCheckingPack(false);
    if (lot) form.change({ lot, skipReason: undefined });
  }

  function save() {
    setTried(true);
    if (form.takesCount && !form.typed.count && form.body.quantity) askForCount();
    if (!form.complete) return;
    const { body, plan, rest } = form;
    const label = t('label', { item: itemTitle(item), quantity: formatQuantity(body.quantity, item) });
    // The stock as it was before this dispense, which is what a queued one's receipt is worked out from.
    const receipt = { compartment, body, plan, rest };
    saving.save({
      path: '/transactions',
      body,
      label,
      witnessed,
      queueable: !witnessed,
      beforeWitness,
      receipt,
    });
  }

  return (
    <Screen
      {...screen}
      unsaved={form.hasTypedInput}
      confirmStepBack={form.hasTypedInput}
      scrollRef={page}
      title={t('checkTitle')}
      actions={[{ icon: 'scan', label: t('packCheck.title'), onPress: () => setCheckingPack(true) }]}
      footer={
        <SaveButton
          label={t('save')}
          witnessed={witnessed}
          queueable={!witnessed}
          busy={saving.busy}
          onPress={save}
        />
      }
    >
      <NeedsConnection what={t('what')} advice={t('offlineAdvice')} when={witnessed}>
        {reentry && <Notice icon="refresh">{t('reentry')}</Notice>}
        <PatientPanel patient={patient} />
        <Panel>
          <Stack gap="sm">
            <ItemHeading item={item} caption={dotted(item.form, placeName(compartment))} />
            {places.length > 1 && (
              <Choices
                label={t('place')}
                options={places.map((place) => ({ value: place.id, label: placeName(place) }))}
                value={compartment.id}
                onChange={setPlaceId}
              />
            )}
            <LotAdvice form={form} compartment={compartment} />
            <LastDispenseNote patient={patient} item={item} />
            <LookAlikeNote item={item} />
          </Stack>
          <DoseFields form={form} item={item} showErrors={tried} />
        </Panel>
        {form.takesCount && (
          <Panel>
            {recounting && (
              <Notice alert tone="warning">
                {t('recount')}
              </Notice>
            )}
            <QuantityField
              plain
              allowZero
              inputRef={countField}
              label={t('count', { label: compartment.label })}
              caption={t('countCaption')}
              item={item}
              value={form.typed.count}
              onChange={(count) => form.change({ count })}
              onSubmit={save}
              showErrors={tried}
            />
          </Panel>
        )}
        <LateEntryField entry={form.lateEntry} showErrors={tried} />
      </NeedsConnection>
      {checkingPack && (
        <PackCheck item={item} onLot={takeScannedLot} onClose={() => setCheckingPack(false)} />
      )}
      {saving.witnessStep}
    </Screen>
  );
}
