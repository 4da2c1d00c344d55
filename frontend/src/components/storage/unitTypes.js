import { UNIT_TYPES } from '@twinlatch/rules';

export const UNIT_LOOKS = {
  drug_cabinet: { icon: 'shield-checkmark', tone: 'restricted' },
  electronic_cabinet: { icon: 'file-tray-stacked' },
  med_cart: { icon: 'medkit' },
  consumables: { icon: 'bandage' },
};

export const sortUnitsByType = (units) =>
  UNIT_TYPES.flatMap((type) => units.filter((unit) => unit.type === type));
