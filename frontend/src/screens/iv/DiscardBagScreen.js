import { attempt, baseVolume, checkVolumeLeft, readDecimal, restrictedLeft } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DoseField,
  NeedsConnection,
  Notice,
  NotLoaded,
  Panel,
  ReasonField,
  Rule,
  Screen,
  toast,
} from '../../components/common';
import { BagContents } from '../../components/iv/BagIdentity';
import { PatientPanel } from '../../components/patients/PatientIdentity';
import { SaveButton } from '../../components/witness/SaveButton';
import { useSaving } from '../../components/witness/useSaving';
import { useBag } from '../../hooks/bags';
import { useLeave } from '../../hooks/navigation';

const useWords = () => useTranslation(undefined, { keyPrefix: 'iv.discard' }).t;

function readVolumes({ left, volume }) {
  const volumes = { left_ml: readDecimal(left).value, volume_ml: readDecimal(volume).value };
  if (!volumes.left_ml || !Number(volumes.volume_ml)) return {};
  const { refusal } = attempt(() => checkVolumeLeft(volumes));
  return refusal ? { problem: refusal.message } : { volumes };
}

function VolumeFields({ bag, typed, change, showErrors }) {
  const t = useWords();
  const { volumes, problem } = readVolumes(typed);
  const field = (name) => ({
    unit: 'mL',
    label: t(name),
    value: typed[name],
    onChange: (text) => change({ [name]: text }),
    showErrors,
  });
  return (
    <>
      <DoseField {...field('left')} allowZero error={problem} />
      <DoseField {...field('volume')} caption={t('volumeCaption')} />
      {volumes && (
        <Notice tone="restricted">
          {t('amounts', { amounts: restrictedLeft(bag, volumes).join(', ') })}
        </Notice>
      )}
    </>
  );
}

function DiscardForm({ bag }) {
  const t = useWords();
  const leave = useLeave();
  const [kind] = useState(bag.started_at ? 'rest' : 'whole');
  const [typed, setTyped] = useState({ reason: '', left: '', volume: baseVolume(bag.base.item) ?? '' });
  const [tried, setTried] = useState(false);
  const change = (changes) => setTyped((before) => ({ ...before, ...changes }));
  const saving = useSaving({
    onSaved() {
      toast.done(t(`${kind}.done`));
      leave();
    },
  });

  const reason = typed.reason.trim();
  function save() {
    setTried(true);
    const body = kind === 'rest' ? readVolumes(typed).volumes : reason && { reason };
    const label = t('label', { code: bag.label_code });
    if (body) saving.save({ path: `/iv/${bag.id}/discard`, body, witnessed: bag.restricted, label });
  }

  return (
    <Screen
      title={t(`${kind}.title`)}
      subtitle={bag.label_code}
      unsaved={Boolean(reason || typed.left)}
      footer={<SaveButton label={t('save')} witnessed={bag.restricted} busy={saving.busy} onPress={save} />}
    >
      <NeedsConnection what={t('what')}>
        <PatientPanel patient={bag.patient} />
        <Panel>
          <BagContents bag={bag} variant="heading" />
          <Rule />
          {kind === 'rest' ? (
            <VolumeFields bag={bag} typed={typed} change={change} showErrors={tried} />
          ) : (
            <ReasonField
              reasons={t('reasons', { returnObjects: true })}
              value={typed.reason}
              onChange={(text) => change({ reason: text })}
              error={tried && !reason && t('needsReason')}
            />
          )}
        </Panel>
        <Notice>{t(`${kind}.advice`)}</Notice>
      </NeedsConnection>
      {saving.witnessStep}
    </Screen>
  );
}

/** Throws away a bag that was never hung, or what is left of a restricted one. */
export function DiscardBagScreen({ route }) {
  const { t } = useTranslation();
  const query = useBag(route.params.id);
  if (query.data) return <DiscardForm bag={query.data} />;
  return (
    <Screen title={t('iv.bag.title')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
