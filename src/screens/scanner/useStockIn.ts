import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ToastHost';
import { commitStockIn, discardStockIn, listStockInLines } from '@/database/stockIn';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import { showChoice } from '@/stores/dialogStore';

/** The stored tally. While `isActive`, leaving the screen asks what to do with it. */
export function useStockIn(isActive: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, device } = useServiceContext();
  const query = useDatabaseQuery(['stockInLines'], listStockInLines);
  const hasLines = Boolean(query.data?.length);
  const isCommittedRef = useRef(false);

  const commitTally = useAction(async () => {
    const lineCount = await database.runTransaction(commitStockIn);
    isCommittedRef.current = true;
    if (lineCount > 0) {
      device.feedback.playHaptic('success');
      showToast(t('scanner.stockIn.committed', { count: lineCount }));
    }
    navigation.goBack();
  });

  const confirmLeaving = useAction(async (leaveScreen: () => void) => {
    const choice = await showChoice({
      title: t('scanner.leave.title'),
      message: t('scanner.leave.message'),
      choices: [
        { value: 'keep', label: t('scanner.leave.keep'), icon: 'time' },
        { value: 'discard', label: t('scanner.leave.discard'), icon: 'trash', isDestructive: true },
      ],
    });
    if (choice === 'discard') await discardStockIn(database);
    if (choice !== null) leaveScreen();
  });

  usePreventRemove(isActive && hasLines, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isCommittedRef.current) leaveScreen();
    else confirmLeaving.run(leaveScreen);
  });

  return { query, commitTally };
}
