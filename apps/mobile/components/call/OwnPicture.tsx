import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { Picture } from './Media';
import type { Call } from './use-call';

interface Props {
  call: Call;
  className: string;
  onTop?: boolean;
}

/** It must not hide its overflow, which would blank the video on Android. */
export function OwnPicture({ call, className, onTop }: Props): ReactElement {
  const { track } = call.devices.camera;
  const mirror = call.choices.facing === 'user';
  return (
    <View className={`items-center justify-center bg-stage-control ${className}`}>
      {track ? (
        <Picture track={track} fit="cover" mirror={mirror} onTop={onTop} testID="own-picture" />
      ) : (
        <Icon name="video-off" size={28} color="stage-text" />
      )}
    </View>
  );
}
