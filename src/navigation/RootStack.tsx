import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/routes';
import { ArchiveScreen } from '@/screens/archive/ArchiveScreen';
import { FileViewerScreen } from '@/screens/archive/FileViewerScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { ChecklistTemplateEditorScreen } from '@/screens/checklists/ChecklistTemplateEditorScreen';
import { ChecklistTemplatesScreen } from '@/screens/checklists/ChecklistTemplatesScreen';
import { CustomerScreen } from '@/screens/customers/CustomerScreen';
import { CustomerEditorScreen } from '@/screens/customers/CustomerEditorScreen';
import { SerialListScreen } from '@/screens/customers/SerialListScreen';
import { JobScreen } from '@/screens/jobs/JobScreen';
import { JobHistoryScreen } from '@/screens/jobs/JobHistoryScreen';
import { NewJobScreen } from '@/screens/jobs/NewJobScreen';
import { SignatureScreen } from '@/screens/jobs/SignatureScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { ManualScreen } from '@/screens/library/ManualScreen';
import { ManualPhotosScreen } from '@/screens/library/ManualPhotosScreen';
import { LogbookScreen } from '@/screens/logbook/LogbookScreen';
import { RefrigerantTotalsScreen } from '@/screens/logbook/RefrigerantTotalsScreen';
import { OrderListScreen } from '@/screens/parts/OrderListScreen';
import { PartScreen } from '@/screens/parts/PartScreen';
import { PartEditorScreen } from '@/screens/parts/PartEditorScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { PlanEditorScreen } from '@/screens/plans/PlanEditorScreen';
import { QuoteEditorScreen } from '@/screens/quotes/QuoteEditorScreen';
import { QuotesScreen } from '@/screens/quotes/QuotesScreen';
import { ReminderEditorScreen } from '@/screens/reminders/ReminderEditorScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { BusinessProfileScreen } from '@/screens/settings/BusinessProfileScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SpreadsheetImportScreen } from '@/screens/spreadsheets/SpreadsheetImportScreen';
import { SpreadsheetsScreen } from '@/screens/spreadsheets/SpreadsheetsScreen';
import { SystemScreen } from '@/screens/systems/SystemScreen';
import { SystemEditorScreen } from '@/screens/systems/SystemEditorScreen';
import { VisitScreen } from '@/screens/visits/VisitScreen';

import { MainTabs } from './MainTabs';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a swipe anywhere goes back, which would take over a screen's own horizontal drag.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** `getComponent` and inline requires leave a screen unevaluated until it opens. */
export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Calendar" getComponent={() => CalendarScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="PlanEditor" getComponent={() => PlanEditorScreen} />
      <Stack.Screen name="ReminderEditor" getComponent={() => ReminderEditorScreen} />
      <Stack.Screen name="Customer" getComponent={() => CustomerScreen} />
      <Stack.Screen name="CustomerEditor" getComponent={() => CustomerEditorScreen} />
      <Stack.Screen name="SerialList" getComponent={() => SerialListScreen} />
      <Stack.Screen name="System" getComponent={() => SystemScreen} />
      <Stack.Screen name="SystemEditor" getComponent={() => SystemEditorScreen} />
      <Stack.Screen name="Archive" getComponent={() => ArchiveScreen} />
      <Stack.Screen
        name="FileViewer"
        getComponent={() => FileViewerScreen}
        options={EDGE_SWIPE_ONLY}
      />
      <Stack.Screen name="NewJob" getComponent={() => NewJobScreen} />
      <Stack.Screen name="Job" getComponent={() => JobScreen} />
      <Stack.Screen name="JobHistory" getComponent={() => JobHistoryScreen} />
      <Stack.Screen
        name="Signature"
        getComponent={() => SignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="ChecklistTemplates" getComponent={() => ChecklistTemplatesScreen} />
      <Stack.Screen
        name="ChecklistTemplateEditor"
        getComponent={() => ChecklistTemplateEditorScreen}
      />
      <Stack.Screen name="Visit" getComponent={() => VisitScreen} />
      <Stack.Screen name="Logbook" getComponent={() => LogbookScreen} />
      <Stack.Screen name="RefrigerantTotals" getComponent={() => RefrigerantTotalsScreen} />
      <Stack.Screen name="Part" getComponent={() => PartScreen} />
      <Stack.Screen name="PartEditor" getComponent={() => PartEditorScreen} />
      <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
      <Stack.Screen name="OrderList" getComponent={() => OrderListScreen} />
      <Stack.Screen name="Quotes" getComponent={() => QuotesScreen} />
      <Stack.Screen name="QuoteEditor" getComponent={() => QuoteEditorScreen} />
      <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
      <Stack.Screen name="Manual" getComponent={() => ManualScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="ManualPhotos" getComponent={() => ManualPhotosScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Spreadsheets" getComponent={() => SpreadsheetsScreen} />
      <Stack.Screen name="SpreadsheetImport" getComponent={() => SpreadsheetImportScreen} />
      <Stack.Screen name="BusinessProfile" getComponent={() => BusinessProfileScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
    </Stack.Navigator>
  );
}
