import type { ReactElement } from 'react';

import { AddCapsuleButton } from '../components/AddCapsuleButton';
import { CardSegment } from '../components/Card';
import { DrawerControls, EMPTY_DRAWER_TITLE } from '../components/drawer/DrawerControls';
import { DrawerRow } from '../components/drawer/DrawerRow';
import { VerdictHeader } from '../components/drawer/VerdictHeader';
import { EmptyState } from '../components/EmptyState';
import { TabHeader } from '../components/Headers';
import { ListScreen } from '../components/Screen';
import { useDrawer } from '../hooks/useDrawer';

export function DrawerScreen(): ReactElement {
  const drawer = useDrawer();
  const rows = drawer.sections.flatMap(({ verdict, entries }) =>
    entries.map((entry, index) => ({ entry, verdict, index, count: entries.length })),
  );
  return (
    <ListScreen
      data={rows}
      keyExtractor={(row) => row.entry.capsule.id}
      ListHeaderComponent={
        <>
          <TabHeader title="Drawer" subtitle="What to buy again, what to skip" />
          {drawer.hasCapsules && <DrawerControls drawer={drawer} />}
        </>
      }
      ListEmptyComponent={
        drawer.hasCapsules ? (
          <EmptyState isCompact title="No capsule matches" message="Try another name or maker." />
        ) : (
          <EmptyState
            title={EMPTY_DRAWER_TITLE}
            message="Your favorites and the ones to skip will collect here."
          >
            <AddCapsuleButton />
          </EmptyState>
        )
      }
      renderItem={({ item: { entry, verdict, index, count } }) => (
        <>
          {index === 0 && <VerdictHeader verdict={verdict} count={count} />}
          <CardSegment index={index} count={count}>
            <DrawerRow {...entry} method={drawer.method} />
          </CardSegment>
        </>
      )}
    />
  );
}
