import type * as en from '../en/plan';

export const plan: typeof en.plan = {};

export const planErrors: typeof en.planErrors = {
  billingUnavailable:
    'Las compras no están disponibles en esta versión de Paguro.',
};
