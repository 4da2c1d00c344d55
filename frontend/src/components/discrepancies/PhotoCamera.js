import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { capturePhoto } from '../../services/photos';
import { makeStyles } from '../../theme';
import { ActionButton, Notice, Sheet } from '../common';
import { useCameraAccess } from '../scan/useCameraAccess';

function Camera({ onTake, busy }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { granted, denied, allowAction } = useCameraAccess();
  const camera = useRef(null);
  const [state, setState] = useState('starting');

  if (denied || state === 'broken') {
    return (
      <Notice icon="videocam-off" action={denied && allowAction}>
        {t(denied ? 'discrepancies.photo.denied' : 'discrepancies.photo.noCamera')}
      </Notice>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        {granted && (
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            facing="back"
            flash="auto"
            onCameraReady={() => setState((before) => (before === 'broken' ? before : 'ready'))}
            onMountError={() => setState('broken')}
          />
        )}
      </View>
      <Notice icon="eye-off">{t('discrepancies.photo.privacy')}</Notice>
      <ActionButton
        icon="camera"
        label={t('discrepancies.photo.shutter')}
        busy={busy}
        disabled={state !== 'ready'}
        onPress={() => onTake(() => capturePhoto(camera.current))}
      />
    </>
  );
}

/** `onTake` gets an async function that takes the picture and gives its address. */
export function PhotoCamera({ visible, onClose, ...camera }) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('discrepancies.photo.take')} onClose={onClose}>
      <Camera {...camera} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  frame: {
    width: '100%',
    maxWidth: size.keypad,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.viewfinder,
  },
}));
