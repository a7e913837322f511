import fs from 'node:fs';

import { compressBatch } from './compressBatch';
import { prepareBatch } from './prepareBatch';
import { buildIndex } from '../../../test/support/buildIndex';
import { createMediaDevice } from '../../../test/support/mediaDevice';
import { createPhoto, createVideo } from '../../../test/support/mediaSamples';
import { createOperationContext } from '../../../test/support/operationContext';
import { deleteEntries } from '../operations/deleteEntries';

/** Calls `onCall` with the function's name before each call of a port. */
function interceptCalls(services, onCall) {
  for (const port of Object.values(services)) {
    for (const [name, portFunction] of Object.entries(port)) {
      if (typeof portFunction === 'function') {
        port[name] = async (...parameters) => {
          onCall(name);
          return portFunction(...parameters);
        };
      }
    }
  }
}

/** Picks, compresses and replaces one file, and calls `injectFault` at the call `faultIndex`. */
async function replaceWithFault(content, faultIndex, injectFault) {
  const device = createMediaDevice({ 'a.jpg': content });
  const { services } = device;
  const controller = new AbortController();
  const { signal } = controller;
  const index = await buildIndex(services.fileSystem);
  const paths = await services.mediaLibrary.pickMedia();
  const callNames = [];
  interceptCalls(services, (name) => {
    if (callNames.push(name) - 1 === faultIndex) {
      injectFault(controller);
    }
  });

  const { inputs } = await prepareBatch(services, { origin: 'picker', paths, index }, signal);
  const batchOptions = { presetName: 'medium', signal, onProgress: () => undefined };
  const [job] = await compressBatch(services, inputs, batchOptions);
  if (job?.state === 'done' && !job.keepOnlyReason) {
    const keptCopies = new Map([[job.source.entry.path, job.output]]);
    const options = { needsSystemConsent: true, keptCopies, signal };
    await deleteEntries(createOperationContext(services.fileSystem), [job.source.entry], options);
  }
  return { device, callNames, copy: job?.output && fs.readFileSync(job.output.path) };
}

function throwFault() {
  throw new Error('Injected fault');
}

const FAULTS = [
  ['fails', throwFault],
  ['is cancelled', (controller) => controller.abort()],
];

describe.each([
  ['photo', createPhoto],
  ['video', createVideo],
])('replacing a %s', (_, createContent) => {
  it('deletes the original when no step fails', async () => {
    const { device } = await replaceWithFault(await createContent());

    expect(fs.existsSync(device.paths[0])).toBe(false);
  });

  it.each(FAULTS)('leaves the original or a validated copy if any step %s', async (_, fault) => {
    const content = await createContent();
    const { callNames, copy: expectedCopy } = await replaceWithFault(content);

    for (const [faultIndex, callName] of callNames.entries()) {
      const { device, copy } = await replaceWithFault(content, faultIndex, fault);

      const isPreserved = device.isOriginalIntact('a.jpg') || copy.equals(expectedCopy);
      expect({ callName, isPreserved }).toEqual({ callName, isPreserved: true });
    }
  });

  it('leaves no temporary file if any step of the job fails', async () => {
    const content = await createContent();
    const { callNames } = await replaceWithFault(content);
    const firstIndex = callNames.indexOf('deletePickedFiles') + 1;

    for (let index = firstIndex; index < callNames.indexOf('deleteEncoderFiles'); index += 1) {
      const { device } = await replaceWithFault(content, index, throwFault);

      expect(device.listCache()).toEqual([]);
    }
    expect.hasAssertions();
  });
});
