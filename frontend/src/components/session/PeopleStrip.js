import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { firstName, initialsOf } from '../../utils/wording';
import { Disc, Inline, Tappable, Text } from '../common';

const PLACES = 3;

function Tile({ name, disc, chosen, ...button }) {
  const styles = useStyles();
  return (
    <Tappable {...button} style={[styles.tile, chosen && styles.chosen]}>
      <View aria-hidden>
        <Disc {...disc} />
      </View>
      <Text variant="note" tone="onSolid" numberOfLines={1}>
        {name}
      </Text>
    </Tappable>
  );
}

/** The last few people to use the device, one tap away, and a way to all the others. For a solid background. */
export function PeopleStrip({ people, chosen, onChoose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'session.lock' });
  const styles = useStyles();
  const latest = people.slice(0, PLACES);
  const shown = latest.includes(chosen) ? latest : [...latest.slice(0, -1), chosen];
  return (
    <Inline gap="xs" style={styles.strip}>
      {shown.map((person) => (
        <Tile
          key={person.id}
          role="radio"
          aria-checked={person === chosen}
          chosen={person === chosen}
          label={person.name}
          name={firstName(person.name)}
          disc={{ text: initialsOf(person.name) }}
          onPress={() => onChoose(person.id)}
        />
      ))}
      <Tile
        label={t('othersSpoken')}
        name={t('others')}
        disc={{ icon: 'people' }}
        onPress={() => onChoose(null)}
      />
    </Inline>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  strip: { justifyContent: 'center' },
  tile: {
    flex: 1,
    maxWidth: size.disc.huge,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: space.xxs,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.onSolid, backgroundColor: colors.shade },
}));
