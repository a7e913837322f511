import { estimateOutputBytes, estimateVideoBytes } from './estimateSize';
import { inspectContent } from '../../../test/support/mediaDevice';
import { createNoise, createPhoto, createVideo } from '../../../test/support/mediaSamples';
import { MB } from '../../utils/units';

describe('estimateVideoBytes', () => {
  const video = { width: 1920, height: 1080, durationMs: 60_000 };

  it('gives about 20 MB a minute at the medium preset', () => {
    expect(estimateVideoBytes({ ...video, sizeBytes: 130 * MB }, 'medium') / MB).toBeCloseTo(20, 0);
  });

  it('never exceeds the source size', () => {
    expect(estimateVideoBytes({ ...video, sizeBytes: 5 * MB }, 'medium')).toBe(5 * MB);
  });
});

describe('estimateOutputBytes', () => {
  async function estimateContentBytes(content) {
    return estimateOutputBytes(await inspectContent(content), 'medium');
  }

  it('gives about a tenth for a 12-megapixel photo of quality 95 at the medium preset', async () => {
    const photo = {
      ...(await inspectContent(await createNoise().jpeg({ quality: 95 }).toBuffer())),
      width: 4000,
      height: 3000,
      entry: { sizeBytes: 5 * MB },
      dataRanges: [{ lengthBytes: 5 * MB }],
    };

    expect(estimateOutputBytes(photo, 'medium') / MB).toBeCloseTo(0.5, 1);
  });

  it('gives the source size for a photo that is coarser than the preset', async () => {
    const content = await createNoise(800, 600).jpeg({ quality: 40 }).toBuffer();

    expect(await estimateContentBytes(content)).toBe(content.length);
  });

  it('gives a smaller share of the source size without chroma subsampling', async () => {
    const [subsampledShare, fullShare] = await Promise.all(
      ['4:2:0', '4:4:4'].map(async (chromaSubsampling) => {
        const content = await createNoise().jpeg({ quality: 95, chromaSubsampling }).toBuffer();
        return (await estimateContentBytes(content)) / content.length;
      }),
    );

    expect(fullShare / subsampledShare).toBeCloseTo(Math.SQRT1_2);
  });

  it('does not count a motion clip after the image', async () => {
    const photo = await createPhoto();
    const motionPhoto = Buffer.concat([photo, createVideo()]);

    expect(await estimateContentBytes(motionPhoto)).toBe(await estimateContentBytes(photo));
  });
});
