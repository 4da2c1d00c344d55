import { bagExpiry, isOpenBag, startBlocks } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ActionTiles,
  Loaded,
  Pill,
  Row,
  RowGroup,
  Screen,
  Stack,
  Section,
  Text,
} from '../../components/common';
import { ALERT_LOOKS, BagPills, partLine, spokenIngredients } from '../../components/iv/BagIdentity';
import { BagNotices } from '../../components/iv/BagNotices';
import { BagTimeline } from '../../components/iv/BagTimeline';
import { StopSheet } from '../../components/iv/StopSheet';
import { PatientPanel } from '../../components/patients/PatientIdentity';
import { useBag } from '../../hooks/bags';
import { useNow } from '../../hooks/clock';
import { useWard } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { makeStyles } from '../../theme';

function Contents({ bag, now, onTrace }) {
  const { t } = useTranslation();
  const { moment } = useTimeText();
  const styles = useStyles();
  return (
    <RowGroup>
      <Stack gap="xs" style={styles.state}>
        <BagPills bag={bag} now={now} />
        {isOpenBag(bag) && (
          <Text variant="caption">{t('iv.times.expires', { when: moment(bagExpiry(bag)) })}</Text>
        )}
      </Stack>
      {spokenIngredients(t, bag).map(({ title, parts }, index) => {
        const held = parts.find((part) => part.held);
        return (
          <Row
            key={index}
            title={title}
            caption={parts.map((part) => partLine(t, part)).join('\n')}
            pills={held && <Pill {...ALERT_LOOKS.held} label={t('common.stock.held')} />}
            onPress={() => onTrace((held ?? parts[0]).lot)}
          />
        );
      })}
    </RowGroup>
  );
}

/** The names of what can be done with a bag from this ward: the `main` action, and the `others`. */
function actionsFor(bag, wardId, now) {
  const madeHere = bag.ward_id === wardId;
  const patientHere = bag.patient.ward_id === wardId && !bag.patient.discharged_at;
  const [main, ...others] = [
    (madeHere || patientHere) && !startBlocks(bag, bag, now).length && 'start',
    bag.status === 'running' && 'stop',
    madeHere && bag.rest === 'due' && 'waste',
    madeHere && bag.status === 'prepared' && 'discard',
    patientHere && 'copy',
    isOpenBag(bag) && 'label',
    madeHere && bag.rest === 'none' && 'waste',
  ].filter(Boolean);
  return { main, others: others.reverse() };
}

export function BagScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.bag' });
  const { id } = route.params;
  const ward = useWard();
  const now = useNow();
  const query = useBag(id);
  const [stopping, setStopping] = useState(false);

  const discard = () => navigation.navigate('DiscardBag', { id });
  const actions = {
    start: { icon: 'scan', onPress: () => navigation.navigate('Administer') },
    stop: { icon: 'stop', onPress: () => setStopping(true) },
    waste: { icon: 'people', onPress: discard },
    discard: { icon: 'trash', onPress: discard },
    copy: { icon: 'copy', onPress: () => navigation.navigate('RegisterBag', { copyOf: id }) },
    label: { icon: 'qr-code', onPress: () => navigation.navigate('BagLabel', { id }) },
  };
  const action = (name) => ({ ...actions[name], label: t(name) });
  const { main, others } = query.data ? actionsFor(query.data, ward.id, now) : {};

  function onStopped(bag) {
    setStopping(false);
    if (bag.rest === 'due' && bag.ward_id === ward.id) discard();
  }

  return (
    <Screen
      title={t('title')}
      subtitle={query.data?.label_code}
      footer={main && <ActionButton grow {...action(main)} />}
    >
      <Loaded query={query}>
        {(bag) => (
          <>
            <BagNotices bag={bag} now={now} />
            <PatientPanel patient={bag.patient} />
            <Contents bag={bag} now={now} onTrace={(lot) => navigation.push('Trace', { lot })} />
            {others.length > 1 && <ActionTiles actions={others.map(action)} />}
            <Section title={t('timeline')}>
              <BagTimeline bag={bag} />
            </Section>
            {others.length === 1 && <ActionButton kind="plain" {...action(others[0])} />}
            <StopSheet
              bag={bag}
              visible={stopping}
              onClose={() => setStopping(false)}
              onStopped={onStopped}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ state: { padding: space.lg, paddingBottom: space.md } }));
