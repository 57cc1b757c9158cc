import { t } from '@fmm/core';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNav } from '../../hooks/useNav';
import { space, TARGET, useWidthClass } from '../../theme';
import type { Action, IconName, Optional } from '../../types/look';
import { present } from '../../utils/lists';
import { SearchIcon } from '../search/SearchButtons';
import { Button, IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';

export type Tool = Action & { icon: IconName };

/** Set while a detail is shown beside its list. Calling it closes the pane. */
export const ClosePane = createContext<(() => void) | null>(null);

/** Leaves a detail, whether it is a screen or a pane: after deleting its record, for instance. */
export function useLeave(): () => void {
  const nav = useNav();
  return useContext(ClosePane) ?? (() => (nav.canGoBack() ? nav.goBack() : nav.replace('Home')));
}

interface TopBarProps {
  tools?: Optional<Tool>;
  onGradient?: boolean;
  /** Too narrow for labelled tools, whatever the window's width. */
  narrow?: boolean;
  /** A title, beside the rail. It takes the place of the way Home, which the rail has. */
  children?: ReactNode;
}

export function TopBar({ tools, onGradient, narrow, children }: TopBarProps) {
  const nav = useNav();
  const leave = useLeave();
  const inPane = useContext(ClosePane) !== null;
  const labelled = useWidthClass().tablet && !onGradient && !narrow;
  return (
    <Row gap={onGradient ? 'sm' : 'xs'} style={{ paddingVertical: space.sm, marginHorizontal: onGradient ? 0 : -10 }}>
      <IconButton
        label={inPane ? t('Close details') : t('Back')}
        icon={inPane ? 'close' : 'arrow-back'}
        onPress={leave}
        onGradient={onGradient}
      />
      {!inPane && !children && (
        <IconButton label={t('Home')} icon="home-outline" onPress={() => nav.popTo('Home')} onGradient={onGradient} />
      )}
      {!inPane && <SearchIcon onGradient={onGradient} />}
      {children ?? <View style={{ flex: 1 }} />}
      <Row wrap gap={onGradient ? 'sm' : 'xs'} style={{ flexShrink: 1, justifyContent: 'flex-end' }}>
        {present(tools).map((tool) =>
          labelled ? (
            <Button key={tool.label} kind="quiet" {...tool} style={tool.kind === 'primary' && styles.primary} />
          ) : (
            <IconButton key={tool.label} {...tool} onGradient={onGradient} />
          ),
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ primary: { minHeight: TARGET, marginHorizontal: 10 } });
