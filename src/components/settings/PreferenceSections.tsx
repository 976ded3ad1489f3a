import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../domain/labels';
import { ALERT_DAYS_RANGE } from '../../domain/limits';
import { useAppNavigation, useEnvironment } from '../../hooks/appContext';
import type { SettingsModel } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';
import { CardList } from '../Card';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { PermissionBanner } from '../PermissionBanner';
import { SectionHeader } from '../SectionHeader';
import { SAMPLE_AMOUNT_MINOR } from '../sheets/CurrencySheet';
import { Stepper } from '../Stepper';
import { ActionRow, SettingIcon, SwitchRow } from '../SettingRows';

export function LoggingSection({
  settings,
  changeSettings,
  chooseCurrency,
}: SettingsModel): ReactElement {
  const navigation = useAppNavigation();
  const { formatter } = useEnvironment();
  return (
    <>
      <SectionHeader title="Logging" />
      <CardList>
        <SwitchRow
          icon="sound"
          title="Sound"
          subtitle="A soft clink when you log a cup"
          isOn={settings.soundOn}
          onChange={(soundOn) => changeSettings({ soundOn })}
        />
        <ActionRow
          icon="coins"
          title="Currency symbol"
          subtitle={`Amounts look like ${formatter.formatMoney(SAMPLE_AMOUNT_MINOR)}`}
          value={settings.currencySymbol}
          onPress={chooseCurrency}
        />
        <ActionRow
          icon="reorder"
          title="Tile order"
          subtitle="Arrange the capsules on Today"
          onPress={() => navigation.navigate('TileOrder')}
        />
      </CardList>
    </>
  );
}

export function AlertSection({ settings, changeSettings }: SettingsModel): ReactElement {
  return (
    <>
      <SectionHeader title="Running low" />
      <Column gap="md">
        <CardList>
          <SwitchRow
            icon="bell"
            title="Alerts"
            subtitle="A reminder before you run out"
            isOn={settings.alertsOn}
            onChange={(alertsOn) => changeSettings({ alertsOn })}
          />
          <ListRow
            title="Default alert threshold"
            subtitle="Days of warning for new capsules"
            leading={<SettingIcon icon="calendar" />}
          >
            <Row style={styles.stepper}>
              <Stepper
                label="days of warning"
                value={settings.defaultAlertDays}
                range={ALERT_DAYS_RANGE}
                formatValue={(dayCount) => formatCount(dayCount, 'day')}
                onChange={(defaultAlertDays) => changeSettings({ defaultAlertDays })}
              />
            </Row>
          </ListRow>
        </CardList>
        <PermissionBanner />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ stepper: { marginTop: SPACING.sm } });
