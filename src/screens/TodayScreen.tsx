import type { ReactElement } from 'react';

import { TabHeader } from '../components/Headers';
import { Column } from '../components/Layout';
import { Footnote } from '../components/Note';
import { PermissionBanner } from '../components/PermissionBanner';
import { Screen } from '../components/Screen';
import { DateBar } from '../components/today/DateBar';
import { DayCups } from '../components/today/DayCups';
import { RestockLine } from '../components/today/RestockLine';
import { TileGrid } from '../components/today/TileGrid';
import { Welcome } from '../components/today/Welcome';
import { useEnvironment } from '../hooks/appContext';
import { useToday, type Today } from '../hooks/useToday';

function LoggingContent({ model }: { model: Today }): ReactElement {
  const { tiles, restockNames, logDate } = model;
  return (
    <>
      <Column gap="md">
        {tiles.length > 0 && <PermissionBanner />}
        <DateBar date={logDate} onChoose={model.chooseLogDate} onReset={model.resetLogDate} />
        <TileGrid capsules={tiles} />
      </Column>
      {tiles.length === 0 && (
        <Footnote text="All your capsules are archived. You will find them in the Drawer." />
      )}
      {restockNames.length > 0 && <RestockLine names={restockNames} />}
      <DayCups date={logDate} cups={model.cups} totals={model.totals} />
    </>
  );
}

export function TodayScreen(): ReactElement {
  const { formatter, today } = useEnvironment();
  const model = useToday();
  return (
    <Screen>
      <TabHeader title={model.greeting} subtitle={formatter.formatDate(today, 'longDay')} />
      {model.tiles.length > 0 || model.hasArchivedCapsules ? (
        <LoggingContent model={model} />
      ) : (
        <Welcome />
      )}
    </Screen>
  );
}
