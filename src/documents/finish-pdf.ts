import {
  PDFDocument,
  PageSizes,
  ParseSpeeds,
  StandardFonts,
  degrees,
  rgb,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';

export type PdfDetails = {
  title: string;
  author: string;
  createdAt: Date;
  modifiedAt: Date;
  /** Present on a cancelled document only. It heads every page. */
  cancellationNotice?: string;
  /** Printed on every page, in a standard PDF font: Windows-1252 characters only. */
  footerLines: [string, string, string];
};

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 36;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const FOOTER = { fontSize: 7, lineHeight: 9.5, top: 47, maxTextWidth: CONTENT_WIDTH - 56 };
const FOOTER_COLOR = rgb(0.3, 0.32, 0.36);
const CANCELLED_COLOR = rgb(0.75, 0.14, 0.11);

/**
 * WebKit and Chromium disagree on `@page` margins, so the HTML is printed edge to edge and shrunk
 * here. What remains at the bottom holds the footer.
 */
function addMargins(page: PDFPage) {
  const scale = CONTENT_WIDTH / page.getWidth();
  page.scaleContent(scale, scale);
  page.translateContent(MARGIN, PAGE_HEIGHT - MARGIN - page.getHeight() * scale);
  page.setSize(PAGE_WIDTH, PAGE_HEIGHT);
  page.resetPosition();
}

function drawFooter(page: PDFPage, font: PDFFont, leftLines: string[], rightLines: string[]) {
  const getLineOptions = (index: number) => ({
    font,
    color: FOOTER_COLOR,
    y: FOOTER.top - index * FOOTER.lineHeight,
  });
  leftLines.forEach((text, index) => {
    const size = Math.min(FOOTER.fontSize, FOOTER.maxTextWidth / font.widthOfTextAtSize(text, 1));
    page.drawText(text, { ...getLineOptions(index), size, x: MARGIN });
  });
  rightLines.forEach((text, index) => {
    const x = PAGE_WIDTH - MARGIN - font.widthOfTextAtSize(text, FOOTER.fontSize);
    page.drawText(text, { ...getLineOptions(index), size: FOOTER.fontSize, x });
  });
}

/** Both marks stay clear of the QR code, which must still lead to the current status. */
function drawCancelledMarks(pdf: PDFDocument, notice: string) {
  const style = {
    font: pdf.embedStandardFont(StandardFonts.HelveticaBold),
    color: CANCELLED_COLOR,
  };
  const diagonalLayout = { size: 118, x: 95, y: 150, rotate: degrees(36) };
  for (const page of pdf.getPages()) {
    page.drawText(notice, { ...style, size: 11, x: MARGIN, y: PAGE_HEIGHT - 27 });
    page.drawText('ANULADO', { ...style, ...diagonalLayout, opacity: 0.3 });
  }
}

/** Adds what WebKit cannot print: margins, a footer and marks on every page, and the metadata. */
export async function finishPdf(printedPdf: Uint8Array, details: PdfDetails): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(printedPdf, {
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fastest,
  });
  const footerFont = pdf.embedStandardFont(StandardFonts.Helvetica);

  pdf.getPages().forEach((page, index, pages) => {
    addMargins(page);
    const pageLabel = `Página ${index + 1} de ${pages.length}`;
    drawFooter(page, footerFont, details.footerLines, [pageLabel, '', 'Arriero']);
  });
  if (details.cancellationNotice) drawCancelledMarks(pdf, details.cancellationNotice);

  pdf.setTitle(details.title, { showInWindowTitleBar: true });
  pdf.setAuthor(details.author);
  pdf.setCreator('Arriero');
  pdf.setProducer('Arriero');
  pdf.setLanguage('es-ES');
  pdf.setCreationDate(details.createdAt);
  pdf.setModificationDate(details.modifiedAt);
  // By default pdf-lib yields on timers, which do not fire while the app is in the background.
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
