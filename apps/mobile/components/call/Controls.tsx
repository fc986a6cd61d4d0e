import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Pressable, Text, useLabelScale, type IconName } from '@/components/ui';
import { hasSpeakerChoice } from '@/lib/call-audio';
import { isSoundOnly } from './start-call';
import type { Call } from './use-call';

const DISCS = { plain: 'bg-stage-control', lit: 'bg-white', danger: 'bg-danger' };

interface ControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a switch. */
  checked?: boolean;
  look?: keyof typeof DISCS;
  disabled?: boolean;
}

export function Control(props: ControlProps): ReactElement {
  const { icon, label, checked, look = 'plain', disabled } = props;
  const maxScale = useLabelScale();
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => props.onPress()}
      className={`min-w-14 items-center gap-1 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className={`h-14 w-14 items-center justify-center rounded-full ${DISCS[look]}`}>
        <Icon name={icon} size={22} color={look === 'lit' ? 'stage' : 'white'} />
      </View>
      <Text variant="small" color="white" maxFontSizeMultiplier={maxScale}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The switches of the caller's own devices, followed by whatever else the screen offers. */
export function Controls({ call, children }: { call: Call; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { choices, devices, choose } = call;
  const showsPicture = choices.camera && !isSoundOnly(call) && !devices.camera.problem;
  const otherFacing = choices.facing === 'user' ? 'environment' : 'user';
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-2 px-1 py-3">
      <Control
        icon={choices.muted ? 'mic-off' : 'mic'}
        label={t('call.controls.mute')}
        checked={choices.muted}
        look={choices.muted ? 'lit' : 'plain'}
        disabled={Boolean(devices.microphone.problem)}
        onPress={() => choose({ muted: !choices.muted })}
      />
      <Control
        icon={showsPicture ? 'video' : 'video-off'}
        label={t('call.controls.camera')}
        checked={showsPicture}
        look={showsPicture ? 'plain' : 'lit'}
        disabled={Boolean(devices.camera.problem) || isSoundOnly(call)}
        onPress={() => choose({ camera: !choices.camera })}
      />
      {call.state.side === 'patient' && (
        <Control
          icon="refresh-cw"
          label={t('call.controls.flip')}
          disabled={!choices.camera || isSoundOnly(call)}
          onPress={() => choose({ facing: otherFacing })}
        />
      )}
      {hasSpeakerChoice && (
        <Control
          icon={choices.loudspeaker ? 'volume-2' : 'volume-1'}
          label={t('call.controls.speaker')}
          checked={choices.loudspeaker}
          onPress={() => choose({ loudspeaker: !choices.loudspeaker })}
        />
      )}
      {children}
    </View>
  );
}
