import type { Files } from '@/services';

type DownloadRequest = Parameters<Files['downloadFile']>[0];

/** The network half of `Files.downloadFile`, for stand-ins that hold whole files in memory. */
export async function downloadBytes(
  sendRequest: typeof fetch,
  { url, headers, signal, onProgress }: DownloadRequest,
): Promise<Uint8Array> {
  const response = await sendRequest(url, { headers, signal });
  if (response.status !== 200) throw new Error(`Download failed with status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  onProgress(bytes.length);
  return bytes;
}
