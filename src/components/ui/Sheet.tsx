import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Platform,
  useWindowDimensions,
  View,
  type Text as NativeText,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { floatingShadow, radii, ThemeScope, useTheme } from '@/theme';

import { SheetSurfaceContext } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  // Screen readers close the sheet with its Close button.
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

/** VoiceOver ignores the siblings of a modal view, and this one is a sibling of the screens. */
function ModalContainer({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

export interface SheetProps {
  visible: boolean;
  /** Called for the Close button, a downward swipe, the backdrop and Android's Back button. */
  onClose: () => void;
  title: string;
  /** Shown before the Close button. */
  headerRight?: ReactNode;
  /** Pinned below the title, such as a search field. */
  header?: ReactNode;
  /** Pinned at the bottom. It requires at most one snap point. */
  footer?: ReactNode;
  /** Heights such as `['45%', '100%']`. Without them the sheet fits its content. */
  snapPoints?: (string | number)[];
  /** Pass false to leave the screen behind the sheet undimmed and interactive. */
  modal?: boolean;
  children?: ReactNode;
}

/** A bottom sheet with scrolling content. Its children are mounted only while it is visible. */
export function Sheet({ visible, ...props }: SheetProps): ReactNode {
  return visible ? <PresentedSheet {...props} /> : null;
}

/** Presents on mount. On unmount the library animates the last rendered content out. */
function PresentedSheet({
  onClose,
  title,
  headerRight,
  header,
  footer,
  snapPoints,
  modal = true,
  children,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<NativeText>(null);
  const [headerHeight, setHeaderHeight] = useState(68);
  const [footerHeight, setFooterHeight] = useState(74 + insets.bottom);

  useEffect(() => {
    const sheet = modalRef.current;
    sheet?.present();
    // Without this, a sheet that is hidden before its first frame would stay in the portal.
    return () => sheet?.dismiss();
  }, []);
  useAndroidBack(onClose);

  /** TalkBack has no modal views, so its focus would stay on the screen behind the sheet. */
  function moveTalkBackFocus(snapIndex: number): void {
    if (Platform.OS !== 'android' || snapIndex < 0 || !titleRef.current) return;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The ref is null once the owner has hidden the sheet, which needs no second notification.
      onDismiss={() => modalRef.current && onClose()}
      onChange={moveTalkBackFocus}
      containerComponent={modal ? ModalContainer : undefined}
      snapPoints={snapPoints}
      enableDynamicSizing={!snapPoints}
      stackBehavior="push"
      topInset={insets.top + 8}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={modal ? Backdrop : undefined}
      backgroundComponent={Background}
      backgroundStyle={{
        ...floatingShadow,
        backgroundColor: colors.card,
        borderRadius: radii.sheet,
      }}
      style={{ marginHorizontal: Math.max(0, (window.width - MAX_SHEET_WIDTH) / 2) }}
    >
      {/* The content renders in a portal, outside the contexts of the sheet's owner. */}
      <ThemeScope scheme={scheme}>
        <SheetSurfaceContext value>
          <View
            role="dialog"
            aria-label={title}
            aria-modal={modal}
            onAccessibilityEscape={onClose}
            className="flex-1 overflow-hidden rounded-t-sheet"
          >
            {/* Header and footer overlay the scroll view, whose content size sets the height. */}
            <View
              className="absolute inset-x-0 top-0 z-10 bg-card pb-2"
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            >
              <View className="mb-1 mt-2 h-1 w-9 self-center rounded-full bg-secondary/40" />
              <View className="flex-row items-center pl-4 pr-2">
                <Text
                  ref={titleRef}
                  role="heading"
                  variant="title2"
                  numberOfLines={2}
                  className="flex-1"
                >
                  {title}
                </Text>
                {headerRight}
                <IconButton
                  icon={X}
                  label={t('actions.close')}
                  color="secondary"
                  onPress={onClose}
                />
              </View>
              {header ? <View className="px-4 pt-1">{header}</View> : null}
            </View>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                className="gap-4 px-4"
                style={{
                  paddingTop: headerHeight,
                  paddingBottom: (footer ? footerHeight : insets.bottom) + 16,
                }}
              >
                {children}
              </View>
            </BottomSheetScrollView>
            {footer ? (
              <View
                className="absolute inset-x-0 bottom-0 gap-2 bg-card px-4 pt-3"
                style={{ paddingBottom: insets.bottom + 12 }}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              >
                {footer}
              </View>
            ) : null}
          </View>
        </SheetSurfaceContext>
      </ThemeScope>
    </BottomSheetModal>
  );
}
