import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Icon, IconButton, Modal, Notice, Text } from '@/components/ui';
import { BankFrame, mayOpen } from './BankFrame';

interface Props {
  url: string;
  onClose: () => void;
}

export function BankPage({ url, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('payments.bankPage.title');
  return (
    <Modal animationType="fade" onRequestClose={onClose} aria-label={title}>
      {/* On iOS the web view moves its own fields clear of the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={{ flex: 1 }}
      >
        <SafeAreaProvider>
          <SafeAreaView className="flex-1 bg-card">
            <View className="flex-row items-center gap-2 border-b border-line py-1 pl-4 pr-2">
              <Icon name="lock" size={18} />
              <Text variant="section" heading={1} maxFontSizeMultiplier={1.4} className="flex-1">
                {title}
              </Text>
              <IconButton icon="x" label={t('payments.bankPage.close')} onPress={onClose} />
            </View>
            {mayOpen(url) ? (
              <BankFrame url={url} />
            ) : (
              <Notice className="m-4">{t('payments.bankPage.notSecure')}</Notice>
            )}
          </SafeAreaView>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </Modal>
  );
}
