import { SECOND_MS } from '@portal/contract';
import type { ParseKeys } from 'i18next';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, Beside, Chip, ErrorNotice, Icon, Panel, Text, useAnnounce } from '@/components/ui';
import { Controls } from './Controls';
import { DeviceAdvice } from './DeviceAdvice';
import { Picture, Sound } from './Media';
import { OwnPicture } from './OwnPicture';
import { isSoundOnly } from './start-call';
import type { Call } from './use-call';

interface Props {
  call: Call;
  /** Who is on the other side. */
  name: string;
  /** Heads the call in the name's place. */
  title?: string;
  /** A button beside the name. */
  action?: ReactNode;
  /** Further controls, ending with the one that hangs up. */
  children: ReactNode;
}

/** Why there is no picture of the other side, or null while there is one. */
function absenceOf(call: Call): ParseKeys | null {
  if (call.phase === 'waiting') return 'call.stage.waiting';
  if (call.phase === 'reconnecting') return 'call.stage.reconnecting';
  if (call.phase !== 'connected') return 'call.stage.connecting';
  if (isSoundOnly(call)) return 'call.soundOnly';
  const video = call.state.room?.peer?.signal?.video ?? 'off';
  return video === 'on' ? null : `call.stage.${video}`;
}

/** The call itself: the other side's picture, one's own in a corner, and the controls. */
export function CallStage({ call, name, title = name, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { remote, state, phase } = call;
  const absence = absenceOf(call);
  const isPeerMuted = phase === 'connected' && state.room?.peer?.signal?.muted;
  useAnnounce(t(absence ?? 'call.stage.connected'));

  return (
    <View className="flex-1">
      <View className="gap-1 px-4 py-3">
        <Beside room={112} trailing={action}>
          <Text variant="section" color="white" heading={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </Beside>
        <Assurance since={state.link?.since} />
      </View>
      <View className="flex-1 items-center justify-center">
        {remote.audio && <Sound track={remote.audio} />}
        {remote.video && !absence && (
          // A doctor must see all that the patient shows.
          <Picture
            track={remote.video}
            fit={state.side === 'doctor' ? 'contain' : 'cover'}
            testID="remote-picture"
          />
        )}
        {absence && (
          <View className="items-center gap-3 px-6">
            <Avatar name={name} size="large" tone="info" />
            <Text variant="lead" color="white" className="text-center">
              {t(absence)}
            </Text>
          </View>
        )}
        <OwnPicture
          onTop
          call={call}
          className="absolute right-4 top-3 h-32 w-24 rounded-panel border-2 border-white"
        />
        {/* With large text, advice can be taller than the picture. */}
        <ScrollView
          className="absolute inset-x-0 bottom-0 max-h-full"
          contentContainerClassName="gap-2 px-4 pb-3"
        >
          {isPeerMuted && (
            <Chip icon="mic-off" label={t('call.stage.muted')} className="self-center" />
          )}
          <DeviceAdvice call={call} coversPicture />
          <LinkAdvice call={call} />
          {phase !== 'connected' && <ErrorNotice error={state.failure} />}
        </ScrollView>
      </View>
      <Controls call={call}>{children}</Controls>
    </View>
  );
}

function Assurance({ since }: { since: number | null | undefined }): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  const seconds = since ? Math.max(0, Math.floor((now - since) / SECOND_MS)) : 0;
  const elapsed = [Math.floor(seconds / 60), seconds % 60].map((n) => String(n).padStart(2, '0'));
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="lock" size={12} color="stage-text" />
      <Text variant="caption" color="stage-text" maxFontSizeMultiplier={1.4}>
        {t('call.stage.encrypted') + (since ? ` · ${elapsed.join(':')}` : '')}
      </Text>
    </View>
  );
}

function LinkAdvice({ call }: { call: Call }): ReactElement | null {
  const { t } = useTranslation();
  const { soundOnly } = call.choices;
  if (!soundOnly && (!call.weak || isSoundOnly(call))) return null;
  const action = {
    label: t(soundOnly ? 'call.videoAgain' : 'call.soundOnly'),
    onPress: () => call.choose({ soundOnly: !soundOnly }),
  };
  return (
    <Panel tone="warning" icon="wifi" action={action}>
      {t(soundOnly ? 'call.picturesOff' : 'call.weak')}
    </Panel>
  );
}
