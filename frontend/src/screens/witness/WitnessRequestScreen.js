import { useTranslation } from 'react-i18next';
import { ActionButton, Loaded, Screen, toast } from '../../components/common';
import { OwnSigningPad } from '../../components/witness/OwnSigningPad';
import { RequestProgress } from '../../components/witness/RequestProgress';
import { SigningHero } from '../../components/witness/Statement';
import { useAnswerRequest, useWitnessRequest } from '../../hooks/witnessing';

export function WitnessRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useWitnessRequest(id);
  const approval = useAnswerRequest();
  const refusal = useAnswerRequest({ onError: toast.failed });

  const answered = approval.data ?? refusal.data;
  const request = answered && query.data.status === 'pending' ? answered : query.data;
  const open = request?.status === 'pending';
  const decline = (note) => refusal.mutate({ id, answer: 'decline', note });
  const footer = open ? (
    <ActionButton
      grow
      kind="soft"
      tone="danger"
      label={t('witness.request.decline')}
      busy={refusal.isPending}
      onPress={decline}
    />
  ) : (
    <ActionButton grow label={t('common.done')} onPress={navigation.popToTop} />
  );

  return (
    <Screen
      heroTone="restricted"
      hero={
        <SigningHero
          title={t('witness.request.title')}
          subtitle={request && t('witness.asks', { name: request.requester_name })}
          statement={request?.statement}
          onBack={navigation.goBack}
        />
      }
      footer={request && footer}
    >
      <Loaded query={query}>
        {() =>
          open ? (
            <OwnSigningPad
              signing={approval}
              statement={request.statement}
              prompt={t('witness.request.prompt')}
              onComplete={(pin) => approval.mutate({ id, answer: 'approve', pin })}
              onNotSeen={() => decline(t('witness.notSeenNote'))}
            />
          ) : (
            <RequestProgress side="witness" request={request} />
          )
        }
      </Loaded>
    </Screen>
  );
}
