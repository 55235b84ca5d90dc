import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { setPreference } from '@/database/preferences';
import { showErrorAlert } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';

import {
  createToolsStore,
  loadSliderState,
  selectSliderState,
  SLIDER_PREFERENCE,
  type SliderState,
  ToolsStoreContext,
} from './toolsStore';

interface ToolsStoreProviderProps {
  initialSliderState: SliderState;
  children: ReactNode;
}

/** Creates the store, saves the slider's state whenever it comes to rest, and follows a restore. */
export function ToolsStoreProvider({ initialSliderState, children }: ToolsStoreProviderProps) {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const [store] = useState(() => createToolsStore(initialSliderState));

  useEffect(() => {
    let savedState = selectSliderState(store.getState());
    let hasReportedError = false;
    const unsubscribeFromStore = store.subscribe((state) => {
      if (state.isDragging || shallow(selectSliderState(state), savedState)) return;
      savedState = selectSliderState(state);
      setPreference(database, SLIDER_PREFERENCE, savedState).catch((error: unknown) => {
        // On a full disk the slider must stay usable, without a dialog after each drag.
        if (!hasReportedError) void showErrorAlert(error, t);
        hasReportedError = true;
      });
    });

    async function reloadSliderState() {
      // The read is queued behind every earlier save, so only a restore makes the two differ.
      const expectedState = savedState;
      const storedState = await loadSliderState(database);
      if (shallow(storedState, expectedState)) return;
      savedState = storedState;
      store.setState({ ...storedState, isDragging: false });
    }
    const unsubscribeFromDatabase = database.subscribeToChanges((change) => {
      // After a failed read the slider keeps its state.
      if (change === 'all') reloadSliderState().catch(() => undefined);
    });

    return () => {
      unsubscribeFromStore();
      unsubscribeFromDatabase();
    };
  }, [database, store, t]);

  return <ToolsStoreContext value={store}>{children}</ToolsStoreContext>;
}
