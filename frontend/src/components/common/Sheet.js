import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { ActionButton } from './ActionButton';
import { FormScrollView } from './FormScrollView';
import { getTitleVariant } from './Header';
import { Column, Inline } from './Layout';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

/** A bottom sheet. Its children unmount while the app is locked, so keep what is typed in the parent. */
export function Sheet({ visible, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <View style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Column gap="none" style={[styles.sheet, { paddingBottom: bottom }]}>
          <Inline spread style={styles.head}>
            <Text variant={getTitleVariant(title)} role="heading" aria-level={2}>
              {title}
            </Text>
            <RoundButton kind="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </Inline>
          <FormScrollView tabIndex={0} contentContainerStyle={styles.body}>
            {children}
          </FormScrollView>
          {footer && (
            <Inline align="stretch" style={styles.footer}>
              {footer}
            </Inline>
          )}
        </Column>
      </View>
    </Overlay>
  );
}

/** A question with two answers. `confirm` holds the props of the button that goes ahead. */
export function ConfirmSheet({ message, confirm, cancelLabel, children, ...sheet }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ActionButton grow kind="soft" label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
      <ActionButton grow {...confirm} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {Boolean(message) && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '90%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  head: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: size.line,
    borderColor: colors.line,
  },
}));
