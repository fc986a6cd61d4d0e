import { formatPhone, type BookingTerms, type CallTaker } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallTakerChoice } from '@/components/patient/consultation/CallTakerChoice';
import { useMe } from '@/context/session';
import { TermRow } from './TermRow';

interface Props {
  terms: BookingTerms;
  chosen: CallTaker | undefined;
  /** Left out where the visit has its choice already: in a move, or after a try to book. */
  onChoose?: (taker: CallTaker) => void;
}

/** How a consultation is held, and who takes its call where that is not simply the user. */
export function CallRows({ terms, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [choosing, setChoosing] = useState(false);
  const { video, callTakerOptions } = terms;
  const taker = chosen ?? terms.callTaker;
  const isOwn = taker?.personId === me.personId;
  const hasOthers = callTakerOptions.length > 1;
  const phone = isOwn
    ? t(video ? 'booking.confirm.orByPhoneOn' : 'booking.confirm.callsNumber', {
        phone: formatPhone(me.phone),
      })
    : video && t('booking.confirm.orByPhone');

  return (
    <>
      <TermRow
        icon={video ? 'video' : 'phone-call'}
        title={t(video ? 'booking.confirm.byVideo' : 'booking.confirm.byPhone')}
        detail={phone || undefined}
      />
      {taker && (hasOthers || !isOwn) && (
        <TermRow
          icon="user"
          title={t('booking.confirm.takesCall', { name: taker.name })}
          onChange={onChoose && hasOthers && !choosing ? () => setChoosing(true) : undefined}
        />
      )}
      {choosing && onChoose && (
        <View className="py-2">
          <CallTakerChoice callTakerOptions={callTakerOptions} taker={taker} onChoose={onChoose} />
        </View>
      )}
    </>
  );
}
