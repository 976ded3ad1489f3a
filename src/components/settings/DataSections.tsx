import type { ReactElement } from 'react';

import { toLocalDate } from '../../domain/calendar';
import type { Instant } from '../../domain/types';
import { useEnvironment } from '../../hooks/appContext';
import { useExport } from '../../hooks/useExport';
import { useRestore } from '../../hooks/useRestore';
import { CardList } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { ActionRow } from '../SettingRows';

export function DataSections(): ReactElement {
  const { formatter, today } = useEnvironment();
  const { lastExportAt, snapshot, runningExport, startBackup, startCsvExport } = useExport();
  const { restoreFromFile, restoreSnapshot } = useRestore();
  const formatDay = (time: Instant): string => formatter.formatShortDate(toLocalDate(time), today);
  return (
    <>
      <SectionHeader
        title="Backup"
        trailing={
          <Text color="mutedText">
            {lastExportAt === null ? 'Never exported' : `Last export ${formatDay(lastExportAt)}`}
          </Text>
        }
      />
      <CardList>
        <ActionRow
          icon="share"
          title="Share a backup"
          subtitle="One file with all data and photos"
          isBusy={runningExport === 'share'}
          onPress={() => startBackup('share')}
        />
        <ActionRow
          icon="download"
          title="Save a backup"
          subtitle="Choose where the file goes"
          isBusy={runningExport === 'save'}
          onPress={() => startBackup('save')}
        />
        <ActionRow
          icon="history"
          title="Restore from backup"
          subtitle="Replaces what is in Tazzina now"
          onPress={restoreFromFile}
        />
        {snapshot && (
          <ActionRow
            icon={snapshot.isRedo ? 'redo' : 'undo'}
            title={snapshot.isRedo ? 'Redo last restore' : 'Undo last restore'}
            subtitle={`Back to the data replaced on ${formatDay(snapshot.createdAt)}`}
            onPress={restoreSnapshot}
          />
        )}
      </CardList>
      <SectionHeader title="Spreadsheets" />
      <CardList>
        <ActionRow
          icon="spreadsheet"
          title="Export cups as CSV"
          subtitle="Date, capsule, method and cost"
          isBusy={runningExport === 'cups'}
          onPress={() => startCsvExport('cups')}
        />
        <ActionRow
          icon="spreadsheet"
          title="Export restocks as CSV"
          subtitle="Date, capsule, packs and price"
          isBusy={runningExport === 'restocks'}
          onPress={() => startCsvExport('restocks')}
        />
      </CardList>
    </>
  );
}
