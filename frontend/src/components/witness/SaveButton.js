import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { ActionButton } from '../common';

/** A form's main button. It says when a witness comes next, and offline it waits unless its work is `queueable`. */
export function SaveButton({ label, witnessed, queueable, ...button }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <ActionButton
      grow
      icon={witnessed ? 'people' : 'checkmark'}
      label={witnessed ? t('dispense.toWitness') : label}
      disabled={!online && !queueable}
      {...button}
    />
  );
}
