export const legal = {
  faq: {
    title: 'Common questions',
    sections: [
      {
        heading: 'Why are there two documents?',
        text: 'The control document (DeCA) is what an inspector downloads, so it has no signatures, price or drivers’ names. The waybill, or the CMR on an international trip, records the contract and has all of them.',
      },
      {
        heading: 'What do I show at a roadside check?',
        text: 'Open the shipment and tap “Show for inspection”. The control document’s QR code downloads the PDF straight away. The inspector needs no app and no account.',
      },
      {
        heading: 'Can I issue with no signal?',
        text: 'Yes. The PDFs are made on your phone and upload when signal returns. The QR code works only once they are uploaded, and the law makes no exception for lack of signal, so find signal before you set off.',
      },
      {
        heading: 'I made a mistake. Can I edit a document?',
        text: 'An issued document never changes. Use “Correct”: it opens a copy, and cancels the original when you issue the new one.',
      },
      {
        heading: 'What if I change tractor or trailer on the way?',
        text: 'Record the change on the shipment, with its reason. The QR code stays the same, the old plate is struck out, and nobody has to sign again.',
      },
      {
        heading: 'What kind of signature is it?',
        text: 'A simple electronic signature: a drawing made with a finger, with the signer’s name and the time. It uses no digital certificate. The control document needs no signature.',
      },
      {
        heading: 'What happens after the 10 free shipments?',
        text: 'You need a plan to issue more. If you run out with no signal, you can issue one extra. Deliveries, vehicle changes, cancellations, sharing and exports are always free.',
      },
      {
        heading: 'Can I use several phones?',
        text: 'Yes, with the same e-mail address. Each phone takes its own block of 50 numbers so that it can issue with no signal, which is why the numbering can have gaps.',
      },
      {
        heading: 'I lost my phone. What now?',
        text: 'Sign in on another one and everything that was uploaded comes back. Then, in Settings, remove the lost phone’s passkey and sign out of all other phones.',
      },
      {
        heading: 'How long are documents kept?',
        text: 'For as long as you have an account. Their QR codes and links work for one year from the last change or the expected delivery, whichever is later.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'The service',
        text: 'Arriero makes road-freight control documents, waybills and CMR notes from what you enter, stores them, and serves them through their QR codes. It is for hauliers and transport companies in the course of their business. The operator’s contact address is under Settings, About.',
      },
      {
        heading: 'Your account',
        text: 'Anyone who can read your e-mail or use one of your passkeys can sign in to your account. Keep both safe.',
      },
      {
        heading: 'What you answer for',
        text: 'You answer for the truth of what you enter and for carrying the documents that each trip requires. A document issued with no signal cannot be downloaded until it is uploaded, and the app tells you while that is so. Arriero gives no legal advice.',
      },
      {
        heading: 'Issued documents',
        text: 'An issued document cannot be edited or deleted. A delivery, a change of vehicle or a cancellation adds a version, and the earlier ones are kept. Anyone with the link can open the control document and the verification page.',
      },
      {
        heading: 'Signatures and the CMR',
        text: 'Signatures are simple electronic signatures, drawn with a finger. Arriero does not check the signer’s identity. The CMR is a PDF in the customary form; a customer or an authority abroad may still ask for it on paper.',
      },
      {
        heading: 'Reference data',
        text: 'The dangerous goods table, postal codes and stops are aids, and may be incomplete or out of date. Check dangerous goods against the sender’s instructions and with your safety adviser. Road signs prevail over any stop shown.',
      },
      {
        heading: 'Price',
        text: 'The first 10 issued shipments are free, cancelled ones included. After that you need a plan, bought in your phone’s store or invoiced by the operator. A store subscription renews until you cancel it in the store. If the plan ends, you keep your documents and can still export them.',
      },
      {
        heading: 'Leaving',
        text: 'You can delete your account in Settings at any time. Export your documents first: the law requires you to keep them for at least a year.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'Who handles the data',
        text: 'The operator of Arriero is the controller of your account’s data. You are the controller of the data about other people that you put in your documents, and the operator stores it on your behalf. The contact address is under Settings, About.',
      },
      {
        heading: 'What is stored, and why',
        text: 'Your e-mail address, the public part of your passkeys and your plan, to provide the service. Your company, vehicles, drivers, drafts and shipments, with the names, ID numbers and signatures in them, to make and keep the documents that transport law requires. A signature is stored as a drawing, with no pressure or timing of the strokes. Card details never reach us.',
      },
      {
        heading: 'Where',
        text: 'On your phone and on servers in the European Union. There is no advertising and no usage tracking, and the data is not sold.',
      },
      {
        heading: 'What anyone with the link can see',
        text: 'The control document and the verification page: the parties with their tax IDs and addresses, the route, plates, goods and observations. They never show signatures, the price, or the names and ID numbers of drivers and accompanying persons. The waybill is seen only by you and whoever you share it with.',
      },
      {
        heading: 'Location',
        text: 'With your permission, the app reads your position while it is open, to mark it on the map and to suggest the town you are in. For that suggestion it is sent to our server, which does not store it. Your trips are not tracked.',
      },
      {
        heading: 'Other companies',
        text: 'The mail provider receives your address to deliver your codes. When you open the map, Mapbox, a United States company, receives your IP address and the area shown. Apple or Google handles a subscription bought in its store.',
      },
      {
        heading: 'For how long',
        text: 'Until you delete your account. Issued documents then stay for one year from their last change or expected delivery, and are removed after it. Signing out leaves your data on the phone; deleting the account erases it from the phone you do it on, and uninstalling the app erases it from any other.',
      },
      {
        heading: 'Your rights',
        text: 'You can export your documents and delete your account in Settings. To access, correct, restrict or object to the use of your data, write to the contact address. If you signed on a driver’s phone, ask the carrier named on the waybill. You can complain to the Spanish data protection agency (aepd.es).',
      },
    ],
  },
};
