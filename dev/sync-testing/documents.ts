import type { renderDocuments } from '@/documents/render-documents';

/** Skips the templates and pdf-lib. Each version still gets files of its own. */
export const renderTestDocuments: typeof renderDocuments = async (shipment, printer) => {
  const description = `${shipment.id} ${shipment.events.map((event) => event.id).join(' ')}`;
  return {
    control: await printer.printHtml(`control ${description}`),
    waybill: await printer.printHtml(`waybill ${description}`),
  };
};
