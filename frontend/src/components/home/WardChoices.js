import { useTranslation } from 'react-i18next';
import { useSessionActions, useUser, useWard } from '../../hooks/session';
import { Pill, Row, RowGroup } from '../common';

export function WardChoices({ onChosen }) {
  const { t } = useTranslation();
  const { wards } = useUser();
  const active = useWard();
  const { chooseWard } = useSessionActions();

  async function choose(ward) {
    await chooseWard(ward.id);
    onChosen?.();
  }
  return (
    <RowGroup>
      {wards.map((ward) => (
        <Row
          key={ward.id}
          icon="business"
          title={ward.name}
          caption={t('home.wards.timeZone', { zone: ward.time_zone.split('/').pop().replace(/_/g, ' ') })}
          trailing={
            ward.id === active?.id ? (
              <Pill tone="action" icon="checkmark" label={t('home.wards.current')} />
            ) : undefined
          }
          onPress={() => choose(ward)}
        />
      ))}
    </RowGroup>
  );
}
