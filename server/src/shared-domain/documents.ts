export type DocumentKind = 'control' | 'waybill';

/** Returns the URL in a document's QR code: the direct download, or the verification page. */
export function getQrUrl(
  shipment: { publicUrl: string; verifyToken: string },
  kind: DocumentKind,
): string {
  return `${shipment.publicUrl}/${kind === 'control' ? 'deca' : 'verify'}/${shipment.verifyToken}`;
}

export function getPdfKey(
  event: { controlPdfKey: string; waybillPdfKey: string },
  kind: DocumentKind,
): string {
  return kind === 'control' ? event.controlPdfKey : event.waybillPdfKey;
}

type PdfNameParts = {
  kind: DocumentKind;
  number: string;
  isInternational?: boolean;
  /** Absent for the newest version. */
  supersededVersion?: number;
  nationalWaybillTitle?: string;
};

export function formatPdfFileName(parts: PdfNameParts): string {
  const { kind, number, supersededVersion, nationalWaybillTitle = 'Carta de porte' } = parts;
  const waybillTitle = parts.isInternational ? 'CMR' : nationalWaybillTitle;
  const suffix = supersededVersion ? ` v${supersededVersion}` : '';
  return `${kind === 'control' ? 'DeCA' : waybillTitle} ${number}${suffix}.pdf`;
}
