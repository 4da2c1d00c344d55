import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { usePhoto } from '../../hooks/photos';
import { makeStyles } from '../../theme';
import { Loaded } from '../common';

export function Picture({ uri }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Image
      accessible
      aria-label={t('discrepancies.photo.alt')}
      source={{ uri }}
      resizeMode="contain"
      style={styles.picture}
    />
  );
}

export function StoredPhoto({ path }) {
  const query = usePhoto(path);
  return (
    <Loaded compact query={query}>
      {(uri) => <Picture uri={uri} />}
    </Loaded>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  picture: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderWidth: size.line,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
