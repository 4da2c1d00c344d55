import { ROLES, userSchema } from '@twinlatch/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Choices,
  FormField,
  Labelled,
  Loaded,
  NeedsConnection,
  NotLoaded,
  Panel,
  Screen,
  Text,
  toast,
  useRecordForm,
} from '../../components/common';
import { SaveButton } from '../../components/witness/SaveButton';
import { useLeave } from '../../hooks/navigation';
import { usePerson, useSavePerson } from '../../hooks/people';
import { useWard } from '../../hooks/session';
import { useAllWards } from '../../hooks/wards';

function AccessFields({ control }) {
  const { t } = useTranslation();
  const wards = useAllWards();
  const [role, wardIds] = useWatch({ control, name: ['role', 'ward_ids'] });
  return (
    <Panel gap="lg" icon="key" title={t('admin.person.access')}>
      <FormField
        control={control}
        name="role"
        as={Choices}
        label={t('admin.person.role')}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        hint={t(`admin.person.roleHints.${role}`)}
      />
      <Loaded compact query={wards}>
        {(all) => (
          <FormField
            multiple
            control={control}
            name="ward_ids"
            as={Choices}
            label={t('admin.person.wards')}
            options={all.map((ward) => ({ value: ward.id, label: ward.name }))}
            hint={t(wardIds.length ? 'admin.person.wardsHint' : 'admin.person.noWardsHint')}
            hintTone={wardIds.length ? undefined : 'warning'}
          />
        )}
      </Loaded>
    </Panel>
  );
}

function PersonForm({ person }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.person' });
  const leave = useLeave();
  const ward = useWard();
  const { name = '', email = '', role = 'nurse', ward_ids = ward ? [ward.id] : [] } = person ?? {};
  const { control, unsaved, busy, submit } = useRecordForm({
    schema: userSchema,
    values: { name, email, role, ward_ids },
    changesOnly: Boolean(person),
    saving: useSavePerson(person?.id),
    onSaved(saved) {
      if (saved.invitation_sent === false) toast.failed(t('notMailed'));
      else toast.done(t(saved.invitation_sent ? 'mailed' : 'saved', { email: saved.email }));
      leave();
    },
  });
  return (
    <Screen
      title={t(person ? 'editTitle' : 'inviteTitle')}
      subtitle={person?.name}
      unsaved={unsaved}
      footer={
        <SaveButton
          icon={person ? 'checkmark' : 'paper-plane'}
          label={t(person ? 'save' : 'send')}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <NeedsConnection what={t('what')}>
        <Panel gap="lg" icon="person" title={t('who')}>
          <FormField
            control={control}
            name="name"
            label={t('name')}
            hint={t('nameHint')}
            autoCapitalize="words"
          />
          {person?.last_signed_in_at ? (
            <Labelled label={t('email')} hint={t('emailFixed')}>
              <Text>{email}</Text>
            </Labelled>
          ) : (
            <FormField
              control={control}
              name="email"
              label={t('email')}
              hint={t('emailHint')}
              inputMode="email"
              autoCapitalize="none"
            />
          )}
        </Panel>
        <AccessFields control={control} />
      </NeedsConnection>
    </Screen>
  );
}

export function PersonFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const person = usePerson(id);
  if (!id || person.data) return <PersonForm person={person.data} />;
  return (
    <Screen title={t('admin.person.editTitle')}>
      <NotLoaded query={person} />
    </Screen>
  );
}
