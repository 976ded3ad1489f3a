import { useEffect } from 'react';

import { useAppNavigation, useServices } from './appContext';

/** Opens the capsule of a pressed notification. Call it from a screen that is always mounted. */
export function useNotificationPress(): void {
  const { notifications } = useServices().platform;
  const navigation = useAppNavigation();
  useEffect(
    () =>
      notifications.subscribeToPress((capsuleId) =>
        navigation.navigate('CapsuleDetail', { capsuleId }),
      ),
    [notifications, navigation],
  );
}
