import { useNavigation } from '@react-navigation/native';
import { isTimeZone, wardSchema } from '@twinlatch/rules';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { TimeZoneField } from '../../components/admin/TimeZoneField';
import {
  FormField,
  NeedsConnection,
  NotLoaded,
  Panel,
  Row,
  RowGroup,
  Screen,
  toast,
  useRecordForm,
} from '../../components/common';
import { SaveButton } from '../../components/witness/SaveButton';
import { useLeave } from '../../hooks/navigation';
import { useAllWards, useSaveWard } from '../../hooks/wards';

const deviceZone = () => [getCalendars()[0].timeZone ?? '', 'UTC'].find(isTimeZone);

function WardForm({ ward }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.ward' });
  const navigation = useNavigation();
  const leave = useLeave();
  const { control, unsaved, busy, submit } = useRecordForm({
    schema: wardSchema,
    values: { name: ward?.name ?? '', time_zone: ward?.time_zone ?? deviceZone() },
    saving: useSaveWard(ward?.id),
    onSaved({ name }) {
      toast.done(t(ward ? 'saved' : 'created', { name }));
      leave();
    },
  });
  return (
    <Screen
      title={t(ward ? 'editTitle' : 'newTitle')}
      subtitle={ward?.name}
      unsaved={unsaved}
      footer={<SaveButton label={t(ward ? 'save' : 'create')} busy={busy} onPress={submit} />}
    >
      <NeedsConnection what={t('what')}>
        <Panel gap="lg">
          <FormField
            control={control}
            name="name"
            label={t('name')}
            icon="business-outline"
            placeholder={t('nameHint')}
            autoCapitalize="words"
          />
          <FormField control={control} name="time_zone" as={TimeZoneField} label={t('zone')} />
        </Panel>
        {ward && (
          <RowGroup>
            <Row
              icon="people"
              title={t('people', { count: ward.people })}
              caption={t('peopleHint')}
              onPress={() => navigation.push('People', { wardId: ward.id })}
            />
          </RowGroup>
        )}
      </NeedsConnection>
    </Screen>
  );
}

export function WardFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const wards = useAllWards();
  if (!id || wards.data) return <WardForm ward={wards.data?.find((ward) => ward.id === id)} />;
  return (
    <Screen title={t('admin.ward.editTitle')}>
      <NotLoaded query={wards} />
    </Screen>
  );
}
