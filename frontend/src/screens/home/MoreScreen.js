import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Screen, Section } from '../../components/common';
import { useIsOffered } from '../../hooks/navigation';
import { useUser, useWard } from '../../hooks/session';
import { dotted, initialsOf } from '../../utils/wording';

const MENU = {
  ward: {
    Patients: 'bed',
    Consumables: 'bandage',
    Registers: 'book',
    Activity: 'time',
    Trace: 'git-network',
    MySignatures: 'shield-checkmark',
  },
  pharmacy: { Catalog: 'library', Insights: 'stats-chart', Import: 'cloud-upload' },
  hospital: { People: 'people', Wards: 'business', AuditLog: 'document-text' },
};

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const isOffered = useIsOffered();
  const groups = Object.entries(MENU).map(([group, links]) => [
    group,
    Object.entries(links).filter(([screen]) => isOffered(screen)),
  ]);

  return (
    <Screen title={t('common.tabs.More')} subtitle={useWard()?.name}>
      <RowGroup>
        <Row
          letters={initialsOf(user.name)}
          title={user.name}
          caption={dotted(t(`common.roles.${user.role}`), t('home.more.profile'))}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      {groups
        .filter(([, links]) => links.length)
        .map(([group, links]) => (
          <Section key={group} title={t(`home.more.groups.${group}`)}>
            <RowGroup>
              {links.map(([screen, icon]) => (
                <Row
                  key={screen}
                  icon={icon}
                  title={t(`home.more.${screen}.title`)}
                  caption={t(`home.more.${screen}.caption`)}
                  onPress={() => navigation.navigate(screen)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
    </Screen>
  );
}
