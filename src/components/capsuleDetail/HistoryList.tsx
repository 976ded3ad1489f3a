import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { History } from '../../hooks/useHistory';
import type { CapsuleSummary } from '../../services/queries/capsules';
import { SPACING } from '../../theme/tokens';
import { CapsuleThumbnail } from '../CapsuleThumbnail';
import { CardSegment } from '../Card';
import { StackHeader } from '../Headers';
import { Row } from '../Layout';
import { EmptyNote } from '../Note';
import { ListScreen } from '../Screen';
import { Text } from '../Text';

interface HistoryListProps<Item> {
  title: string;
  history: History<Item>;
  getKey: (item: Item) => string;
  renderRow: (item: Item, capsule: CapsuleSummary) => ReactElement;
}

/** A capsule's cups or restocks, loaded a page at a time as the list scrolls. */
export function HistoryList<Item>({
  title,
  history,
  getKey,
  renderRow,
}: HistoryListProps<Item>): ReactElement {
  const { capsule, items, loadMore } = history;
  return (
    <ListScreen
      testID="history-list"
      header={<StackHeader title={title} />}
      data={items}
      keyExtractor={getKey}
      onEndReached={loadMore}
      ListHeaderComponent={
        capsule && (
          <Row style={styles.capsule}>
            <CapsuleThumbnail capsule={capsule} />
            <Text variant="titleMedium">{capsule.name}</Text>
          </Row>
        )
      }
      ListEmptyComponent={<EmptyNote text="Nothing here yet." />}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={items.length}>
          {capsule && renderRow(item, capsule)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ capsule: { marginBottom: SPACING.lg } });
