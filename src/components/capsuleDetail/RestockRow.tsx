import type { ReactElement } from 'react';

import { formatCount } from '../../domain/labels';
import { useEnvironment, useSheets } from '../../hooks/appContext';
import type { RestockEntry } from '../../services/queries/capsuleDetail';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Text } from '../Text';

export function RestockRow({
  entry,
  capsuleName,
}: {
  entry: RestockEntry;
  capsuleName: string;
}): ReactElement {
  const { restock, podPriceMinor } = entry;
  const { formatter, today } = useEnvironment();
  const { openSheet } = useSheets();
  const changeMinor = entry.podPriceChangeMinor ?? 0;
  const title = `${restock.packs} × ${formatCount(restock.podsPerPack, 'pod')}`;
  const details = `${formatter.formatShortDate(restock.date, today)} · ${formatter.formatMoney(podPriceMinor)} each`;
  const change =
    changeMinor === 0
      ? null
      : `${changeMinor > 0 ? '+' : '−'}${formatter.formatMoney(Math.abs(changeMinor))}`;
  const price = formatter.formatMoney(restock.pricePaidMinor);
  return (
    <ListRow
      title={title}
      value={price}
      label={`Edit restock: ${title}, ${price}, ${details}${change ? `, ${change} per pod since the one before` : ''}`}
      onPress={() => openSheet('restock', { capsuleId: restock.capsuleId, capsuleName, restock })}
    >
      <Row gap="sm" isWrapping>
        <Text variant="bodySmall" color="mutedText">
          {details}
        </Text>
        {change && <Pill text={change} tone={changeMinor > 0 ? 'red' : 'green'} />}
      </Row>
    </ListRow>
  );
}
