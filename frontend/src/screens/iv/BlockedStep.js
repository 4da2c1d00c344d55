import { useNavigation } from '@react-navigation/native';
import { bagExpiry, formatDay, ingredientsOf } from '@twinlatch/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Disc,
  Facts,
  Hero,
  Icon,
  Inline,
  Notice,
  Panel,
  Rule,
  Screen,
  Stack,
  Strong,
  Text,
} from '../../components/common';
import { BagContents } from '../../components/iv/BagIdentity';
import { useAnnouncement } from '../../hooks/accessibility';
import { useTimeText } from '../../hooks/timeText';
import { buzzRefused } from '../../services/haptics';
import { getLook, LookContext, makeStyles } from '../../theme';

const useWords = () => useTranslation(undefined, { keyPrefix: 'iv.blocked' }).t;

function StopSign({ reasons }) {
  const t = useWords();
  const styles = useStyles();
  const spoken = [t('title'), ...reasons].join('. ');
  useEffect(() => {
    buzzRefused();
  }, [spoken]);
  useAnnouncement(spoken);
  return (
    <Hero tone="danger">
      <Stack role="alert" align="center" style={styles.sign}>
        <Stack align="center" style={styles.hand}>
          {/* The disc is white at night too. */}
          <LookContext value={getLook({ dark: false, isNarrow: false })}>
            <Icon name="hand-left" tone="danger" size="huge" />
          </LookContext>
        </Stack>
        <Text variant="figure" tone="onSolid" align="center" role="heading" aria-level={1}>
          {t('title')}
        </Text>
        <Text tone="onSolid" align="center">
          {reasons.join('\n')}
        </Text>
      </Stack>
    </Hero>
  );
}

/** A patient, with whatever tells them from the `other` in red. */
function Person({ patient, other = patient, ...disc }) {
  const t = useWords();
  const mark = (field, text) =>
    patient[field] === other[field] ? text : <Strong tone="danger">{text}</Strong>;
  return (
    <Inline>
      <Disc {...disc} />
      <Stack grow gap="none">
        <Text variant="heading">{mark('name', patient.name)}</Text>
        <Text variant="caption">
          {t('born')}
          {mark('birth_date', patient.birth_date ? formatDay(patient.birth_date) : t('unknownDate'))}
          {t('mrn')}
          {mark('mrn', patient.mrn)}
        </Text>
      </Stack>
    </Inline>
  );
}

function LabelPanel({ bag, blocks, wearer }) {
  const t = useWords();
  const { when } = useTimeText();
  const recalled = ingredientsOf(bag).flatMap(({ held, item, lot }) => (held ? `${item.name}, ${lot}` : []));
  return (
    <Panel gap="sm">
      <Text variant="caption">{t('labelFor')}</Text>
      <Person icon="water" tone="danger" patient={bag.patient} other={wearer} />
      <Rule />
      <Stack gap="xs">
        <BagContents bag={bag} />
        <Facts
          bare
          facts={[
            [t('recalled'), recalled.join('\n'), 'danger'],
            bag.started_at && [t('started'), when(bag.started_at), 'danger'],
            blocks.includes('bag_expired') && [t('expired'), when(bagExpiry(bag)), 'danger'],
          ]}
        />
      </Stack>
    </Panel>
  );
}

/** The stop. It offers no way on: only to leave, or to begin again with a label. */
export function BlockedStep({ bag, blocks, wearer, codes, onScanAgain }) {
  const t = useWords();
  const navigation = useNavigation();
  const known = wearer?.id ? wearer : undefined;
  const reasons = blocks.map((block) =>
    t(`reasons.${block === 'wrong_patient' && !wearer ? 'unknown_band' : block}`),
  );
  const footer = (
    <>
      <ActionButton grow kind="soft" label={t('close')} onPress={navigation.goBack} />
      <ActionButton grow icon="scan" label={t('again')} onPress={onScanAgain} />
    </>
  );
  return (
    <Screen hero={<StopSign reasons={reasons} />} heroTone="danger" footer={footer}>
      {bag && <LabelPanel bag={bag} blocks={blocks} wearer={known} />}
      {blocks.includes('wrong_patient') && (
        <Panel gap="sm">
          <Text variant="caption">{t('bandOf')}</Text>
          {known ? (
            <Person icon="person" tone="neutral" patient={known} other={bag.patient} />
          ) : (
            <Text variant="heading">
              {t(wearer ? 'elsewhere' : 'nobody', { code: codes.wristband_code })}
            </Text>
          )}
        </Panel>
      )}
      <Notice>{t('logged')}</Notice>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  sign: { paddingTop: space.xxl, paddingBottom: space.xl },
  hand: {
    width: size.disc.huge,
    height: size.disc.huge,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.paper,
  },
}));
