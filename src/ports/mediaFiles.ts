export type MediaFilesPort = object;
