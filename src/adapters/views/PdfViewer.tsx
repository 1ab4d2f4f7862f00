import PdfRendererView from 'react-native-pdf-renderer';
import { useColors } from '@/contexts/settings';
import { spacing } from '@/theme';
import { getDocumentFile } from '../files';

export function PdfViewer({ path }: { path: string }) {
  return (
    <PdfRendererView
      key={path}
      source={getDocumentFile(path).uri}
      distanceBetweenPages={spacing.sm}
      style={{ backgroundColor: useColors().surface }}
    />
  );
}
