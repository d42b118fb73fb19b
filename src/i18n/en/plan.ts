export const plan = {};

export const planErrors = {
  billingUnavailable: 'Purchases are unavailable in this build of Paguro.',
};
