export const UNIT_LOOKS = {
  drug_cabinet: { icon: 'shield-checkmark', tone: 'restricted' },
  electronic_cabinet: { icon: 'file-tray-stacked' },
  med_cart: { icon: 'medkit' },
  consumables: { icon: 'bandage' },
};
