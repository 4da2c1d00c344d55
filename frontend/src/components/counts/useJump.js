import { compartmentIdIn, foldText } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useStockReader } from '../../hooks/scanning';

/** Gives a function that opens the line named by a QR, a pack or a typed label, or else says why not. */
export function useJump(lines, onOpen) {
  const { t } = useTranslation();
  const readStock = useStockReader({ expiredIsFine: true });
  return (text, { typed } = {}) => {
    const { compartments = [], problem } = readStock(text);
    const labelled = lines.filter(({ compartment }) => foldText(compartment.label) === foldText(text));
    const named = labelled.length
      ? labelled
      : lines.filter((line) => compartments.some(({ id }) => id === line.compartment.id));
    if (named.length > 1) return t('counts.jump.several');
    if (!named.length)
      return problem && (!typed || compartmentIdIn(text)) ? problem : t('counts.jump.notHere');
    onOpen(named[0]);
    return null;
  };
}
