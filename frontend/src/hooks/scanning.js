import {
  codeKind,
  compartmentIdIn,
  formatDay,
  isExpired,
  itemTitle,
  matchPack,
  matchStockedPack,
  matchWristband,
  readScan,
  Refusal,
  wristbandCodes,
} from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { failureText } from '../utils/failureText';
import { useApi } from './api';
import { useToday } from './clock';
import { useOnline } from './connection';
import { useCatalog } from './items';
import { usePatients } from './patients';
import { useWard } from './session';
import { useStock } from './stock';

/** Gives a function that words why a code is not the `wanted` kind: wristband, pack, compartment or iv_label. */
export function useWrongCode() {
  const { t } = useTranslation();
  const patients = usePatients().data ?? [];
  return (text, wanted) => {
    const kind = matchWristband(text, patients) ? 'wristband' : codeKind(text);
    if (kind === 'unreadable') return t('scan.unreadable');
    if (kind === 'other' || kind === wanted) return t(`scan.unknown.${wanted}`);
    return `${t(`scan.thatIs.${kind}`)} ${t(`scan.wanted.${wanted}`)}`;
  };
}

/** Gives an async function from a scan to `{ patient }` or `{ problem }`. */
export function useWristbandReader() {
  const { t } = useTranslation();
  const api = useApi();
  const ward = useWard();
  const online = useOnline();
  const patients = usePatients();
  const wrongCode = useWrongCode();

  return async (text) => {
    const known = matchWristband(text, patients.data ?? []);
    if (known) return { patient: known };
    const codes = wristbandCodes(text);
    try {
      if (online && codes.length) {
        // Only the server knows of someone admitted a moment ago, or on another ward.
        const patient = await api.post(`/wards/${ward.id}/wristband`, { codes });
        patients.refetch();
        return { patient };
      }
    } catch (error) {
      if (error instanceof Refusal && error.code !== 'wristband_unknown')
        return { problem: failureText(error) };
    }
    if (!online && ['wristband', 'other'].includes(codeKind(text)))
      return { problem: t('scan.wristbandOffline') };
    return { problem: wrongCode(text, 'wristband') };
  };
}

/**
 * Gives a function from a scanned pack or compartment QR to `{ compartments, lot?, expiry? }` or `{ problem }`.
 * An expired pack is stopped here, unless the caller says that `expiredIsFine` (waste, a transfer).
 */
export function useStockReader({ expiredIsFine } = {}) {
  const { t } = useTranslation();
  const today = useToday();
  const compartments = useStock().data?.compartments ?? [];
  const catalog = useCatalog().data ?? [];
  const wrongCode = useWrongCode();

  return (text) => {
    const id = compartmentIdIn(readScan(text).text ?? '');
    if (id) {
      const named = compartments.filter((compartment) => compartment.id === id);
      return named.length ? { compartments: named } : { problem: t('scan.unknown.compartment') };
    }
    const { matches, lot, expiry, secondCode } = matchStockedPack(text, compartments, today);
    if (!expiredIsFine && isExpired({ expiry }, today))
      return { problem: t('scan.expiredPack', { day: formatDay(expiry) }) };
    if (matches.length) return { compartments: matches, lot, expiry };
    if (secondCode) return { problem: t('scan.secondCode'), secondCode: { lot, expiry } };
    const [item] = matchPack(text, catalog).matches;
    return { problem: item ? t('scan.notStocked', { item: itemTitle(item) }) : wrongCode(text, 'pack') };
  };
}
