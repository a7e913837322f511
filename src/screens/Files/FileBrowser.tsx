import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';

import { ActionDialog } from './actions/ActionDialog';
import { MoveFlow } from './actions/MoveFlow';
import { SelectionActions } from './actions/SelectionActions';
import { useEntryActions } from './actions/useEntryActions';
import { BrowserMenu } from './BrowserMenu';
import { describeList, describeSelection } from './browserTitles';
import { BrowserToolbar } from './BrowserToolbar';
import { BrowserViewer } from './BrowserViewer';
import { DirectoryUnreadable } from './DirectoryUnreadable';
import { EntryListView } from './EntryListView';
import {
  type BrowserView,
  enterDirectory,
  getBackView,
  isFilteredView,
  isSearchView,
} from './listing/browserView';
import { getScrollKey, isMediaFile } from './listing/entryList';
import { canRepresentView, useEntryList } from './listing/useEntryList';
import { useListSelection } from './listing/useListSelection';
import { useThrottledIndex } from './listing/useThrottledIndex';
import { useSwipeReviewLink } from './useSwipeReviewLink';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SelectAllPill } from '../../components/SelectAllPill';
import { CleanupResult } from '../../components/storage/CleanupResult';
import { useVolume } from '../../context/VolumeContext';
import { useBackAction } from '../../hooks/useBackAction';
import { useOpenFile } from '../../hooks/useOpenFile';
import { useIndexStore } from '../../hooks/useStorageIndex';
import type { StorageEntry } from '../../ports/fileSystem';

interface Props {
  view: BrowserView;
  onViewChange: (view: BrowserView) => void;
}

export function FileBrowser({ view, onViewChange }: Props) {
  const { rootPath } = useVolume();
  const openFile = useOpenFile();
  const indexStore = useIndexStore();
  const indexState = useThrottledIndex();
  const index = 'index' in indexState ? indexState.index : null;
  const { latestList, hasListingFailed, reloadListing } = useEntryList(view, index);
  const {
    shownList,
    selection,
    selectionState,
    toggleEntry,
    toggleMonth,
    toggleAll,
    clearSelection,
  } = useListSelection(latestList);
  const actions = useEntryActions({ clearSelection, reloadListing });
  const [topKeyByScrollKey] = useState(() => new Map<string, string>());
  const [viewedFile, setViewedFile] = useState<StorageEntry | null>(null);

  const isSelecting = selectionState !== false;
  const backView = getBackView(view, rootPath);
  const hasFailed = isFilteredView(view) ? indexState.status === 'failed' : hasListingFailed;
  const list = shownList && canRepresentView(shownList, view) ? shownList : null;
  const openSwipeReview = useSwipeReviewLink(list);

  // MoveFlow handles the back button itself.
  const { status: actionStatus } = actions.state;
  const hasBackStep = actionStatus !== 'idle' || isSelecting || backView !== null;
  useBackAction(hasBackStep && actionStatus !== 'moving', () => {
    if (actionStatus !== 'idle') {
      actions.cancelAction();
    } else if (isSelecting) {
      clearSelection();
    } else if (backView) {
      onViewChange(backView);
    }
  });

  const openEntry = useCallback(
    (entry: StorageEntry) => {
      if (entry.type === 'directory') {
        onViewChange(enterDirectory(view, entry.path));
      } else if (isMediaFile(entry)) {
        setViewedFile(entry);
      } else {
        openFile(entry.path);
      }
    },
    [view, onViewChange, openFile],
  );

  function changeView(nextView: BrowserView): void {
    if (nextView.order !== view.order) {
      topKeyByScrollKey.clear();
    }
    clearSelection();
    onViewChange(nextView);
  }

  function rescanStorage(): void {
    reloadListing();
    indexStore.startScan();
  }

  function renderBody() {
    if (hasFailed) {
      return <DirectoryUnreadable onRetry={rescanStorage} />;
    }
    if (!list) {
      return <LoadingState label={isSearchView(view) ? t`Searching…` : t`Loading files…`} />;
    }
    const scrollKey = getScrollKey(list);
    return (
      <EntryListView
        key={scrollKey}
        list={list}
        selection={selection}
        getInitialTopKey={() => topKeyByScrollKey.get(scrollKey) ?? view.revealedPath}
        onTopKeyChange={(key) => topKeyByScrollKey.set(scrollKey, key)}
        onOpen={openEntry}
        onToggle={toggleEntry}
        onToggleMonth={toggleMonth}
        onSwipeReview={openSwipeReview}
        onShowHidden={() => changeView({ ...view, showsHidden: true })}
      />
    );
  }

  if (actions.state.status === 'moving') {
    return (
      <MoveFlow
        mode={actions.state.mode}
        entries={actions.state.entries}
        showsHidden={view.showsHidden}
        onCancel={actions.cancelAction}
        onFinished={actions.finishTransfer}
      />
    );
  }
  if (actions.state.status === 'reportingDeletion') {
    return (
      <CleanupResult title={t`Files`} result={actions.state.result} onDone={actions.cancelAction} />
    );
  }
  return (
    <Screen
      {...(isSelecting
        ? describeSelection(shownList?.view ?? view, selection, index)
        : describeList(view, list, indexState, rootPath))}
      headerActions={
        isSelecting ? (
          <SelectAllPill isAllSelected={selectionState === true} onPress={toggleAll} />
        ) : (
          <BrowserMenu
            view={view}
            onViewChange={changeView}
            onRescan={rescanStorage}
            onSwipeReview={openSwipeReview}
            onNewDirectory={actions.startDirectoryCreation}
          />
        )
      }
      footer={
        isSelecting && (
          <SelectionActions
            selection={selection}
            onAction={(action) => actions.startAction(action, selection)}
          />
        )
      }
    >
      <BrowserToolbar
        view={view}
        list={list}
        index={index}
        disabled={isSelecting}
        onViewChange={changeView}
      />
      {renderBody()}
      {viewedFile && shownList && (
        <BrowserViewer
          files={shownList.mediaFiles}
          initialFile={viewedFile}
          selection={selection}
          onToggle={toggleEntry}
          onAction={actions.startAction}
          onClose={() => setViewedFile(null)}
        />
      )}
      <ActionDialog actions={actions} />
    </Screen>
  );
}
