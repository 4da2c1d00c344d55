import { KeyboardAvoidingView, Modal } from 'react-native';
import { useInFront } from '../../hooks/navigation';
import { ToastHost } from './Toasts';

/** A layer over the whole app. A native modal would also cover the lock screen, so it leaves while that is up. */
export function Overlay({ visible, label, onClose, children }) {
  const inFront = useInFront();
  if (!visible || !inFront) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </Modal>
  );
}
