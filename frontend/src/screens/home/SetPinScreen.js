import { useMutation } from '@tanstack/react-query';
import { pinProblem } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Message, NeedsConnection, PinPad, Screen, toast } from '../../components/common';
import { useSessionActions, useUser } from '../../hooks/session';
import { failureText } from '../../utils/failureText';

export function SetPinScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'home.pin' });
  const [changing] = useState(useUser().has_pin);
  const start = { stage: changing ? 'current' : 'choose' };
  const [{ stage, current, chosen, problem }, setState] = useState(start);

  const saving = useMutation({
    mutationFn: useSessionActions().setPin,
    gcTime: 0,
    onSuccess() {
      toast.done(t('saved'));
      navigation.goBack();
    },
    onError: (error) => setState({ ...start, problem: failureText(error) }),
  });

  const afterStage = {
    current: (pin) => setState({ stage: 'choose', current: pin }),
    choose: (pin) =>
      setState(
        pinProblem(pin)
          ? { stage, current, problem: t(`problems.${pinProblem(pin)}`) }
          : { stage: 'repeat', current, chosen: pin },
      ),
    repeat: (pin) =>
      pin === chosen
        ? saving.mutate({ pin, current_pin: current })
        : setState({ stage: 'choose', current, problem: t('problems.differs') }),
  };

  return (
    <Screen title={t(changing ? 'changeTitle' : 'title')}>
      <NeedsConnection what={t('what')}>
        <Message compact icon="keypad" tone="restricted" title={t('signature')} message={t('advice')} />
        <PinPad
          prompt={t(`prompts.${stage}`)}
          error={problem}
          busy={saving.isPending}
          onComplete={afterStage[stage]}
        />
        {stage === 'current' && (
          <ActionButton kind="plain" label={t('forgot')} onPress={() => setState({ stage: 'choose' })} />
        )}
      </NeedsConnection>
    </Screen>
  );
}
