import { type Attr, DOMParser, type Element } from '@xmldom/xmldom';

import { readLatin1 } from './bytes';
import { reportError } from '../../../utils/errors';
import { MB } from '../../../utils/units';

/** A longer packet holds an image or a sound as Base64. */
export const MAX_XMP_BYTES = MB;

/** A writer may choose any prefix for a namespace. Field names use the prefixes of this table. */
const NAMESPACES = {
  dc: 'http://purl.org/dc/elements/1.1/',
  depthData: 'http://ns.apple.com/depthData/1.0/',
  DepthMap: 'http://ns.google.com/photos/dd/1.0/depthmap/',
  exif: 'http://ns.adobe.com/exif/1.0/',
  GCamera: 'http://ns.google.com/photos/1.0/camera/',
  GDepth: 'http://ns.google.com/photos/1.0/depthmap/',
  GPano: 'http://ns.google.com/photos/1.0/panorama/',
  GSpherical: 'http://ns.google.com/videos/1.0/spherical/',
  HDRGainMap: 'http://ns.apple.com/HDRGainMap/1.0/',
  hdrgm: 'http://ns.adobe.com/hdr-gain-map/1.0/',
  'mwg-rs': 'http://www.metadataworkinggroup.com/schemas/regions/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  XdmDepth: 'http://ns.xdm.org/photos/1.0/depthmap/',
};
const PREFIXES_BY_NAMESPACE = new Map<string | null, string>(
  Object.entries(NAMESPACES).map(([prefix, namespace]) => [namespace, prefix]),
);

function parseXmp(packet: Uint8Array): Element[] {
  if (packet.length > MAX_XMP_BYTES) {
    throw new RangeError(`packet must have at most ${MAX_XMP_BYTES} bytes, got ${packet.length}`);
  }
  // Field names are ASCII, so the values need no decoding.
  const text = readLatin1(packet, 0, packet.length);
  const xml = text.slice(text.indexOf('<'), text.lastIndexOf('>') + 1);
  // The default onError logs the text of the packet. A fatal error throws in either case.
  const parser = new DOMParser({ xmlns: NAMESPACES, locator: false, onError: () => undefined });
  return Array.from(parser.parseFromString(xml, 'text/xml').getElementsByTagName('*'));
}

/** XMP writes a property either as an element or as an attribute. */
function listNodeFields(node: Element | Attr): string[] {
  const value = ('value' in node ? node.value : (node.textContent ?? '')).trim();
  if (node.prefix === 'xmlns') {
    return [`${PREFIXES_BY_NAMESPACE.get(value) ?? node.localName}:*`];
  }
  const prefix = PREFIXES_BY_NAMESPACE.get(node.namespaceURI) ?? node.prefix;
  const isUnset = value === '' || (prefix === 'GCamera' && value === '0');
  return isUnset ? [] : [`${prefix}:*`, `${prefix}:${node.localName}`];
}

/**
 * Names each property that is set, such as `dc:title`, and each namespace, such as `dc:*`. Returns
 * null if `packet` is malformed or too long. Bytes before and after the XML are ignored.
 */
export function listXmpFields(packet: Uint8Array): string[] | null {
  try {
    return parseXmp(packet)
      .flatMap((element) => [element, ...Array.from(element.attributes)])
      .filter((node) => node.namespaceURI !== NAMESPACES.rdf)
      .flatMap(listNodeFields);
  } catch (error) {
    reportError('parseXmp', error);
    return null;
  }
}
