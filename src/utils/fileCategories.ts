export const FILE_CATEGORIES = [
  'images',
  'videos',
  'audio',
  'documents',
  'apks',
  'archives',
  'other',
] as const;

export type FileCategory = (typeof FILE_CATEGORIES)[number];

/** `system` is the used space that no visible file accounts for. */
export type StorageCategory = FileCategory | 'system';

export const RAW_EXTENSIONS = 'dng raw arw cr2 cr3 crw nef nrw orf pef raf rw2 srw'.split(' ');

const EXTENSION_LISTS: [FileCategory, string][] = [
  [
    'images',
    `jpg jpeg jpe jfif png apng gif webp bmp heic heif hif avif jxl jp2 tif tiff svg ico psd xcf
     mpo insp wbmp ${RAW_EXTENSIONS.join(' ')}`,
  ],
  [
    'videos',
    'mp4 m4v mkv webm mov avi 3gp 3gpp 3g2 mpg mpeg ts mts m2ts wmv asf flv f4v ogv vob rmvb insv',
  ],
  [
    'audio',
    `mp3 mp2 m4a m4b m4r aac wav flac ogg oga opus amr awb 3ga wma mid midi aif aiff ape mka ac3
     caf dsf weba aax m4p`,
  ],
  [
    'documents',
    `pdf txt md rtf tex doc docx docm dot dotx odt pages wps xls xlsx xlsm xlsb ods numbers csv tsv
     ppt pptx pps ppsx odp odg epub mobi azw azw3 fb2 djvu xps html htm mht mhtml eml msg vcf ics
     sdoc sdocx one`,
  ],
  ['apks', 'apk apks apkm xapk aab'],
  ['archives', 'zip zipx rar 7z tar gz tgz bz2 tbz2 xz txz zst lz4 lzma cab iso jar cbz cbr'],
];

const CATEGORY_BY_SUFFIX = new Map<string, FileCategory>(
  EXTENSION_LISTS.flatMap(([category, extensions]) =>
    extensions.split(/\s+/).map((extension) => [`.${extension}`, category] as const),
  ),
);

export function getFileCategory(fileName: string): FileCategory {
  // Without a dot the suffix is one character, which matches no key.
  const suffix = fileName.slice(fileName.lastIndexOf('.'));
  return CATEGORY_BY_SUFFIX.get(suffix) ?? CATEGORY_BY_SUFFIX.get(suffix.toLowerCase()) ?? 'other';
}

export function isVisualCategory(category: FileCategory): boolean {
  return category === 'images' || category === 'videos';
}

export function mapFileCategories<Value>(
  getValue: (category: FileCategory) => Value,
): Record<FileCategory, Value> {
  const entries = FILE_CATEGORIES.map((category) => [category, getValue(category)]);
  return Object.fromEntries(entries) as Record<FileCategory, Value>;
}
