const digits = (options) => new Intl.NumberFormat('en', options);
const money = digits({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
const plain = digits({ maximumFractionDigits: 1 });

/** The catalog's costs name no currency, so none is shown. */
export const formatMoney = (amount) => money.format(Number(amount));

export const formatUnits = (amount) => plain.format(amount);
