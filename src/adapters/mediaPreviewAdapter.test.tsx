import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createMediaPreviewAdapter } from './mediaPreviewAdapter';

jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));

describe('mediaPreviewAdapter', () => {
  it('loads the encoded file URI without a disk cache', () => {
    const { MediaImage } = createMediaPreviewAdapter();

    render(<MediaImage path="/root/a #1.jpg" contentFit="cover" />);

    expect(Image.mock.lastCall[0]).toMatchObject({
      source: { uri: 'file:///root/a%20%231.jpg' },
      cachePolicy: 'memory',
    });
  });
});
