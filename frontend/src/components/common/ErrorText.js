import { useAnnouncement } from '../../hooks/accessibility';
import { Text } from './Text';

/** An error message, given as a string child. Screen readers speak it when it appears or changes. */
export function ErrorText({ children, ...props }) {
  useAnnouncement(children);
  return (
    <Text variant="note" {...props} tone="danger" role="alert">
      {children}
    </Text>
  );
}
