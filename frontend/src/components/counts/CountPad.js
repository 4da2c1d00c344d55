import { itemTitle, measureOf, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/connection';
import { makeStyles } from '../../theme';
import { dotted } from '../../utils/wording';
import { Disc, ErrorText, Inline, NumberPad, Panel, RestrictedPill, Rule, Stack, Text } from '../common';
import { placeName } from '../stock/ItemIdentity';
import { useCountKeys } from './useCountKeys';

const ROOMY_HEIGHT = 760;
const LONG_TITLE = 60;

/** Where to look and what for. Where there is little room it drops its card, to leave the keys in sight. */
function Place({ compartment, next, crowded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { item, label } = compartment;
  const title = itemTitle(item);
  const roomy = !crowded && (height - top - bottom) / fontScale >= ROOMY_HEIGHT && title.length < LONG_TITLE;
  const align = roomy ? 'center' : undefined;

  const identity = (
    <>
      <Disc size={roomy ? 'huge' : 'large'} text={label} tone={item.restricted ? 'restricted' : 'action'} />
      <Stack grow={!roomy} gap="xxs" accessible aria-live="polite">
        <Text variant={roomy ? 'title' : 'section'} align={align} role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="caption" align={align}>
          {dotted(item.form, placeName(compartment))}
        </Text>
      </Stack>
    </>
  );
  if (!roomy) return <Inline style={styles.fill}>{identity}</Inline>;
  return (
    <Panel style={styles.fill}>
      <Stack align="center" gap="sm" style={[styles.fill, styles.centred]}>
        {identity}
        <Inline>
          <RestrictedPill item={item} />
        </Inline>
      </Stack>
      <Rule />
      <Text variant="caption" align="center">
        {next ? t('counts.pad.upNext', { label: next.label }) : t('counts.pad.reviewNext')}
      </Text>
    </Panel>
  );
}

function Typed({ line: { text, value = 0, problem, step, compartment } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unit } = quantityParts(value, compartment.item);
  const wrong = Boolean(text && problem);
  return (
    <Stack
      accessible
      role="status"
      gap="none"
      align="center"
      style={[styles.typed, styles.centred, wrong && styles.wrong]}
    >
      {text ? (
        <Inline gap="sm">
          <Text variant="display">{text}</Text>
          <Text tone="muted">{unit}</Text>
        </Inline>
      ) : (
        <>
          <Text variant="heading">{t('counts.pad.howMany', { unit })}</Text>
          <Text variant="caption">
            {t(measureOf(compartment.item).poured ? 'counts.pad.measureAll' : 'counts.pad.countAll')}
          </Text>
        </>
      )}
      {wrong && (
        <ErrorText align="center">
          {t(`common.number.${problem === 'ambiguous' ? 'too_precise' : problem}`, { step })}
        </ErrorText>
      )}
    </Stack>
  );
}

/** One compartment of a blind count. Its name takes up the slack, so the keys stay under the thumb. */
export function CountPad({ line, next, lapsed, ...handlers }) {
  const online = useOnline();
  const keys = useCountKeys({ text: line.text, ...handlers });
  return (
    <>
      <Place compartment={line.compartment} next={next} crowded={lapsed || !online} />
      <Typed line={line} />
      <NumberPad decimals={measureOf(line.compartment.item).size.includes('.')} {...keys} />
    </>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size }) => ({
  fill: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  typed: {
    width: '100%',
    maxWidth: size.keypad,
    minHeight: size.key,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: space.xxs,
    borderColor: tones.action.ink,
    backgroundColor: colors.surface,
  },
  wrong: { borderColor: tones.danger.ink },
}));
