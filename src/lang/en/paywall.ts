export const paywall = {
  title: 'Keep issuing,\nwith no limit',
  draftSaved: 'Your draft is saved. You can issue it as soon as you subscribe.',
  offer: 'The first {{limit}} shipments are free. After that you need a plan.',
  benefits: {
    unlimited: { title: 'Unlimited shipments', subtitle: 'Control document, waybill and CMR' },
    offline: { title: 'Works with no signal', subtitle: 'Uploads when the signal returns' },
    storage: { title: 'Kept in the European Union', subtitle: 'Your earlier documents stay yours' },
  },
  subscribe: 'Subscribe',
  purchasing: 'Waiting for the store…',
  restore: 'Restore purchase',
  purchased: 'Your plan is active',
  active: {
    title: 'Your plan is active',
    restoredTitle: 'Purchase restored',
    message: 'You can issue shipments with no limit, from all your phones.',
    until: 'Paid until {{date}}',
    manage: 'If you subscribed in your phone’s store, you can change or cancel the plan there.',
    backToDraft: 'Back to the draft',
  },
  unavailable: {
    title: 'Subscriptions are not sold in the app',
    contact: 'Write to {{email}} and we will activate the plan on your account.',
    noContact: 'Ask whoever provides Arriero to you to activate the plan on your account.',
    write: 'Write to us',
    subject: 'Arriero plan for {{email}}',
    checkPlan: 'Check my plan',
  },
  failures: {
    refused: {
      title: 'The store refused the payment',
      message: 'Check your payment method and try again.',
    },
    unreachable: {
      title: 'We could not reach the store',
      message: 'Check your signal and try again.',
    },
    notFound: {
      title: 'No purchase to restore',
      message: 'Check that this phone uses the store account that you subscribed with.',
    },
    notRecorded: {
      title: 'The purchase is not on your account yet',
      message: 'Do not pay again. Check your signal and tap “Restore purchase”.',
    },
    invalidReceipt: {
      title: 'We could not validate the purchase',
      message: 'If you have been charged, write to the address under Settings, About.',
    },
    expired: { title: 'That subscription has ended', message: 'Subscribe again to keep issuing.' },
    inUse: {
      title: 'That purchase belongs to another account',
      message: 'Sign in with the e-mail address that you subscribed with.',
    },
    notActive: {
      title: 'Your plan is not active yet',
      message: 'Check that you have signal, or try again later.',
    },
  },
};
