import { act, renderHook } from '@testing-library/react-native';

import { useStorageIndex } from './useStorageIndex';
import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createIndexStores } from '../domain/storage/storageIndexStore';

const mockFileSystem = createFakeFileSystem([]);
const mockIndexStores = createIndexStores(mockFileSystem);

jest.mock('./useIsScreenVisible', () => ({ useIsScreenVisible: () => false }));
jest.mock('../context/StorageIndexContext', () => ({ useIndexStores: () => mockIndexStores }));
jest.mock('../context/VolumeContext', () => ({ useVolume: () => mockFileSystem.internalVolume }));
jest.mock('../store/hooks', () => ({ useAppDispatch: jest.fn() }));

describe('useStorageIndex', () => {
  it('gives a hidden screen the result of a walk, but not its progress', async () => {
    const { result } = renderHook(useStorageIndex);
    let pendingWalk;

    act(() => {
      pendingWalk = mockIndexStores.getStore(mockFileSystem.internalVolume).buildIndex();
    });
    expect(result.current.status).toBe('absent');

    await act(() => pendingWalk);
    expect(result.current.status).toBe('ready');
  });
});
