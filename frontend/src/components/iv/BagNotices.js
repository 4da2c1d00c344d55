import { useNavigation } from '@react-navigation/native';
import { bagAlert, formatAccounted, ingredientsOf, isOpenBag } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useWard } from '../../hooks/session';
import { Notice } from '../common';
import { ALERT_LOOKS } from './BagIdentity';

/** The rest of each restricted ampoule that went into a bag, until its waste is witnessed. */
export function OpenRestNotices({ bag }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = new Map(ingredientsOf(bag).flatMap((one) => (one.open_dose ? [[one.dispense_id, one]] : [])));
  return [...open].map(([dispenseId, { item, open_dose: dose }]) => (
    <Notice
      key={dispenseId}
      {...ALERT_LOOKS.waste_due}
      title={t('iv.notice.openDose', { item: item.name, dose: formatAccounted(dose, item) })}
      onPress={() => navigation.navigate('Unused', { dispenseId })}
    >
      {t('iv.notice.openDoseAdvice')}
    </Notice>
  ));
}

function whereabouts({ ward_id: madeOn, patient }, wardId) {
  if (patient.discharged_at) return 'discharged';
  if (madeOn !== wardId) return 'madeElsewhere';
  return patient.ward_id !== wardId && 'moved';
}

/** What is wrong with a bag, and what to do about it. */
export function BagNotices({ bag, now }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.notice' });
  const ward = useWard();
  const alert = bagAlert(bag, now);
  const place = isOpenBag(bag) && whereabouts(bag, ward.id);
  return (
    <>
      {alert && alert !== 'expiring' && (
        <Notice {...ALERT_LOOKS[alert]} title={t(`${alert}.title`)}>
          {t(`${alert}.${bag.status}`, { ward: bag.ward_name })}
        </Notice>
      )}
      {place && <Notice tone="warning">{t(place, { ward: bag.ward_name })}</Notice>}
      {bag.ward_id === ward.id && <OpenRestNotices bag={bag} />}
    </>
  );
}

function HomeBanner({ alert, count }) {
  const { t } = useTranslation(undefined, { keyPrefix: `iv.banner.${alert}` });
  const navigation = useNavigation();
  if (!count) return null;
  return (
    <Notice
      {...ALERT_LOOKS[alert]}
      title={t('title', { count })}
      onPress={() => navigation.navigate('IV', { show: 'open' })}
    >
      {t('advice')}
    </Notice>
  );
}

export const RecalledBagsBanner = ({ home }) => <HomeBanner alert="held" count={home.bags.recalled} />;

export const BagWasteBanner = ({ home }) => <HomeBanner alert="waste_due" count={home.bags.waste_due} />;
