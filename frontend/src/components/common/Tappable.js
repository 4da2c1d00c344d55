import { TouchableRipple } from 'react-native-paper';

/** Anything that can be pressed, with Paper's ripple. It is a button unless given another `role`. */
export function Tappable({ role = 'button', label, onPress, children, ...props }) {
  return (
    <TouchableRipple borderless {...props} role={role} aria-label={label} onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
