let payItemCount = 0;

function buildPayItem(fields) {
  payItemCount += 1;
  return { id: `item-${payItemCount}`, jobId: 'job-1', createdAtMs: 0, updatedAtMs: 0, ...fields };
}

export function buildPaidLeave(date, amountCents, overrides = {}) {
  return buildPayItem({ kind: 'paidLeave', date, amountCents, ...overrides });
}

export function buildBonus(date, amountCents, overrides = {}) {
  return buildPayItem({ kind: 'bonus', date, amountCents, isDiscretionary: false, ...overrides });
}

/** Builds a payout for the shifts from `start` to `end`, dated on `end`. */
export function buildTipPayout({ start, end }, amountCents, overrides = {}) {
  const fields = { kind: 'tipPayout', start, date: end, amountCents, isOnPaycheck: false };
  return buildPayItem({ ...fields, ...overrides });
}
