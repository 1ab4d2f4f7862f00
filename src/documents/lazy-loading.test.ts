import { samples } from '@dev/samples';
import { renderDocuments } from './render-documents';

jest.mock('pdf-lib', () => {
  throw new Error('pdf-lib was loaded');
});

test('pdf-lib is loaded by the first rendering, not by the import', async () => {
  const printer = { printHtml: jest.fn() };
  await expect(renderDocuments(samples.national, printer)).rejects.toThrow('pdf-lib was loaded');
});
