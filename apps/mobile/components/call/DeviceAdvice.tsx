import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Panel, Text, TextLink, useAnnounce } from '@/components/ui';
import type { Call } from './use-call';

/** What is wrong with the microphone or else the camera, what to do, and what still works. */
export function DeviceAdvice({ call }: { call: Call }): ReactElement | null {
  const { t } = useTranslation();
  const device = call.devices.microphone.problem ? 'microphone' : 'camera';
  const { problem } = call.devices[device];
  const advice = problem && `${t(`call.${device}.${problem}`)} ${t(`call.${device}.without`)}`;
  useAnnounce(advice);
  if (!advice) return null;
  return (
    <Panel tone="warning">
      <Text color="warning-text">{advice}</Text>
      {problem !== 'insecure' && (
        <View className="-my-2 flex-row flex-wrap gap-x-4">
          {problem === 'refused' && Platform.OS !== 'web' && (
            <TextLink label={t('call.openSettings')} onPress={() => void openSettings()} />
          )}
          <TextLink label={t('common.retry')} onPress={call.retryDevices} />
        </View>
      )}
    </Panel>
  );
}
