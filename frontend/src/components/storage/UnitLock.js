import { HOUR, SECOND } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { useUnlockedUntil } from '../../hooks/storage';
import { currentTime } from '../../services/clock';
import { countdown } from '../../utils/wording';
import { Pill, Strong } from '../common';

function useLock(unit) {
  const { t } = useTranslation();
  const left = useUnlockedUntil(unit) - currentTime();
  const open = left > 0;
  useNow(open ? SECOND : HOUR);
  return { open, words: open ? t('storage.unlockedFor', { left: countdown(left) }) : t('storage.locked') };
}

export function LockPill({ unit }) {
  const { open, words } = useLock(unit);
  return <Pill tone={open ? 'action' : 'neutral'} icon={open ? 'lock-open' : 'lock-closed'} label={words} />;
}

/** For inside a line of text. */
export function LockWords({ unit }) {
  const { open, words } = useLock(unit);
  return open ? <Strong tone="action">{words}</Strong> : words;
}
