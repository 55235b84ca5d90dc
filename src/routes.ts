import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from '@/domain/calendarDate';
import type { ProFeature } from '@/domain/proPolicy';

export type TabRoutes = {
  Today: undefined;
  Customers: undefined;
  Tools: undefined;
  Parts: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Calendar: undefined;
  PlanEditor: { systemId: string };
  ReminderEditor: { reminderId?: string; date?: CalendarDate; customerId?: string };

  Customer: { customerId: string };
  /** With `startsJob`, saving continues to the system editor and then to the job. */
  CustomerEditor: { customerId?: string; startsJob?: boolean };
  SerialList: { customerId: string };
  System: { systemId: string };
  SystemEditor: {
    customerId: string;
    systemId?: string;
    duplicatedSystemId?: string;
    startsJob?: boolean;
  };
  Archive: { ownerType: 'customer' | 'system'; ownerId: string };
  FileViewer: { path: string; kind: 'photo' | 'pdf'; title: string; attachmentId?: string };

  NewJob: { customerId?: string };
  Job: { jobId: string };
  JobHistory: { systemId: string };
  Signature: { ownerType: 'job' | 'visit'; ownerId: string };
  ChecklistTemplates: undefined;
  ChecklistTemplateEditor: { templateId?: string };
  Visit: { visitId: string };
  Logbook: { systemId: string };
  RefrigerantTotals: undefined;

  Part: { partId: string };
  /** With `returnsToCaller`, saving a new part goes back instead of opening the part. */
  PartEditor: { partId?: string; barcode?: string; returnsToCaller?: boolean };
  Scanner: { mode: 'lookup' | 'stockIn' } | { mode: 'job'; jobId: string };
  OrderList: undefined;

  Quotes: { customerId?: string };
  QuoteEditor: { quoteId: string };

  Library: undefined;
  Manual: { manualId: string; pageNumber?: number };
  /** Orders the picked photos, which are in the cache, before they become a manual. */
  ManualPhotos: { photoPaths: string[] };

  Backup: undefined;
  Spreadsheets: undefined;
  SpreadsheetImport: { kind: 'customers' | 'parts' };
  BusinessProfile: undefined;
  Settings: undefined;
  About: undefined;
  Paywall: { feature?: ProFeature };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // Declaration merging needs an interface. It types every `useNavigation()` call.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
