/** What dev/stack/preview-server.ts serves beside the preview's bundle. */
export const PREVIEW_PATHS = { api: '/api', print: '/print', pdfJs: '/pdfjs' };
