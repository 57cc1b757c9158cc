import { fileSizeText, isImage, isPdf } from '@fmm/core';
import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useFileAddress } from '../../hooks/attachments/useFileContent';
import { radius, space, themedStyles } from '../../theme';
import type { IconName } from '../../types/look';
import { Grid } from '../ui/Grid';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const NARROWEST_TILE = 132;

export function FileGrid({ children }: { children: ReactNode }) {
  const [columns, setColumns] = useState(2);
  return (
    <View
      onLayout={({ nativeEvent }) => setColumns(Math.max(2, Math.floor(nativeEvent.layout.width / NARROWEST_TILE)))}
    >
      <Grid columns={columns}>{children}</Grid>
    </View>
  );
}

function fileIcon(mime: string): IconName {
  if (isImage(mime)) return 'image-outline';
  return isPdf(mime) || mime.includes('word') ? 'document-text-outline' : 'grid-outline';
}

export interface FileTileProps {
  name: string;
  mime: string;
  sizeBytes: number;
  /** An image's bytes, once they are here. */
  picture?: Uint8Array;
  /** What pressing it does: "Open plan.pdf". */
  action: string;
  onPress: () => void;
  children?: ReactNode;
}

export function FileTile({ name, mime, sizeBytes, picture, action, onPress, children }: FileTileProps) {
  const styles = useStyles();
  const uri = useFileAddress(picture, name, mime);
  return (
    <Tap aria-label={action} onPress={onPress} style={styles.tile}>
      <View style={styles.face}>
        <Icon name={fileIcon(mime)} size={36} tone="blue" />
        {uri && <Image source={{ uri }} style={styles.picture} aria-hidden />}
      </View>
      <Text variant="label" numberOfLines={1}>
        {name}
      </Text>
      <View style={styles.facts}>
        {children}
        <Text variant="small" tone="secondary">
          {fileSizeText(sizeBytes)}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(({ tones, border }) => ({
  tile: { gap: space.xs },
  face: {
    aspectRatio: 4 / 3,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: tones.blue.tint,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  picture: { position: 'absolute', inset: 0 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
}));
