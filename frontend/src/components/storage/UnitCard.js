import { isLow, lotState } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import { Disc, Icon, Inline, Panel, Pill, Stack, Text } from '../common';
import { LockPill } from './UnitLock';
import { UNIT_LOOKS } from './unitTypes';

const FLAG_TONES = { low: 'warning', expiring: 'warning', expired: 'danger', held: 'danger' };

export function UnitCard({ unit, today, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage' });
  const { compartments } = unit;
  const type = t(`types.${unit.type}`);
  const flags = compartments.flatMap((compartment) => [
    isLow(compartment, today) && 'low',
    ...compartment.lots.map((lot) => lotState(lot, today)),
  ]);
  return (
    <Panel onPress={onPress}>
      <Inline>
        <Disc {...UNIT_LOOKS[unit.type]} />
        <Stack grow gap="xxs">
          <Text variant="heading">{unit.name}</Text>
          <Text variant="caption">
            {dotted(type !== unit.name && type, t('compartments', { count: compartments.length }))}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size="inline" />
      </Inline>
      <Inline wrap gap="xs">
        <LockPill unit={unit} />
        {Object.entries(FLAG_TONES).map(([flag, tone]) => {
          const count = flags.filter((found) => found === flag).length;
          return count > 0 && <Pill key={flag} tone={tone} label={t(`flags.${flag}`, { count })} />;
        })}
      </Inline>
    </Panel>
  );
}
