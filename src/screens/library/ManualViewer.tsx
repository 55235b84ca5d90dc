import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ZoomableImage } from '@/components/ZoomableImage';
import type { PdfViewerHandle } from '@/device/views';
import type { Manual } from '@/domain/manual';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createStyles } from '@/theme';

import { FailedPageNotice } from './FailedPageNotice';
import { GoToPageSheet } from './GoToPageSheet';
import { LinkedSystemsSheet } from './LinkedSystemsSheet';
import { ManualMenuButton } from './ManualMenuButton';
import { ManualPdf } from './ManualPdf';
import { ManualSearchSheet } from './ManualSearchSheet';
import { PageControls } from './PageControls';
import { useSaveLastPage } from './useSaveLastPage';

interface ManualViewerProps {
  manual: Manual;
  /** Empty for a PDF. */
  imagePaths: string[];
  initialPageNumber: number;
}

export function ManualViewer({ manual, imagePaths, initialPageNumber }: ManualViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shell } = useServiceContext().device;
  const pdfRef = useRef<PdfViewerHandle>(null);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [openSheet, setOpenSheet] = useState<'search' | 'page' | 'systems' | null>(null);
  // Outlives the sheet, so that the user can go through the results one by one.
  const [searchText, setSearchText] = useState('');
  useSaveLastPage(manual.id, pageNumber);
  useFocusEffect(useCallback(() => shell.keepScreenAwake(), [shell]));

  const closeSheet = () => setOpenSheet(null);
  function goToPage(targetPageNumber: number) {
    closeSheet();
    setPageNumber(targetPageNumber);
    pdfRef.current?.goToPage(targetPageNumber);
  }

  const imagePath = imagePaths[pageNumber - 1];
  return (
    <Screen
      title={manual.title}
      isScrollable={false}
      actions={<ManualMenuButton manual={manual} onShowSystems={() => setOpenSheet('systems')} />}
      footer={
        <PageControls
          pageNumber={pageNumber}
          pageCount={manual.pageCount}
          onGoToPage={goToPage}
          onEnterPage={() => setOpenSheet('page')}
          onSearch={() => setOpenSheet('search')}
        />
      }
    >
      <View style={styles.pageArea}>
        {manual.pdfPath !== null && (
          <ManualPdf
            ref={pdfRef}
            path={manual.pdfPath}
            initialPageNumber={pageNumber}
            onPageChange={setPageNumber}
          />
        )}
        {imagePath !== undefined && (
          <ZoomableImage
            key={imagePath}
            path={imagePath}
            label={t('library.page', { pageNumber })}
          />
        )}
        {manual.failedPageCount > 0 && (
          <FailedPageNotice
            manualId={manual.id}
            pageNumber={pageNumber}
            isFloating={manual.pdfPath !== null}
          />
        )}
      </View>
      {openSheet === 'search' && (
        <ManualSearchSheet
          manualId={manual.id}
          searchText={searchText}
          onChangeSearchText={setSearchText}
          onSelect={goToPage}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'page' && (
        <GoToPageSheet pageCount={manual.pageCount} onSelect={goToPage} onClose={closeSheet} />
      )}
      {openSheet === 'systems' && <LinkedSystemsSheet manualId={manual.id} onClose={closeSheet} />}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pageArea: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
