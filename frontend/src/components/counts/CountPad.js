import { itemTitle, measureOf, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { makeStyles } from '../../theme';
import { dotted } from '../../utils/wording';
import { Column, Disc, Inline, NumberPad, Panel, RestrictedPill, Rule, Stack, Text } from '../common';
import { useCountKeys } from './useCountKeys';

const ROOMY_HEIGHT = 800;
const LONG_TITLE = 60;

function Typed({ line }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, problem, step, compartment } = line;
  const { unit } = quantityParts(line.value ?? 0, compartment.item);
  const wrong = Boolean(text && problem);
  return (
    <Stack gap="xs" style={styles.narrow}>
      {wrong && (
        <Text variant="note" tone="danger" align="center" role="alert">
          {t(`common.number.${problem === 'ambiguous' ? 'too_precise' : problem}`, { step })}
        </Text>
      )}
      <Inline
        accessible
        role="status"
        aria-live="polite"
        gap="sm"
        style={[styles.typed, wrong && styles.wrong]}
      >
        {Boolean(text) && <Text variant="display">{text}</Text>}
        <Text tone="muted">{text ? unit : t('counts.pad.howMany', { unit })}</Text>
      </Inline>
    </Stack>
  );
}

/** Where to look and what for. A short screen sets it sideways, to leave the keys their room. */
function Place({ compartment: { item, label }, next }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT && itemTitle(item).length < LONG_TITLE;
  const [Frame, align] = roomy ? [Stack, 'center'] : [Inline, undefined];
  return (
    <Panel style={[styles.fill, !roomy && styles.tight]}>
      <Frame align={align} style={[styles.fill, styles.centred]}>
        <Disc size={roomy ? 'huge' : 'large'} text={label} tone={item.restricted ? 'restricted' : 'action'} />
        <Stack grow={!roomy} gap="xs" align={align} accessible aria-live="polite">
          <Text variant={roomy ? 'title' : 'heading'} align={align} role="heading" aria-level={2}>
            {itemTitle(item)}
          </Text>
          <Text variant={roomy ? 'body' : 'caption'} tone="muted" align={align}>
            {dotted(label, item.form)}
          </Text>
          <Inline>
            <RestrictedPill item={item} />
          </Inline>
        </Stack>
      </Frame>
      {roomy && next && (
        <>
          <Rule />
          <Text variant="caption" align="center">
            {t('counts.pad.upNext', { label: next.label, item: itemTitle(next.item) })}
          </Text>
        </>
      )}
    </Panel>
  );
}

/** One compartment of a blind count. The figure and keys stay under the thumb, and the words above them scroll. */
export function CountPad({ line, next, children, ...handlers }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keys = useCountKeys({ text: line.text, ...handlers });
  const { poured, size } = measureOf(line.compartment.item);
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.fill}>
        <Column style={[styles.fill, styles.above]}>
          {children}
          <Place compartment={line.compartment} next={next} />
          <Text variant="caption" align="center">
            {t(poured ? 'counts.pad.measureAll' : 'counts.pad.countAll')}
          </Text>
        </Column>
      </ScrollView>
      <Column gap="sm" style={styles.below}>
        <Typed line={line} />
        <NumberPad decimals={size.includes('.')} {...keys} />
      </Column>
    </>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size }) => ({
  fill: { flexGrow: 1 },
  above: { paddingHorizontal: space.lg, paddingTop: space.md },
  centred: { justifyContent: 'center' },
  tight: { padding: space.md },
  below: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  narrow: { width: '100%', maxWidth: size.keypad, alignSelf: 'center' },
  typed: {
    justifyContent: 'center',
    minHeight: size.key,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: space.xxs,
    borderColor: tones.action.ink,
    backgroundColor: colors.surface,
  },
  wrong: { borderColor: tones.danger.ink },
}));
