// The model holds an amount as an integer number of thousandths, so its arithmetic is exact.
const SCALE = 1000;

export const parseAmount = (decimal) => Math.round(Number(decimal) * SCALE);

export const formatAmount = (amount) => String(amount / SCALE);

export const sumBy = (list, getValue) => list.reduce((total, element) => total + getValue(element), 0);
