import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { parseInteger } from '../../domain/inputSchemas';

import type { PhotoField } from '../../hooks/useCapsuleAppearance';
import type { CapsuleControl } from '../../hooks/useCapsuleForm';
import { useTileWidth } from '../../hooks/useLayout';
import { RADII } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { CapsuleTile } from '../CapsuleTile';
import { Card } from '../Card';
import { Column, Row } from '../Layout';

interface AppearanceCardProps {
  control: CapsuleControl;
  photo: PhotoField;
}

/** The live preview of the tile, with the photo buttons beside it. */
export function AppearanceCard({ control, photo }: AppearanceCardProps): ReactElement {
  const width = useTileWidth();
  const [name, color, stock] = useWatch({ control, name: ['name', 'color', 'stock'] });
  const { photoUri, notice, choosePhoto, removePhoto } = photo;
  return (
    <Card style={styles.card}>
      <Row gap="md" isWrapping style={styles.row}>
        <View accessible role="img" aria-label="Tile preview" style={{ width }}>
          <CapsuleTile
            name={name.trim() || 'Capsule'}
            color={color}
            photoUri={photoUri}
            stock={parseInteger(stock, { min: 0, max: 999_999 }) ?? 0}
            hasWarning={false}
          />
        </View>
        <Column gap="sm" style={styles.buttons}>
          <Button
            label="Take photo"
            icon="camera"
            variant="tonal"
            isCompact
            onPress={() => choosePhoto('camera')}
          />
          <Button
            label="Choose photo"
            icon="image"
            variant="tonal"
            isCompact
            onPress={() => choosePhoto('library')}
          />
          {photoUri !== null && (
            <Button label="Remove photo" variant="text" isCompact onPress={removePhoto} />
          )}
        </Column>
      </Row>
      {notice !== null && <Banner icon="info" tone="neutral" message={notice} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero },
  row: { justifyContent: 'center' },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
