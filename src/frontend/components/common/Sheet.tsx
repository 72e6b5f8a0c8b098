import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, frame, gap, motion, palette } from '@/frontend/theme';
import { DiscardQuestion } from './DiscardQuestion';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Set while it holds unsaved text: closing then asks first. */
  dirty?: boolean;
  children: ReactNode;
}

const slide = { duration: motion.normal };

// The library's own handle and background call themselves sliders, in English.
function Grip(): ReactElement {
  return <View style={styles.grip} />;
}

function OpenSheet({ title, onClose, dirty, children }: Omit<SheetProps, 'open'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const requestClose = (): void => (dirty ? setAsking(!asking) : onClose());

  // The modal keeps focus inside, and turns Escape and Android's back button into a request.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <View
          aria-hidden
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={requestClose}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.column}>
          <View pointerEvents="box-none" style={styles.fill}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={slide}
              backgroundComponent={null}
              handleComponent={Grip}
              enablePanDownToClose={!dirty}
              enableContentPanningGesture={false}
              enableOverDrag={false}
              // Otherwise its frame clips, and a browser scrolls that frame to reach the focus.
              detached
              topInset={insets.top + gap.lg}
              onClose={onClose}
              style={styles.sheet}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + gap.lg }]}>
                  <View style={styles.heading}>
                    <Txt heading={2} size="title" style={styles.fill}>
                      {asking ? t('common.discard.title') : title}
                    </Txt>
                    <IconButton
                      icon={X}
                      label={t('common.close')}
                      onPress={requestClose}
                      style={styles.close}
                    />
                  </View>
                  {asking && (
                    <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} />
                  )}
                  <View style={[styles.body, asking && styles.hidden]}>{children}</View>
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Brings in reanimated and gesture-handler, so screens shown before sign-in must not import it. */
export function Sheet({ open, ...sheet }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...sheet} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  column: { flex: 1, width: '100%', maxWidth: frame.column, alignSelf: 'center' },
  sheet: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.sheet,
  },
  grip: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginVertical: gap.row,
    borderRadius: corner.round,
    backgroundColor: palette.outline,
  },
  content: { gap: gap.sm, paddingHorizontal: gap.lg, paddingTop: gap.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  close: { marginRight: -gap.sm },
  body: { gap: gap.row },
  hidden: { display: 'none' },
});
