// Orders for a ward from hospital.js. A line is `[compartment, qty]`.
export const draftOrder = (ward, ...lines) =>
  ward.pharmacist.operate('/orders', {
    ward_id: ward.id,
    lines: lines.map(([shelf, qty]) => ({ item_id: shelf.item_id, qty })),
  });

export async function approvedOrder(ward, ...lines) {
  const { id } = await draftOrder(ward, ...lines);
  await ward.pharmacist.post(`/orders/${id}/submit`);
  return ward.admin.post(`/orders/${id}/approve`);
}

/** A line of a delivery. */
export const arrival = (ward, shelf, qty, more) => ({
  item_id: shelf.item_id,
  compartment_id: shelf.id,
  qty,
  lot: 'NEW1',
  expiry: ward.day(500),
  ...more,
});
