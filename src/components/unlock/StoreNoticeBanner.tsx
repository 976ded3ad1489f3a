import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StoreNotice } from '../../hooks/usePurchases';
import { Banner } from '../Banner';

export function StoreNoticeBanner({ notice }: { notice: StoreNotice | null }): ReactElement | null {
  useAnnouncement(notice?.message);
  if (!notice) return null;
  return (
    <Banner
      icon={notice.isError ? 'alert' : 'info'}
      tone={notice.isError ? 'red' : 'neutral'}
      message={notice.message}
    />
  );
}
