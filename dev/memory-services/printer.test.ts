import { createMemoryPrinter } from './printer';

test('the memory printer returns an A4 PDF that pdf-lib loads', async () => {
  const { PDFDocument } = await import('pdf-lib');
  const document = await PDFDocument.load(await createMemoryPrinter().printHtml('<p>One</p>'));
  expect(document.getPage(0).getSize()).toEqual({ width: 595, height: 842 });
});

test('different HTML gives a different PDF', async () => {
  const printer = createMemoryPrinter();
  expect(await printer.printHtml('<p>One</p>')).not.toEqual(await printer.printHtml('<p>Two</p>'));
});
