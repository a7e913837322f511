export type ViewCapturePort = object;
