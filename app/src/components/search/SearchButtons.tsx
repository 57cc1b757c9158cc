import { t } from '@fmm/core';
import { useContext } from 'react';
import { OpenSearch } from '../../context/SearchContext';
import { SEARCH_SHORTCUT } from '../../hooks/search/useSearchShortcut';
import { MENU_LINE, radius, space, themedStyles, useWidthClass } from '../../theme';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** The way into the one search where there is no rail. */
export function SearchIcon({ onGradient }: { onGradient?: boolean }) {
  const open = useContext(OpenSearch);
  if (useWidthClass().rail || !open) return null;
  return <IconButton label={t('Find anything')} icon="search" onGradient={onGradient} onPress={open} />;
}

export function RailSearch() {
  const styles = useStyles();
  const open = useContext(OpenSearch);
  return (
    <Tap aria-keyshortcuts="Control+K Meta+K /" onPress={open} style={styles.field}>
      <Icon name="search" size={18} tone="onSolid" />
      <Text variant="small" tone="onSolid" style={styles.label}>
        {t('Find anything')}
      </Text>
      <Text variant="caption" tone="onSolid" aria-hidden>
        {SEARCH_SHORTCUT}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(({ glass, smoke }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: MENU_LINE + space.xs,
    paddingHorizontal: space.md,
    backgroundColor: smoke,
    borderColor: glass,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flex: 1, minWidth: 0 },
}));
