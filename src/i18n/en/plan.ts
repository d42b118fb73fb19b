export const plan = {
  title: 'Paguro Pro',
  headline: 'Every server, every tool',
  benefits: {
    hosts: 'Unlimited servers',
    agents: 'Claude Code and Codex on your own servers',
    tools: 'Git, search, tunnels, databases and the server panel',
    sync: 'Encrypted sync across devices',
  },
  choosePlan: 'Plan',
  names: {
    proMonthly: 'Monthly',
    proYearly: 'Yearly',
  },
  periods: {
    proMonthly: 'per month',
    proYearly: 'per year',
  },
  subscribe: 'Subscribe',
  restore: 'Restore',
  subscribed: 'Pro is active',
  terms:
    'Renews until you cancel it in your app store. Agents need your own account with their provider, whose plans and limits are separate from Pro.',
  manage:
    'To change or cancel your plan, open Subscriptions in your app store.',
  verify: 'Verify subscription',
  unverifiedMessage:
    'Your subscription has not been checked in 7 days, or the clock was changed. Go online to use Pro again.',
  pastDueMessage:
    'Your last payment did not go through. Update your payment method in your app store.',
  summary: {
    free: 'Free plan, up to 2 hosts',
    unverified: 'Pro, waiting to be verified',
    pastDue: 'Pro, payment past due',
    proMonthly: 'Pro monthly',
    proYearly: 'Pro yearly',
    paidUntil: '{{plan}}, paid until {{date}}',
  },
};

export const planErrors = {
  billingUnavailable: 'Purchases are unavailable in this build of Paguro.',
  storeUnreachable:
    'The app store could not be reached. Check your connection and try again.',
  purchaseFailed:
    'The purchase did not go through, and your plan is unchanged. The store said: {{detail}}',
  purchasePending:
    'The store has not confirmed the purchase, so your plan is unchanged. If you were charged, tap Restore.',
  nothingToRestore: 'This store account has no active subscription.',
};
