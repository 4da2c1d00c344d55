import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { ActionButton } from '../common';
import { useSaving } from '../witness/useSaving';

/** The review's buttons. A handover is signed now; other restricted lines now or later. */
export function SubmitCount({ unit, handover, lines, onSaved }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { save, busy, witnessStep } = useSaving({ onSaved: ({ data }) => onSaved(data) });
  const restricted = lines.some((line) => line.compartment.item.restricted);

  const submit = (witnessed) => () =>
    save({
      path: '/counts',
      label: t(handover ? 'counts.handoverOf' : 'counts.countOf', { unit: unit.name }),
      witnessed,
      body: {
        unit_id: unit.id,
        handover,
        lines: lines.map(({ compartment, value, at }) => ({
          compartment_id: compartment.id,
          counted: value,
          counted_at: at,
        })),
      },
    });

  const main = restricted ? (handover ? 'signTogether' : 'withWitness') : 'submit';
  return (
    <>
      {restricted && !handover && (
        <ActionButton
          grow
          kind="soft"
          label={t('counts.review.alone')}
          disabled={busy || !online}
          onPress={submit(false)}
        />
      )}
      <ActionButton
        grow
        icon={handover ? 'people' : undefined}
        label={t(`counts.review.${main}`)}
        busy={busy}
        disabled={!online}
        onPress={submit(restricted)}
      />
      {witnessStep}
    </>
  );
}
