import Ionicons from '@expo/vector-icons/Ionicons';
import { inkOf, useLook } from '../../theme';

/** An Ionicon. It is never the only sign of anything, so screen readers skip it. */
export function Icon({ name, tone = 'muted', size = 'normal' }) {
  const look = useLook();
  return <Ionicons aria-hidden name={name} size={look.size.icon[size]} color={inkOf(look, tone)} />;
}
