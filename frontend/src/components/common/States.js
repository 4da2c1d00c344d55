import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import { failureText } from '../../utils/failureText';
import { ActionButton } from './ActionButton';
import { Disc } from './Disc';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** A large disc over a title and one sentence: an empty list, or the result of a save. `action` is a button's props. */
export function Message({ icon, tone = 'neutral', title, message, action, compact }) {
  const styles = useStyles();
  return (
    <Stack align="center" style={compact ? styles.compact : styles.centred}>
      <Disc icon={icon} tone={tone} size={compact ? 'large' : 'huge'} />
      <Stack gap="xs" style={styles.words}>
        <Text variant={compact ? 'section' : 'title'} align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <ActionButton {...action} />}
    </Stack>
  );
}

export function Waiting({ label, compact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = label ?? t('common.loading');
  return (
    <Stack align="center" style={compact ? styles.compact : styles.centred}>
      <Spinner size={compact ? 'small' : 'large'} />
      <Text variant="caption" align="center">
        {words}
      </Text>
    </Stack>
  );
}

/** Why a read failed. `compact` is for one section of a screen, where it is a notice. */
export function Failure({ error, onRetry, busy, compact }) {
  const { t } = useTranslation();
  const offline = error?.reason === 'offline';
  const icon = offline ? 'cloud-offline' : 'alert-circle';
  const title = t(offline ? 'common.failure.offlineTitle' : 'common.failure.title');
  const message = offline ? t('common.failure.offlineMessage') : failureText(error);
  const retry = onRetry && { label: t('common.retry'), busy, onPress: onRetry };
  if (compact) {
    return (
      <Notice icon={icon} title={title} action={retry}>
        {message}
      </Notice>
    );
  }
  const action = retry && { ...retry, icon: 'refresh', kind: 'soft' };
  return <Message icon={icon} tone="warning" title={title} message={message} action={action} />;
}

const useStyles = makeStyles(({ space, size }) => ({
  centred: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.xl },
  compact: { padding: space.lg },
  words: { width: '100%', maxWidth: size.keypad },
}));
