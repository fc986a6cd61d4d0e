import { screens } from '@portal/contract';
import { router, type Href } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadLaterParts } from '@/lib/later';
import { Beside } from './Beside';
import { IconButton } from './Button';
import { ForWhom } from './ForWhom';
import { usePull } from './refresh';
import { RevealContext, useRevealer } from './reveal';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  hideTitle?: boolean;
  /** An address is where Back leads when the screen was opened by a link. */
  back?: boolean | Href | (() => void);
  actions?: ReactNode;
  /** Takes the bar's place; null leaves none. */
  header?: ReactNode;
  /** A tab's first screen has no Back, and the tab bar below it. */
  tab?: boolean;
  footer?: ReactNode;
  plainFooter?: boolean;
  /** False for content that scrolls by itself. */
  scroll?: boolean;
  /** Keeps the newest content in view, as in a chat. */
  followEnd?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

function goBack(back: ScreenProps['back']): void {
  if (typeof back === 'function') back();
  else if (router.canGoBack()) router.back();
  else router.replace(typeof back === 'boolean' || !back ? screens.home : back);
}

function Bar({ title, hideTitle, tab, back = !tab, actions }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-line bg-card px-4 py-1">
      {back && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => goBack(back)}
          className="-ml-2.5"
        />
      )}
      <Beside room={80} trailing={actions} className="flex-1">
        {!hideTitle && (
          <Text variant={back ? 'section' : 'title'} heading={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        <ForWhom />
      </Beside>
    </View>
  );
}

export function Screen(props: ScreenProps): ReactElement {
  const { header, tab, footer, scroll = true, onRefresh, children } = props;
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const pull = usePull(onRefresh);
  const scroller = useRef<ScrollView>(null);
  const { reveal, content, handlers } = useRevealer(scroller);
  const bottom = tab ? 0 : insets.bottom;
  useEffect(() => void loadLaterParts(), []);

  return (
    // The frame starts below the offline banner, which the keyboard's position knows nothing of.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={{ flex: 1 }}>
      <View role="main" aria-label={props.title} className="flex-1 bg-page">
        <View className={header === null ? '' : 'bg-card'} style={{ paddingTop: insets.top }}>
          {header === undefined ? <Bar {...props} /> : header}
        </View>
        {scroll ? (
          <ScrollView
            ref={scroller}
            {...handlers}
            // A keyboard can scroll only what it can focus.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
            refreshControl={onRefresh && <RefreshControl {...pull} />}
            onContentSizeChange={() => props.followEnd && scroller.current?.scrollToEnd()}
          >
            <View
              ref={content}
              className="grow gap-3 p-4"
              style={{ marginBottom: footer ? 0 : bottom }}
            >
              <RevealContext value={props.followEnd ? null : reveal}>{children}</RevealContext>
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1" style={{ marginBottom: footer ? 0 : bottom }}>
            {children}
          </View>
        )}
        {footer ? (
          <View
            className={props.plainFooter ? '' : 'border-t border-line bg-card'}
            style={{ paddingBottom: bottom }}
          >
            <View className="gap-2 px-4 py-3">{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
