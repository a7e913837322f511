import { type Block, createView, findBlockContent } from './bytes';
import { FULL_BOX_PREFIX_BYTES, listBoxes } from './isoBoxes';

/** The length of the fields before the child boxes of an audio sample entry, by its version. */
const SAMPLE_ENTRY_FIELD_BYTES = [28, 44, 64];
/** ES_ID and the flags, which announce no optional field in an MP4 file. */
const ES_DESCRIPTOR_FIELD_BYTES = 3;
const DECODER_CONFIG_FIELD_BYTES = 13;
const DESCRIPTOR_TAGS = { elementaryStream: 3, decoderConfig: 4, decoderSpecificInfo: 5 };
/** MP3, Vorbis and DTS also use the sample entry `mp4a`, with other object type indications. */
const MPEG4_AUDIO_INDICATION = 0x40;
const AAC_LC_OBJECT_TYPE = 2;
/** The sync extension 0x2b7, the object type 5 and the flag with which HE-AAC announces SBR. */
const SBR_EXTENSION_BITS = '01010110111' + '00101' + '1';
/** By samplingFrequencyIndex. */
const SAMPLE_RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];

interface AacLcFormat {
  sampleRateHz: number;
  /** 1 to 6 are channel counts, 7 is 7.1, and 0 is a custom layout. */
  channelConfiguration: number;
}

/** QuickTime nests `esds` in a `wave` box. */
function findEsdsContent({ content }: Block): Uint8Array | undefined {
  const version = createView(content).getUint16(8);
  const boxes = listBoxes(content.subarray(SAMPLE_ENTRY_FIELD_BYTES[version]));
  const wave = findBlockContent(boxes, 'wave');
  return findBlockContent(wave ? listBoxes(wave) : boxes, 'esds');
}

/** Returns the content of the descriptor that starts `bytes`, or no bytes if it has another tag. */
function readDescriptor(bytes: Uint8Array, tag: number): Uint8Array {
  if (bytes[0] !== tag) {
    return new Uint8Array();
  }
  // Each byte of the length holds 7 bits, and its top bit announces another byte.
  let lengthBytes = 0;
  let offset = 0;
  do {
    offset += 1;
    lengthBytes = lengthBytes * 128 + (bytes[offset] & 0x7f);
  } while (bytes[offset] & 0x80);
  return bytes.subarray(offset + 1, offset + 1 + lengthBytes);
}

function parseAudioSpecificConfig(config: Uint8Array): AacLcFormat | null {
  const bits = Array.from(config, (byte) => byte.toString(2).padStart(8, '0')).join('');
  const objectType = parseInt(bits.slice(0, 5), 2);
  const sampleRateHz = SAMPLE_RATES_HZ[parseInt(bits.slice(5, 9), 2)];
  const channelConfiguration = parseInt(bits.slice(9, 13), 2);
  // The flags for frames of 960 samples, for a core coder and for an extension.
  const hasDefaultFlags = bits.startsWith('000', 13);
  const hasSbr = bits.startsWith(SBR_EXTENSION_BITS, 16);
  const isAacLc = objectType === AAC_LC_OBJECT_TYPE && hasDefaultFlags && !hasSbr;
  return isAacLc && sampleRateHz ? { sampleRateHz, channelConfiguration } : null;
}

/** Returns null for a sample entry of any other codec or AAC profile. */
export function parseAacLcFormat(sampleEntry: Block): AacLcFormat | null {
  const esds = sampleEntry.type === 'mp4a' && findEsdsContent(sampleEntry);
  if (!esds) {
    return null;
  }
  const elementaryStream = readDescriptor(
    esds.subarray(FULL_BOX_PREFIX_BYTES),
    DESCRIPTOR_TAGS.elementaryStream,
  );
  const decoderConfig = readDescriptor(
    elementaryStream.subarray(ES_DESCRIPTOR_FIELD_BYTES),
    DESCRIPTOR_TAGS.decoderConfig,
  );
  const specificConfig = readDescriptor(
    decoderConfig.subarray(DECODER_CONFIG_FIELD_BYTES),
    DESCRIPTOR_TAGS.decoderSpecificInfo,
  );
  return decoderConfig[0] === MPEG4_AUDIO_INDICATION
    ? parseAudioSpecificConfig(specificConfig)
    : null;
}
