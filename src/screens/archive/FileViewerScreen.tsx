import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function FileViewerScreen() {
  return <Screen title="FileViewer">{null}</Screen>;
}
