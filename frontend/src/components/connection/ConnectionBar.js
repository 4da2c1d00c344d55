import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { useFirstDoubt } from '../../hooks/doubts';
import { useQueueCounts } from '../../hooks/queue';
import { makeStyles, useLook } from '../../theme';
import { dotted } from '../../utils/wording';
import { Icon } from '../common/Icon';
import { Column, Stack } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { DoubtNotice } from './DoubtNotice';

/** Says that the app is offline, what waits to be sent, and what became of an operation that got no answer. */
export function ConnectionBar() {
  const { t } = useTranslation(undefined, { keyPrefix: 'connection.bar' });
  const { tones } = useLook();
  const styles = useStyles();
  const navigation = useNavigation();
  const onQueueScreen = useRoute().name === 'Queue';
  const online = useOnline();
  const doubt = useFirstDoubt();
  const { waiting, stuck } = useQueueCounts();

  const backlog = stuck ? t('stuck', { count: stuck }) : waiting && t('waiting', { count: waiting });
  const words = !onQueueScreen && dotted(!online && t('offline'), backlog);
  if (!words && !doubt) return null;
  const tone = stuck ? 'danger' : 'warning';
  const paint = { backgroundColor: tones[tone].tint, borderColor: tones[tone].line };
  return (
    <Column gap="sm" aria-live="polite" style={styles.frame}>
      {Boolean(words) && (
        <Tappable label={words} onPress={() => navigation.navigate('Queue')} style={[styles.bar, paint]}>
          <Icon name={online ? 'cloud-upload' : 'cloud-offline'} tone={tone} size="inline" />
          <Stack grow>
            <Text variant="label" tone={tone}>
              {words}
            </Text>
          </Stack>
          <Icon name="chevron-forward" tone={tone} size="inline" />
        </Tappable>
      )}
      {doubt && <DoubtNotice doubt={doubt} />}
    </Column>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  frame: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderWidth: size.line,
    borderRadius: radius.control,
  },
}));
