import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '@/contexts/services';
import { useColors } from '@/contexts/settings';
import { spacing } from '@/theme';
import { PREVIEW_PATHS } from '../paths';

const RENDER_SCALE = 2;

/** Returns each page as a data URL. Headless Chromium has no PDF viewer of its own. */
async function renderPages(pdf: Uint8Array): Promise<string[]> {
  // PDF.js needs native ES modules and a worker, so the browser loads it and Metro does not.
  const moduleUrl = `${PREVIEW_PATHS.pdfJs}/build/pdf.min.mjs`;
  const pdfJs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ moduleUrl);
  pdfJs.GlobalWorkerOptions.workerSrc = `${PREVIEW_PATHS.pdfJs}/build/pdf.worker.min.mjs`;
  const loadingTask = pdfJs.getDocument({
    data: pdf,
    standardFontDataUrl: `${PREVIEW_PATHS.pdfJs}/standard_fonts/`,
  });
  const pdfDocument = await loadingTask.promise;
  const pageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
    const page = await pdfDocument.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    pageUrls.push(canvas.toDataURL());
  }
  await loadingTask.destroy();
  return pageUrls;
}

export function PdfViewer({ path }: { path: string }) {
  const { files } = useServices();
  const colors = useColors();
  const [pageUrls, setPageUrls] = useState<string[]>([]);

  useEffect(() => {
    let isCurrent = true;
    void files
      .readFile(path)
      .then(renderPages)
      .then((urls) => isCurrent && setPageUrls(urls));
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return (
    <ScrollView
      style={{ flex: 1, backgroundColor: colors.surface }}
      contentContainerStyle={{ gap: spacing.sm, padding: spacing.sm }}
    >
      {pageUrls.map((url, index) => (
        <img key={index} src={url} alt={`PDF ${index + 1}/${pageUrls.length}`} />
      ))}
    </ScrollView>
  );
}
