import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { pickPicture, shrinkPhoto } from '../../services/photos';
import { ActionButton, Inline, Labelled, Stack, toast } from '../common';
import { Picture } from './Photo';
import { PhotoCamera } from './PhotoCamera';

/** `value` is the local address of a photo that is ready to upload, or null. */
export function PhotoField({ value, onChange, error }) {
  const { t } = useTranslation();
  const [aiming, setAiming] = useState(false);
  const [busy, setBusy] = useState(false);

  async function take(getPicture) {
    try {
      const uri = await getPicture();
      setBusy(true);
      if (uri) onChange(await shrinkPhoto(uri));
      setAiming(false);
    } catch {
      toast.failed(t('discrepancies.photo.unusable'));
    }
    setBusy(false);
  }
  function aim() {
    Keyboard.dismiss();
    setAiming(true);
  }

  const other = value
    ? { label: t('discrepancies.photo.remove'), onPress: () => onChange(null) }
    : { label: t('discrepancies.photo.choose'), onPress: () => take(pickPicture) };
  return (
    <Labelled optional label={t('discrepancies.photo.label')} error={error}>
      <Stack gap="sm">
        {value && <Picture uri={value} />}
        <Inline gap="sm">
          <ActionButton
            grow
            kind="soft"
            icon="camera"
            label={t(value ? 'discrepancies.photo.retake' : 'discrepancies.photo.take')}
            busy={busy}
            onPress={aim}
          />
          <ActionButton kind="plain" {...other} />
        </Inline>
      </Stack>
      <PhotoCamera visible={aiming} busy={busy} onTake={take} onClose={() => setAiming(false)} />
    </Labelled>
  );
}
