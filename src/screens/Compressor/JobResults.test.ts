import fs from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { pickMedia, runBatch } from '../../../test/support/compressorFlow';
import { createMediaDevice } from '../../../test/support/mediaDevice';
import { createPhoto, createPhotoWithXmp, createVideo } from '../../../test/support/mediaSamples';
import {
  openTool,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  user,
} from '../../../test/support/renderApp';

const createMotionPhoto = () => createPhotoWithXmp('<rdf:Description GCamera:MotionPhoto="1"/>');

async function showResult(contents = { 'a.mp4': createVideo() }) {
  const device = createMediaDevice(contents);
  await pickMedia(device.services);
  await runBatch();
  return device;
}

async function requestReplace() {
  await pressRadio(/^Replace originals/);
  await pressButton(/^Replace 1 original/);
}

describe('JobResults', () => {
  it('keeps by default, and shows the space that the copy takes', async () => {
    await showResult();

    expect(screen.getByRole('radio', { name: /^Keep originals/ })).toBeChecked();
    expect(screen.getByLabelText('Extra used: 4.6 KB')).toBeOnTheScreen();
  });

  it("replaces through our dialog and the system's consent", async () => {
    const device = await showResult();
    await requestReplace();
    expect(screen.getByText('Replace 1 original?')).toBeOnTheScreen();
    expect(screen.getByText('1 video · 24.6 KB')).toBeOnTheScreen();

    await pressButton('Delete now');

    expect(await screen.findByLabelText('Freed: 20 KB')).toBeOnTheScreen();
    expect(device.services.fileSystem.mediaStore.consentRequests).toEqual([device.paths]);
    expect(device.isOriginalIntact('a.mp4')).toBe(false);
  });

  it('keeps the screen awake while it replaces', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo() });
    device.services.fileSystem.requestWriteConsent = () => new Promise(() => undefined);
    const { lifecycle } = await pickMedia(device.services);
    await runBatch();
    await requestReplace();

    await pressButton('Delete now');

    expect(lifecycle.isScreenKeptAwake()).toBe(true);
  });

  it('calls nothing freed while the original is in the trash', async () => {
    await showResult();
    await requestReplace();

    await pressButton('Move to Trash');

    expect(await screen.findByText('1 original replaced')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Freed/)).toBeNull();
  });

  it('returns both files on Undo', async () => {
    const device = await showResult();
    await requestReplace();
    await pressButton('Move to Trash');

    await pressButton('Undo');

    expect(await screen.findByText('Restored 1 item.')).toBeOnTheScreen();
    expect([device.isOriginalIntact('a.mp4'), device.listAlbum()]).toEqual([true, ['a.mp4']]);
  });

  it('keeps both files when consent is refused', async () => {
    const device = await showResult();
    device.services.fileSystem.mediaStore.isConsentGiven = false;

    await requestReplace();
    await pressButton('Delete now');

    expect(await screen.findByText(/You have both/)).toBeOnTheScreen();
    expect([device.isOriginalIntact('a.mp4'), device.listAlbum()]).toEqual([true, ['a.mp4']]);
  });

  it('keeps an original whose copy has since been deleted', async () => {
    const device = await showResult();
    await requestReplace();
    fs.rmSync(`${device.albumPath}/a.mp4`);

    await pressButton('Delete now');

    expect(await screen.findByText(/^Not replaced/)).toBeOnTheScreen();
    expect(device.isOriginalIntact('a.mp4')).toBe(true);
  });

  it('keeps the dialog above the footer after a photo comparison', async () => {
    await showResult({ 'a.jpg': await createPhoto() });
    fireEvent(screen.getByText('Done'), 'layout', { nativeEvent: { layout: { height: 76 } } });
    await pressButton('Compare a.jpg');
    fireEvent(screen.getByText('Before and after'), 'requestClose');

    await requestReplace();

    expect(StyleSheet.flatten(screen.UNSAFE_getByType(Dialog).props.style).marginBottom).toBe(76);
  });

  it('names no kept copy in the history of an undone replacement', async () => {
    await showResult();
    await requestReplace();
    await pressButton('Move to Trash');
    await pressButton('Undo');
    await screen.findByText('1 copy saved');
    await pressButton('Back');

    await pressTab('Settings');
    await pressButton(/^Cleanup history/);
    await pressButton(/^Restored from Trash/);

    expect(await screen.findByText(/^Restored ·/)).not.toHaveTextContent(/Kept instead/);
  });

  it('only preselects Replace when keepOriginalDefault is off', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo() });
    await renderApp(device.services);
    await pressTab('Settings');
    await user.press(screen.getByRole('switch', { name: /^Keep originals/ }));
    await pressTab('Home');

    await openTool('Compressor');
    await pressButton('Choose photos and videos');
    await runBatch();

    expect(screen.getByRole('radio', { name: /^Replace originals/ })).toBeChecked();
    expect(device.isOriginalIntact('a.mp4')).toBe(true);
  });

  it.each([
    ['Motion clip', 'PXL_1.MP.jpg', createMotionPhoto],
    ['HDR', 'a.mp4', () => createVideo('hdr')],
    ['Panorama detail', 'a.jpg', () => createPhoto(4000, 200)],
  ])('leaves an item that loses its %s out of Replace', async (loss, name, createContent) => {
    await showResult({ [name]: await createContent() });

    await pressRadio(/^Replace originals/);

    expect(screen.getByText(`The copy loses: ${loss}.`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Select originals to replace' })).toBeDisabled();
  });

  it.each([
    ['checkbox', /PXL_1/],
    ['switch', /^Motion clip · 1/],
  ])('names the loss in the dialog once the user accepts it by its %s', async (role, name) => {
    await showResult({ 'PXL_1.MP.jpg': await createMotionPhoto() });
    await pressRadio(/^Replace originals/);

    await user.press(screen.getByRole(role, { name }));
    await pressButton(/^Replace 1 original/);

    expect(screen.getByText(/You will lose: Motion clip/)).toBeOnTheScreen();
  });

  it('offers only Keep without access to media locations', async () => {
    const device = createMediaDevice({ 'a.jpg': await createPhoto() });
    device.controls.hasLocationAccess = false;
    await pickMedia(device.services);

    await runBatch();

    expect(
      screen.getByText(/^Can't be replaced: the copy may lack its location/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Replace/ })).toBeNull();
  });
});
