import { assetLabel, t, type Screened } from '@fmm/core';
import { View } from 'react-native';
import { space } from '../../theme';
import { LineRow } from '../transfers/LineRow';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';

const SHOWN_AT_FIRST = 5;

/** The assets of a selection that an action will leave out, each with the reason. */
export function HeldBack({ assets }: { assets: Screened['heldBack'] }) {
  if (assets.length === 0) return null;
  return (
    <View>
      <Text variant="strong" style={{ paddingBottom: space.sm }}>
        {t('{count, plural, one {# asset is} other {# assets are}} left out:', { count: assets.length })}
      </Text>
      <ShortList items={assets} first={SHOWN_AT_FIRST}>
        {({ asset, reason }) => <LineRow key={asset.id} label={assetLabel(asset)} problem={t(reason)} />}
      </ShortList>
    </View>
  );
}
