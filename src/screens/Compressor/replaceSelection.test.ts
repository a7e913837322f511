import { createReplaceSelection, setLossAccepted } from './replaceSelection';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { getSelectedEntries, toggleEntry } from '../../domain/storage/selection';

function createJob(id, losses) {
  return { id, losses, state: 'done', keepOnlyReason: null, source: createFileEntry({ path: id }) };
}

const jobs = [
  createJob('plain', []),
  createJob('hdr', ['hdr']),
  createJob('both', ['hdr', 'motionClip']),
];

function listSelectedIds({ selection }) {
  return getSelectedEntries(selection).map(({ job }) => job.id);
}

function deselectPlainJob() {
  const state = createReplaceSelection(jobs);
  return {
    ...state,
    selection: toggleEntry(state.selection, state.candidatesByJobId.get('plain')),
  };
}

describe('the selection of originals to replace', () => {
  it('starts with those that lose nothing', () => {
    expect(listSelectedIds(createReplaceSelection(jobs))).toEqual(['plain']);
  });

  it('gains those whose only loss is accepted', () => {
    const state = setLossAccepted(createReplaceSelection(jobs), 'hdr', true);

    expect(listSelectedIds(state)).toEqual(['plain', 'hdr']);
  });

  it('drops them when that loss is declined again', () => {
    const state = setLossAccepted(createReplaceSelection(jobs), 'hdr', true);

    expect(listSelectedIds(setLossAccepted(state, 'hdr', false))).toEqual(['plain']);
  });

  it('keeps a deselected original out when a loss is accepted', () => {
    expect(listSelectedIds(setLossAccepted(deselectPlainJob(), 'hdr', true))).toEqual(['hdr']);
  });

  it('keeps a deselected original out when the jobs change', () => {
    expect(listSelectedIds(createReplaceSelection([...jobs], deselectPlainJob()))).toEqual([]);
  });
});
