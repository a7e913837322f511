export type MediaLibraryPort = object;
