import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32, createGunzip } from 'node:zlib';
import yauzl from 'yauzl';

export type ProgressListener = (message: string) => void;

export type SourceFile = AsyncDisposable & {
  /** The data file's name: that of the entry, for a ZIP archive. */
  fileName: string;
  /** Reads the uncompressed bytes from the start. It can be called more than once. */
  createStream(): Readable;
};

const ZIP_SIGNATURE = '504b0304';
const GZIP_SIGNATURE = '1f8b';
const READ_CHUNK_SIZE = 256 * 1024;
const PROGRESS_INTERVAL_MS = 2000;
const NON_DATA_ENTRY_PATTERN = /\/$|(^|\/)(__MACOSX\/|\.|readme|licen[cs]e|liesmich)|\.pdf$/i;

/**
 * Opens a path or an http(s) URL, plain, ZIP or gzip. Use it with `await using`, which deletes
 * the temporary copy of a download or of an archive's content.
 */
export async function openSource(
  source: string,
  onProgress: ProgressListener = () => undefined,
): Promise<SourceFile> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'arriero-import-'));
  const deleteTemporaryFiles = () => rm(temporaryDirectory, { recursive: true, force: true });
  try {
    const storedFile = /^https?:\/\//i.test(source)
      ? await downloadFile(new URL(source), join(temporaryDirectory, 'download'), onProgress)
      : { path: source, fileName: basename(source) };
    const { path, fileName } = await extractFile(storedFile, join(temporaryDirectory, 'content'));
    const { size } = await stat(path);
    if (size === 0) throw new Error('The file is empty');
    return {
      fileName,
      createStream: () =>
        Readable.from(
          trackProgress(
            createReadStream(path, { highWaterMark: READ_CHUNK_SIZE }),
            `Reading ${fileName}`,
            size,
            onProgress,
          ),
          { objectMode: false },
        ),
      [Symbol.asyncDispose]: deleteTemporaryFiles,
    };
  } catch (error) {
    await deleteTemporaryFiles();
    throw error;
  }
}

type LocalFile = { path: string; fileName: string };

async function* trackProgress(
  chunks: AsyncIterable<Uint8Array>,
  label: string,
  totalByteCount: number,
  onProgress: ProgressListener,
): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  let nextReportTime = Date.now() + PROGRESS_INTERVAL_MS;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (Date.now() >= nextReportTime || byteCount === totalByteCount) {
      const amount =
        totalByteCount >= byteCount
          ? `${Math.floor((100 * byteCount) / totalByteCount)}%`
          : `${(byteCount / 1e6).toFixed(1)} MB`;
      onProgress(`${label}: ${amount}`);
      nextReportTime = Date.now() + PROGRESS_INTERVAL_MS;
    }
    yield chunk;
  }
}

async function downloadFile(
  url: URL,
  path: string,
  onProgress: ProgressListener,
): Promise<LocalFile> {
  const response = await fetch(url);
  if (!response.ok || !response.body) {
    throw new Error(`The download failed with HTTP status ${response.status}`);
  }
  const fileName = basename(url.pathname) || url.hostname;
  const totalByteCount = Number(response.headers.get('content-length'));
  await pipeline(
    trackProgress(response.body, `Downloading ${fileName}`, totalByteCount, onProgress),
    createWriteStream(path),
  );
  return { path, fileName };
}

async function extractFile(file: LocalFile, outputPath: string): Promise<LocalFile> {
  const signature = (await buffer(createReadStream(file.path, { end: 3 }))).toString('hex');
  if (signature.startsWith(GZIP_SIGNATURE)) {
    await pipeline(createReadStream(file.path), createGunzip(), createWriteStream(outputPath));
    return { path: outputPath, fileName: file.fileName.replace(/\.gz$/i, '') };
  }
  return signature === ZIP_SIGNATURE ? extractZipEntry(file.path, outputPath) : file;
}

async function extractZipEntry(archivePath: string, outputPath: string): Promise<LocalFile> {
  const archive = await yauzl.openPromise(archivePath, { autoClose: false });
  try {
    const entries = (await Array.fromAsync(archive.eachEntry())).filter(
      (entry) => !NON_DATA_ENTRY_PATTERN.test(entry.fileName),
    );
    const [entry] = entries;
    if (!entry || entries.length > 1) {
      const fileNames = entries.map(({ fileName }) => fileName).join(', ') || 'none';
      throw new Error(`Expected one data file in the ZIP archive, found: ${fileNames}`);
    }
    let checksum = 0;
    const content = await archive.openReadStreamPromise(entry);
    content.on('data', (chunk: Buffer) => (checksum = crc32(chunk, checksum)));
    await pipeline(content, createWriteStream(outputPath));
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC-32 check`);
    return { path: outputPath, fileName: basename(entry.fileName) };
  } finally {
    archive.close();
  }
}
