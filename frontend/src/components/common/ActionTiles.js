import { useWindowDimensions } from 'react-native';
import { makeStyles } from '../../theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Panel } from './Panel';
import { Text } from './Text';

const LEAST_WIDTH_A_TILE = 92;
// With very large text a tile takes the whole line, so that its label does not break inside a word.
const LONGEST_WORD_WIDTH = 66;
const ICON_AND_PADDING_WIDTH = 56;

/** A row of shortcuts, from `{ icon, label, onPress, tone? }`s. Where they would not fit, they go two by two. */
export function ActionTiles({ actions }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const shown = actions.filter(Boolean);
  const paired = width / fontScale / shown.length < LEAST_WIDTH_A_TILE;
  const minPairedWidth = ICON_AND_PADDING_WIDTH + LONGEST_WORD_WIDTH * fontScale;
  return (
    <Inline wrap gap={shown.length > 3 ? 'sm' : 'md'} align="stretch">
      {shown.map(({ icon, label, tone, onPress }) => (
        <Panel
          key={label}
          gap="sm"
          label={label}
          onPress={onPress}
          style={[styles.tile, paired && [styles.paired, { minWidth: minPairedWidth }]]}
        >
          {paired ? <Icon name={icon} tone={tone ?? 'action'} /> : <Disc icon={icon} tone={tone} />}
          <Text variant="note" align={paired ? 'left' : 'center'}>
            {label}
          </Text>
        </Panel>
      ))}
    </Inline>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  paired: { flexBasis: '40%', flexDirection: 'row', minHeight: size.button, paddingHorizontal: space.md },
}));
