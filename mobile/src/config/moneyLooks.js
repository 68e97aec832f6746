/** By `kindOfRow`. */
export const ROW_LOOKS = {
  earning: { icon: 'cash-plus', tint: 'green' },
  settlement: { icon: 'bank-transfer-out', tint: 'navy' },
  settlementReturned: { icon: 'bank-transfer-in', tint: 'violet' },
  refund: { icon: 'cash-refund', tint: 'grey' },
  adjustment: { icon: 'tune-variant', tint: 'violet' },
  fee: { icon: 'cash-minus', tint: 'red' },
};

export const BUCKET_LOOKS = {
  pending: { icon: 'timer-sand', tint: 'amber' },
  available: { icon: 'check-circle-outline', tint: 'green' },
};

export const SETTLEMENT_LOOKS = {
  requested: { icon: 'clock-outline', tint: 'amber' },
  processing: { icon: 'bank-transfer', tint: 'violet' },
  paid: { icon: 'check-circle-outline', tint: 'green' },
  rejected: { icon: 'close-circle-outline', tint: 'red' },
};
