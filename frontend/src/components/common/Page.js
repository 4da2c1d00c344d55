import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useLook } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { Column, Inline } from './Layout';

/** The frame of a full screen, with no tie to the navigator: `top`, a body that scrolls with its `hero`, and a `footer`. */
export function Page({ top, hero, heroTone = 'action', footer, scroll = true, scrollRef, children }) {
  const { tones } = useLook();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const clear = { paddingBottom: inTabs ? 0 : insets.bottom };
  return (
    <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }, !footer && clear]}>
      {top}
      {scroll ? (
        <FormScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.fill}>
          {hero}
          <Column style={[styles.fill, styles.body]}>{children}</Column>
        </FormScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {hero && (
        <View style={[styles.statusBar, { height: insets.top, backgroundColor: tones[heroTone].solid }]} />
      )}
      {footer && (
        <View style={[styles.footer, clear]}>
          <Column>
            <Inline align="stretch" style={styles.buttons}>
              {footer}
            </Inline>
          </Column>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flexGrow: 1 },
  body: { padding: space.lg },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: { backgroundColor: colors.surface, borderTopWidth: size.line, borderColor: colors.line },
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
