import { muteApp, unmuteApp } from './mutedAppsSlice';
import { launchStore } from '../../test/support/launchStore';

const CHAT = { packageName: 'com.example.chat', appLabel: 'Chat' };
const GAME = { packageName: 'com.example.game', appLabel: 'Game' };

describe('muted apps', () => {
  it('are written to the listener service at launch', async () => {
    const firstLaunch = await launchStore();
    await firstLaunch.dispatchAndFlush(muteApp(CHAT));

    const { services } = await launchStore({
      keyValueStorage: firstLaunch.services.keyValueStorage,
    });

    expect(services.notifications.mutedPackageNames).toEqual([CHAT.packageName]);
  });

  it('include each app once after concurrent updates', async () => {
    const { services, dispatchAndFlush } = await launchStore();

    await Promise.all([CHAT, GAME, GAME].map((app) => dispatchAndFlush(muteApp(app))));

    expect(services.notifications.mutedPackageNames).toEqual([GAME.packageName, CHAT.packageName]);
  });

  it('keep an app that the listener service failed to unmute', async () => {
    const { services, getState, dispatchAndFlush } = await launchStore();
    await dispatchAndFlush(muteApp(CHAT));
    jest.spyOn(services.notifications, 'setMutedPackages').mockRejectedValue(new Error('EIO'));

    await dispatchAndFlush(unmuteApp(CHAT.packageName));

    expect(getState().mutedApps.apps).toMatchObject([CHAT]);
    expect(getState().message.content).toEqual({ code: 'mutedAppsUnsaved' });
  });
});
