import { ActivityIndicator } from 'react-native';
import { inkOf, useLook } from '../../theme';

/** The platform's own spinner. Whatever holds it says in words what is going on. */
export function Spinner({ tone = 'action', size }) {
  return <ActivityIndicator aria-hidden color={inkOf(useLook(), tone)} size={size} />;
}
