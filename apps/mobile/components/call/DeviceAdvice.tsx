import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Panel, Text, TextLink, useAnnounce } from '@/components/ui';
import type { Call } from './use-call';

interface Props {
  call: Call;
  /** It can then be closed, so that a call without a camera still shows the other side. */
  coversPicture?: boolean;
}

/** What is wrong with the microphone or else the camera, what to do, and what still works. */
export function DeviceAdvice({ call, coversPicture }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [closedAdvice, setClosedAdvice] = useState<string>();
  const device = call.devices.microphone.problem ? 'microphone' : 'camera';
  const { problem } = call.devices[device];
  const advice = problem && `${t(`call.${device}.${problem}`)} ${t(`call.${device}.without`)}`;
  useAnnounce(advice);
  if (!advice || advice === closedAdvice) return null;
  return (
    <Panel tone="warning">
      <Text color="warning-text">{advice}</Text>
      {problem !== 'insecure' && (
        <View className="-my-2 flex-row flex-wrap gap-x-4">
          {problem === 'refused' && Platform.OS !== 'web' && (
            <TextLink label={t('call.openSettings')} onPress={() => void openSettings()} />
          )}
          <TextLink label={t('common.retry')} onPress={call.retryDevices} />
          {coversPicture && (
            <TextLink label={t('common.close')} onPress={() => setClosedAdvice(advice)} />
          )}
        </View>
      )}
    </Panel>
  );
}
