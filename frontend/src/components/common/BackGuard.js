import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './Sheet';

// The header's arrow and Android's button, iOS's swipe, and the browser's button.
const GOING_BACK = ['GO_BACK', 'POP', 'RESET'];

/** Catches every way of going back: to take one step back in a flow, or to ask before input is lost. */
export function BackGuard({ unsaved, onStepBack, confirmStepBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asked, setAsked] = useState(null);

  usePreventRemove(Boolean(unsaved || onStepBack), ({ data: { action } }) => {
    if (action.finished || !GOING_BACK.includes(action.type)) navigation.dispatch(action);
    else if (onStepBack && !confirmStepBack) onStepBack();
    else setAsked(action);
  });

  function confirmLeave() {
    setAsked(null);
    if (onStepBack) onStepBack();
    else navigation.dispatch(asked);
  }

  return (
    <ConfirmSheet
      visible={Boolean(asked)}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      cancelLabel={t('common.unsaved.stay')}
      confirm={{ label: t('common.unsaved.leave'), onPress: confirmLeave }}
      onClose={() => setAsked(null)}
    />
  );
}
