import type * as en from '../en/plan';

export const plan: typeof en.plan = {
  title: 'Paguro Pro',
  headline: 'Todos tus servidores y herramientas',
  benefits: {
    hosts: 'Servidores ilimitados',
    agents: 'Claude Code y Codex en tus propios servidores',
    tools: 'Git, búsqueda, túneles, bases de datos y panel del servidor',
    sync: 'Sincronización cifrada entre dispositivos',
  },
  choosePlan: 'Plan',
  names: {
    proMonthly: 'Mensual',
    proYearly: 'Anual',
  },
  periods: {
    proMonthly: 'al mes',
    proYearly: 'al año',
  },
  subscribe: 'Suscribirse',
  restore: 'Restaurar',
  subscribed: 'Pro está activo',
  terms:
    'Se renueva hasta que la canceles en tu tienda de aplicaciones. Los agentes necesitan tu propia cuenta con su proveedor, cuyos planes y límites son independientes de Pro.',
  manage:
    'Para cambiar o cancelar tu plan, abre Suscripciones en tu tienda de aplicaciones.',
  verify: 'Verificar suscripción',
  unverifiedMessage:
    'Tu suscripción lleva 7 días sin comprobarse o se cambió la hora. Conéctate para volver a usar Pro.',
  pastDueMessage:
    'Tu último pago no se completó. Actualiza el método de pago en tu tienda de aplicaciones.',
  summary: {
    free: 'Plan gratuito, hasta 2 servidores',
    unverified: 'Pro, pendiente de verificar',
    pastDue: 'Pro, pago atrasado',
    proMonthly: 'Pro mensual',
    proYearly: 'Pro anual',
    paidUntil: '{{plan}}, pagado hasta el {{date}}',
  },
};

export const planErrors: typeof en.planErrors = {
  billingUnavailable:
    'Las compras no están disponibles en esta versión de Paguro.',
  storeUnreachable:
    'No se pudo contactar con la tienda. Comprueba tu conexión y vuelve a intentarlo.',
  purchaseFailed:
    'La compra no se completó y tu plan no ha cambiado. La tienda respondió: {{detail}}',
  purchasePending:
    'La tienda no ha confirmado la compra, así que tu plan no ha cambiado. Si se te cobró, toca Restaurar.',
  nothingToRestore:
    'Esta cuenta de la tienda no tiene ninguna suscripción activa.',
};
