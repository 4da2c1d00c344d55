import { codeKind, matchArrivingPack, matchWristband } from '@twinlatch/rules';
import { useToday } from '../../hooks/clock';
import { useCatalog } from '../../hooks/items';
import { usePatients } from '../../hooks/patients';
import { useStock } from '../../hooks/stock';

/**
 * Gives a function from a scan to the pack that is coming in, or to null for any other kind of code. A pack has its
 * `item` and the `compartments` that hold it, or the `unlinked` barcode, or neither if this is its `secondCode`.
 */
export function usePackReader() {
  const today = useToday();
  const stocked = useStock().data?.compartments ?? [];
  const catalog = useCatalog().data ?? [];
  const patients = usePatients().data ?? [];

  return (text) => {
    const { matches: compartments, ...pack } = matchArrivingPack(text, stocked, { today });
    const item = compartments[0]?.item ?? matchArrivingPack(text, catalog).matches[0];
    if (item || pack.secondCode) return { ...pack, item, compartments };
    const isProduct = (pack.gtin || codeKind(text) === 'other') && !matchWristband(text, patients);
    return isProduct ? { ...pack, compartments, unlinked: pack.gtin ?? pack.text } : null;
  };
}
