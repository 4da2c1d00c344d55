import { itemTitle, measureOf, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { makeStyles } from '../../theme';
import { dotted } from '../../utils/wording';
import { Column, Disc, Inline, NumberPad, Panel, RestrictedPill, Stack, Text } from '../common';
import { useCountKeys } from './useCountKeys';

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

/** One compartment of a blind count. The figure and keys stay under the thumb, and the words above them scroll. */
export function CountPad({ line, children, ...handlers }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keys = useCountKeys({ text: line.text, ...handlers });
  const { item, label } = line.compartment;
  const { poured, size } = measureOf(item);
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.fill}>
        <Column style={[styles.fill, styles.above]}>
          {children}
          <Panel style={[styles.fill, styles.card]}>
            <Inline>
              <Disc size="large" text={label} tone={item.restricted ? 'restricted' : 'action'} />
              <Stack grow gap="xs" accessible aria-live="polite">
                <Text variant="title" role="heading" aria-level={2}>
                  {itemTitle(item)}
                </Text>
                <Text tone="muted">{dotted(item.form, t('counts.pad.place', { label }))}</Text>
                <RestrictedPill item={item} />
              </Stack>
            </Inline>
          </Panel>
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
  card: { justifyContent: 'center' },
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
