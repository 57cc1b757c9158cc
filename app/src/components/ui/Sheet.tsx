import { t } from '@fmm/core';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View, type ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centred, radius, space, themedStyles, useWidthClass } from '../../theme';
import { IconButton } from './Button';
import { Dense } from './dense';
import { isSecondTap } from './double-tap';
import { FieldScroll } from './FieldScroll';
import { GestureRoot, SwipeDown } from './Gestures';
import { useSheetFeedback } from './sheet-feedback';
import { Row } from './Stack';
import { Heading } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a long list. */
  tall?: boolean;
  /** Takes more of a wide screen, for a picture or a document. */
  wide?: boolean;
}

// Unless told otherwise, iOS turns the app upright for as long as a sheet is open.
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** A sheet and its scrim, filling whatever holds them. */
export function SheetPanel({ title, onClose, children, footer, tall, wide }: SheetProps) {
  const styles = useStyles();
  const { tablet } = useWidthClass();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, tablet && styles.middle, { paddingTop: top }]}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => isSecondTap(event) || onClose()}
      />
      <View
        style={[
          styles.sheet,
          tablet && styles.floating,
          tablet && wide && styles.wide,
          tall && styles.tall,
          { paddingBottom: space.lg + (tablet ? 0 : bottom) },
        ]}
      >
        <SwipeDown onSwipe={onClose}>
          <Row collapsable={false} style={styles.head}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton label={t('Close')} icon="close" onPress={onClose} />
          </Row>
        </SwipeDown>
        {tall ? (
          <View style={[styles.content, styles.title]}>{children}</View>
        ) : (
          <FieldScroll contentContainerStyle={styles.content}>{children}</FieldScroll>
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * Rises from the bottom on a phone, and sits in the middle on wider screens. Render it only while it is open.
 * One that opens over another must be rendered inside it: iOS won't present two side by side.
 */
export function Sheet(props: SheetProps) {
  const feedback = useSheetFeedback();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={ORIENTATIONS}
      onRequestClose={feedback?.backOut ?? props.onClose}
      aria-label={props.title}
    >
      <Dense value={false}>
        <GestureRoot>
          <Covered when={!!feedback?.backOut}>
            <SheetPanel {...props} />
          </Covered>
          {feedback?.content}
        </GestureRoot>
      </Dense>
    </Modal>
  );
}

/** Keeps a screen reader out of what lies under a question. */
export const Covered = ({ when, children }: { when: boolean; children: ReactNode }) => (
  <View collapsable={false} aria-hidden={when || undefined} style={{ flex: 1 }}>
    {children}
  </View>
);

const useStyles = themedStyles(({ card, scrim }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  middle: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: scrim },
  sheet: {
    maxHeight: '90%',
    backgroundColor: card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: { ...centred(520), borderRadius: radius.sheet },
  wide: { width: '92%', maxWidth: 960 },
  tall: { height: '80%' },
  head: { paddingLeft: space.gutter, paddingRight: space.sm, paddingTop: space.md },
  title: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm, gap: space.md },
}));
