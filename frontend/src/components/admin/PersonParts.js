import { useNavigation } from '@react-navigation/native';
import { userStatus } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../hooks/people';
import { useTimeText } from '../../hooks/timeText';
import { dotted, initialsOf } from '../../utils/wording';
import { Disc, Facts, Hero, Inline, Notice, Pill, Row, Stack, Text, TitleBar } from '../common';

const STATUS_TONES = { invited: 'action', inactive: 'neutral' };

const wardNames = (person, wards) =>
  wards.filter(({ id }) => person.ward_ids.includes(id)).map(({ name }) => name);

/** `wards` are all of the hospital's, once they have loaded. */
export function PersonRow({ person, wards, onPress }) {
  const { t } = useTranslation();
  const status = userStatus(person);
  const count = person.ward_ids.length;
  const where = wards && count === 1 ? wardNames(person, wards)[0] : t('admin.ward.count', { count });
  return (
    <Row
      letters={initialsOf(person.name)}
      tone={person.active ? 'action' : 'neutral'}
      title={person.name}
      caption={dotted(t(`common.roles.${person.role}`), where)}
      onPress={onPress}
      pills={
        <>
          {STATUS_TONES[status] && <Pill tone={STATUS_TONES[status]} label={t(`admin.statuses.${status}`)} />}
          {person.deletion_requested_at && (
            <Pill tone="warning" icon="trash" label={t('admin.deletion.pill')} />
          )}
        </>
      }
    />
  );
}

export function PersonHero({ title, person, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = userStatus(person);
  return (
    <Hero tone={person.active ? 'action' : 'neutral'}>
      <TitleBar onSolid title={title} actions={actions} onBack={() => navigation.goBack()} />
      <Inline gap="lg">
        <Disc
          size="large"
          icon="person"
          tone={person.active ? 'action' : 'neutral'}
          text={!person.erased_at && initialsOf(person.name)}
        />
        <Stack grow gap="none">
          <Text variant="figure" tone="onSolid" role="heading" aria-level={2}>
            {person.name}
          </Text>
          <Text tone="onSolid">
            {dotted(t(`common.roles.${person.role}`), status !== 'active' && t(`admin.statuses.${status}`))}
          </Text>
        </Stack>
      </Inline>
    </Hero>
  );
}

/** Everything that an account holds besides its name and role. */
export function PersonFacts({ person, wards }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.facts' });
  const { dayName, dayOf, when } = useTimeText();
  const day = (instant) => dayName(dayOf(instant));
  return (
    <Facts
      facts={[
        [t('email'), person.email],
        [t('wards'), wards && (wardNames(person, wards).join('\n') || t('none'))],
        [t('invited'), day(person.created_at)],
        [t('signedIn'), person.last_signed_in_at ? when(person.last_signed_in_at) : t('never')],
        [t('pin'), person.has_pin ? day(person.pin_set_at) : t('never')],
      ]}
    />
  );
}

export function DeletionRequestBanner({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!home.deletion_requests) return null;
  return (
    <Notice
      tone="warning"
      icon="trash"
      title={t('admin.deletion.banner', { count: home.deletion_requests })}
      onPress={() => navigation.navigate('People', { status: 'deletion_requested' })}
    />
  );
}

/** The same for a Home that shows no ward's summary: an admin need not be on any ward. */
export function LoneDeletionRequestBanner() {
  const requests = usePeople({ status: 'deletion_requested' }).data;
  return <DeletionRequestBanner home={{ deletion_requests: requests?.length }} />;
}
