import { Stack } from 'expo-router';

import { useAutoClose } from '@/hooks/useAutoClose';
import { useClockOutReminder } from '@/hooks/useClockOutReminder';
import { useReopenEntryDrafts } from '@/hooks/useReopenEntryDrafts';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';
import { useUploadTriggers } from '@/hooks/useUploadTriggers';

// A screen that a link or a notification opens has the tabs below it, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  useSyncTriggers();
  useAutoClose();
  useUploadTriggers();
  useClockOutReminder();
  useReopenEntryDrafts();

  // From iOS 26, a swipe anywhere goes back by default, which would take the calendar's swipe.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
