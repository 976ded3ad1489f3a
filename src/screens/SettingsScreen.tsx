import type { ReactElement } from 'react';

import { Banner } from '../components/Banner';
import { StackHeader } from '../components/Headers';
import { Footnote } from '../components/Note';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { DataSections } from '../components/settings/DataSections';
import { AlertSection, LoggingSection } from '../components/settings/PreferenceSections';
import { UnlockCard } from '../components/settings/UnlockCard';
import { useSettings } from '../hooks/useSettings';

export function SettingsScreen(): ReactElement {
  const model = useSettings();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <UnlockCard isUnlocked={model.settings.unlocked} />
      <LoggingSection {...model} />
      <AlertSection {...model} />
      <DataSections />
      <SectionHeader title="About" />
      <Banner
        icon="shield"
        tone="green"
        title="Your data stays on this phone"
        message="There is no account and no server. It leaves only in files you export and, on iPhone, in your own device backup."
      />
      <Footnote text={`Tazzina ${model.appVersion}`} />
    </Screen>
  );
}
