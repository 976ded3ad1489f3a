import type { ReactElement } from 'react';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { Banner } from './Banner';
import { Button } from './Button';

/** Gives the reason before the system prompt, and leads to the system settings after a refusal. */
export function PermissionBanner(): ReactElement | null {
  const permission = useNotificationPermission();
  if (permission.permissionIssue === null) return null;
  if (permission.permissionIssue === 'refused') {
    return (
      <Banner
        icon="bellOff"
        tone="red"
        title="Notifications are off"
        message="Warnings show on tiles only. Open settings to allow them."
        onPress={permission.openSystemSettings}
      />
    );
  }
  return (
    <Banner
      icon="bell"
      tone="caramel"
      title="Know before you run out"
      message="Get a morning reminder when a capsule has only a few days left."
      actions={
        <>
          <Button label="No alerts" variant="plain" isCompact onPress={permission.turnAlertsOff} />
          <Button label="Allow alerts" isCompact onPress={permission.requestPermission} />
        </>
      }
    />
  );
}
