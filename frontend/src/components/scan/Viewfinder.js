import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Notice, RoundButton, Text } from '../common';
import { useCameraAccess } from './useCameraAccess';

const SETTINGS = {
  barcodeTypes: [
    'datamatrix',
    'qr',
    'code128',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'code39',
    'aztec',
    'pdf417',
  ],
};

/** The camera. `onRead` must not change between renders: on the web the camera keeps the first that it is given. */
export function Viewfinder({ prompt, onRead, running }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { granted, denied, allowAction } = useCameraAccess();
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);

  if (denied) {
    return (
      <Notice icon="videocam-off" action={allowAction}>
        {t(allowAction ? 'scan.deniedOnPhone' : 'scan.deniedInBrowser')}
      </Notice>
    );
  }
  if (broken) {
    return (
      <Notice icon="videocam-off" action={{ label: t('common.retry'), onPress: () => setBroken(false) }}>
        {t('scan.noCamera')}
      </Notice>
    );
  }
  return (
    <View style={styles.frame}>
      {running && granted && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={SETTINGS}
          // On Android `data` is text for display, and `raw` is what the code holds.
          onBarcodeScanned={(result) => onRead(result.raw ?? result.data)}
          onMountError={() => setBroken(true)}
        />
      )}
      <View style={styles.target} />
      <Text variant="label" tone="onSolid" align="center" style={styles.prompt}>
        {prompt}
      </Text>
      <View style={styles.torch}>
        <RoundButton
          kind="onSolid"
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  frame: {
    height: size.viewfinder,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    paddingTop: space.xl,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.viewfinder,
  },
  target: {
    flex: 1,
    width: '62%',
    maxWidth: size.viewfinder * 1.3,
    borderWidth: space.xxs + size.line,
    borderColor: colors.accentLight,
    borderRadius: radius.control,
  },
  prompt: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.viewfinder,
  },
  torch: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.viewfinder,
  },
}));
