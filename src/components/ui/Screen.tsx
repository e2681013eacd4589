import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { TabScreenContext, useBottomClearance } from './TabBar';
import { Text } from './Text';

/** Goes back, or to the map when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  headerRight?: ReactNode;
  onBack?: () => void;
  /** Pinned below the content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Pass false when the content is a list; pad the list's end with `useBottomClearance`. */
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of a screen: a large title on a tab, a back button everywhere else. */
export function Screen({
  title,
  headerRight,
  onBack = goBack,
  footer,
  scroll = true,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTabScreen = use(TabScreenContext);
  const bottomClearance = useBottomClearance();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        className={`min-h-14 flex-row items-center gap-1 pr-3 ${isTabScreen ? 'pb-1 pl-4 pt-3' : 'pl-1'}`}
      >
        {!isTabScreen && (
          <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onBack} size={48} />
        )}
        <Text
          role="heading"
          variant={isTabScreen ? 'title1' : 'title3'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {title}
        </Text>
        {headerRight}
      </View>
      {/* The keyboard covers the footer's bottom clearance, so the offset cancels it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomClearance : 0}
        style={{ flex: 1 }}
      >
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerClassName="grow"
          >
            <View
              className="grow gap-6 px-4 pt-2"
              style={{ paddingBottom: (footer ? 0 : bottomClearance) + 16 }}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="gap-2 px-4 pt-3" style={{ paddingBottom: bottomClearance + 12 }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
