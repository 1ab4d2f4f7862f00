export const signature = {
  roles: { sender: 'Sender', driver: 'Driver', recipient: 'Recipient' },
  titles: {
    sender: "Sender's signature",
    driver: "Driver's signature",
    recipient: "Recipient's signature",
  },
  signAs: { sender: 'Sign as sender', driver: 'Sign as driver', recipient: 'Sign as recipient' },
  sign: 'Sign',
  signAgain: '{{title}}, by {{name}}. Sign again',
  signedAt: 'Signed {{time}}',
  notSigned: 'Not signed yet',
  signerName: 'Name of the signer',
  nameRequired: 'Enter the name',
  canvas: 'Signing area',
  signHere: 'Sign here with your finger',
  signatureRequired: 'Draw your signature here. A dot is not enough.',
  clear: 'Clear',
  accept: 'Accept',
  onBehalf: {
    toggle: 'On their behalf',
    reason: 'Reason',
    placeholder: 'Nobody on site',
    reasonRequired: 'Give the reason',
    summary: 'On their behalf: {{reason}}',
  },
  privacy: {
    summary: "Your name and signature go on this shipment's waybill only.",
    link: 'Privacy',
    title: 'Your data',
    notice:
      'The carrier named on the waybill keeps your name, your signature and the time, to prove this carriage as the contract and the law require. They are stored in the European Union for at least a year after the trip, and then while the carrier keeps its account. They are shown only to the parties to the shipment and to authorities that ask. They never appear on the public control document.\n\nYou can ask the carrier for access, correction, erasure, restriction or a copy, object to their use, and complain to the Spanish data protection agency (aepd.es). By accepting, you agree to the waybill being issued and kept in electronic form.',
  },
};
