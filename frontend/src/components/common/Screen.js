import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { ConnectionBar } from '../connection/ConnectionBar';
import { BackGuard } from './BackGuard';
import { Header } from './Header';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Page } from './Page';

/**
 * A screen in the navigator.
 *
 * - `title`, `subtitle`, `actions` (`{ icon, label, onPress }`s) and `progress` (`{ step, of }`) make its header,
 *   unless a `hero` (in `heroTone`) takes its place.
 * - `footer` holds its main buttons, each with `grow`. It stays above the keyboard.
 * - `scroll={false}` is for a body that is a list.
 * - `unsaved` asks before the user goes back; close with `useLeave` after a save.
 * - `onStepBack` makes going back mean the previous step of a flow. `confirmStepBack` asks first.
 */
export function Screen({
  title,
  subtitle,
  actions,
  progress,
  hero,
  unsaved,
  onStepBack,
  confirmStepBack,
  ...page
}) {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const onBack = isTab ? undefined : () => navigation.goBack();
  const head = (
    <>
      {hero ?? (
        <Header title={title} subtitle={subtitle} actions={actions} progress={progress} onBack={onBack} />
      )}
      <ConnectionBar />
    </>
  );
  return (
    <KeyboardAvoider>
      <Page {...page} {...(hero ? { hero: head } : { top: head })} />
      {!isTab && <BackGuard unsaved={unsaved} onStepBack={onStepBack} confirmStepBack={confirmStepBack} />}
    </KeyboardAvoider>
  );
}
