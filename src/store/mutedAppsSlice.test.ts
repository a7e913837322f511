import { muteApp, unmuteApp } from './mutedAppsSlice';
import { launchStore } from '../../test/support/launchStore';

const CHAT = {
  packageName: 'com.example.chat',
  appLabel: 'Chat',
  mode: 'only',
  keywords: ['joined'],
};
const GAME = { packageName: 'com.example.game', appLabel: 'Game', mode: 'always', keywords: [] };

describe('muted apps', () => {
  it('are written to the listener service at launch', async () => {
    const firstLaunch = await launchStore();
    await firstLaunch.dispatchAndFlush(muteApp(CHAT));

    const { services } = await launchStore({
      keyValueStorage: firstLaunch.services.keyValueStorage,
    });

    expect(services.notifications.muteRules).toMatchObject([CHAT]);
  });

  it('include each app once after concurrent updates', async () => {
    const { services, dispatchAndFlush } = await launchStore();

    await Promise.all([CHAT, GAME, GAME].map((app) => dispatchAndFlush(muteApp(app))));

    expect(services.notifications.muteRules).toMatchObject([GAME, CHAT]);
  });

  it('keep their order when a rule is edited', async () => {
    const { services, dispatchAndFlush } = await launchStore();
    await dispatchAndFlush(muteApp(CHAT));
    await dispatchAndFlush(muteApp(GAME));

    await dispatchAndFlush(muteApp({ ...CHAT, keywords: ['left'] }));

    expect(services.notifications.muteRules).toMatchObject([GAME, { keywords: ['left'] }]);
  });

  it('keep an app that the listener service failed to unmute', async () => {
    const { services, getState, dispatchAndFlush } = await launchStore();
    await dispatchAndFlush(muteApp(CHAT));
    jest.spyOn(services.notifications, 'setMuteRules').mockRejectedValue(new Error('EIO'));

    await dispatchAndFlush(unmuteApp(CHAT.packageName));

    expect(getState().mutedApps.apps).toMatchObject([CHAT]);
    expect(getState().message.content).toEqual({ code: 'mutedAppsUnsaved' });
  });
});
