export const settings = {
  sections: { app: 'This phone', account: 'Account', help: 'Help' },
  email: 'Signed in as',
  plan: { free: 'Free plan', paid: 'Unlimited plan' },
  theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Automatic', es: 'Español', en: 'English' },
  contact: { title: 'Contact', noMailApp: 'This phone has no e-mail app. Write to {{email}}.' },
  pendingUploads_one: '{{count}} change has not been uploaded',
  pendingUploads_other: '{{count}} changes have not been uploaded',
  uploadNow: 'Upload now',
  signOut: {
    title: 'Sign out',
    question: 'Sign out of this phone?',
    message: 'You will need signal to sign in again.',
    pendingMessage:
      'Nothing will upload until you sign in again on this phone as {{email}}. Until then, the QR code of a document that is waiting will not work.',
    confirmPending: 'Sign out anyway',
    failed: 'We could not sign you out. Try again.',
  },
  signOutOthers: {
    title: 'Sign out of all other phones',
    question: 'Sign out of all other phones?',
    message:
      'They will stop uploading until someone signs in on them again. If you have lost a phone, remove its passkey too.',
    done: 'All other phones are signed out',
  },
  passkeys: {
    title: 'Passkeys',
    message:
      'Sign in with your fingerprint, face or phone PIN, with no code to wait for. The e-mail code keeps working.',
    emptyTitle: 'No passkeys yet',
    added: 'Added {{date}}',
    lastUsed: 'Last used {{date}}',
    neverUsed: 'Not used yet',
    add: 'Add a passkey',
    addedToast: 'Passkey added',
    refused: 'The passkey could not be added',
    refusedMessage:
      'This phone may already have one for your account, or it may need a screen lock.',
    unsupported: 'This phone cannot create passkeys',
    remove: 'Remove',
    removeLabel: 'Remove the passkey added {{date}}',
    removeQuestion: 'Remove this passkey?',
    removeMessage: 'It will no longer sign anyone in. You can still use the e-mail code.',
  },
  export: {
    title: 'Export documents',
    message:
      'One ZIP file with every PDF and a spreadsheet of the shipments, for your accountant or an inspection.',
    period: 'Period',
    presets: {
      thisMonth: 'This month',
      lastMonth: 'Last month',
      lastQuarter: 'Last quarter',
      thisYear: 'This year',
      lastYear: 'Last year',
      all: 'Everything',
    },
    from: 'Issued from',
    to: 'To',
    reversedRange: 'It cannot be before the first date',
    shipmentCount_one: '{{count}} shipment in these dates',
    shipmentCount_other: '{{count}} shipments in these dates',
    noShipments: 'No shipments were issued in these dates',
    pendingMessage: 'The export holds only what has been uploaded.',
    submit: 'Export',
    preparing: 'Preparing the file…',
    progress: '{{size}} MB downloaded',
    failed: 'The export did not finish',
    failedMessage: 'Check your signal and the phone’s free space, and try again.',
  },
  deleteAccount: {
    title: 'Delete account',
    message: 'This cannot be undone. If you sign up again with the same address, you start empty.',
    deleted: {
      title: 'What is deleted',
      subtitle: 'Your address, passkeys, fleet and drafts, and everything on this phone.',
    },
    kept: {
      title: 'What the law makes us keep',
      subtitle:
        'Issued documents, for one year. Their QR codes keep working, but you will no longer see them in the app.',
    },
    exportFirst: 'Export my documents first',
    pendingMessage:
      'What is not uploaded will be lost, and the QR codes of those documents will never work.',
    paidPlan: 'Deleting the account does not cancel your subscription',
    paidPlanMessage: 'Cancel it in your phone’s store, or with whoever invoices you.',
    sendCode: 'Send me a code',
    codeSent: 'To confirm, enter the code that we sent to {{email}}.',
    submit: 'Delete for good',
    done: 'Your account has been deleted',
    notErased:
      'Your account has been deleted. Uninstall the app to remove what is left on this phone.',
  },
  about: {
    title: 'About',
    message: 'Arriero issues the control document (DeCA), the waybill and the CMR from your phone.',
    version: 'Version',
    adrEdition: 'Dangerous goods table',
    adrFull: 'ADR {{edition}}, complete',
    adrBundled: 'ADR {{edition}}, most common entries',
    adrNotice:
      'ADR is revised every two years. Have your safety adviser check your dangerous goods documents.',
    creditsTitle: 'Data credits',
    creditsNotice: 'Which of these sources are loaded depends on the server that you use.',
    credits: {
      adr: {
        title: 'Dangerous goods',
        subtitle:
          'Bundesanstalt für Materialforschung und -prüfung (BAM), Datenbank GEFAHRGUT. Licence dl-de/by-2-0. Reformatted and translated.',
      },
      postal: { title: 'Postal codes', subtitle: 'GeoNames. Licence CC BY 4.0.' },
      stops: {
        title: 'Stops',
        subtitle:
          '© OpenStreetMap contributors, licence ODbL, and road authorities’ DATEX II files.',
      },
      map: { title: 'Map', subtitle: '© Mapbox, © OpenStreetMap contributors.' },
      font: { title: 'Typeface', subtitle: 'Inter, by Rasmus Andersson. SIL Open Font License.' },
    },
  },
};
