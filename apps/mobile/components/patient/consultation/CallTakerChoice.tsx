import { formatPhone, type CallTaker, type CallTakers } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailLine, Option, Text, useRich } from '@/components/ui';
import { useMe } from '@/context/session';

interface LineProps {
  taker: CallTaker | null;
  /** Whether the phone is the other way, rather than the only one. */
  video: boolean;
}

/** Whom the doctor would phone: the user's own number, or somebody else's name. */
export function PhoneLine({ taker, video }: LineProps): ReactElement | null {
  const rich = useRich();
  const me = useMe();
  if (!taker) return null;
  const phone = formatPhone(me.phone).replaceAll(' ', '\u00a0');
  const ownKey = video ? 'call.taker.ifVideoFails' : 'call.taker.number';
  return (
    <DetailLine icon="phone">
      {taker.personId === me.personId
        ? rich(ownKey, { phone })
        : rich('call.taker.other', { name: taker.name })}
    </DetailLine>
  );
}

interface ChoiceProps extends Pick<CallTakers, 'callTakerOptions'> {
  taker: CallTaker | null;
  onChoose(taker: CallTaker): void;
  disabled?: boolean;
}

/** Shown only where there is somebody else to choose. */
export function CallTakerChoice(props: ChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const { callTakerOptions, taker, onChoose, disabled } = props;
  if (callTakerOptions.every(({ personId }) => personId === taker?.personId)) return null;
  const label = t('call.taker.label');
  return (
    <View className="gap-2">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {callTakerOptions.map((option) => (
          <Option
            key={option.personId}
            label={option.name}
            selected={option.personId === taker?.personId}
            disabled={disabled}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
    </View>
  );
}
