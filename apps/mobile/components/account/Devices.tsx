import { screens, type Device } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ConfirmSheet,
  GroupLabel,
  QueryState,
  Row,
  Rows,
  Screen,
  Text,
  TextLink,
  useWhen,
} from '@/components/ui';
import { useMe } from '@/context/session';
import { useOnline } from '@/lib/connection';
import { failureOf } from '@/lib/failure';
import {
  ALL_DEVICES,
  useDevicesInfiniteQuery,
  useSignOutDeviceMutation,
  useSignOutOthersMutation,
} from '@/store/devices';
import { itemsOf } from '@/store/endpoints';
import { Help } from './Help';

export function Devices(): ReactElement {
  const { t } = useTranslation();
  const isDoctor = useMe().role === 'doctor';
  const query = useDevicesInfiniteQuery(ALL_DEVICES);
  return (
    <Screen
      title={t('profile.devices')}
      back={isDoctor ? '/doctor' : screens.profile}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(pages) => (
          <DeviceList
            devices={itemsOf(pages)}
            onMore={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
          />
        )}
      </QueryState>
      <GroupLabel>{t('profile.deviceList.help')}</GroupLabel>
      <Rows>
        <Help as="row" />
      </Rows>
    </Screen>
  );
}

function DeviceList({ devices, onMore }: { devices: Device[]; onMore?: () => void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  // The target outlasts the question, so that a closing sheet keeps its words.
  const [question, setQuestion] = useState<{ open: boolean; device?: Device }>({ open: false });
  const others = devices.filter(({ current }) => !current);
  return (
    <>
      <Rows>
        {[...devices.filter(({ current }) => current), ...others].map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            onSignOut={() => setQuestion({ open: true, device })}
          />
        ))}
      </Rows>
      {onMore && <Button variant="plain" label={t('profile.deviceList.more')} onPress={onMore} />}
      {others.length > 0 ? (
        <Button
          variant="softDanger"
          label={t('profile.deviceList.signOutOthers')}
          disabled={!online}
          onPress={() => setQuestion({ open: true })}
        />
      ) : (
        <Text variant="caption">{t('profile.deviceList.noOthers')}</Text>
      )}
      <SignOutSheet {...question} onClose={() => setQuestion({ ...question, open: false })} />
    </>
  );
}

function DeviceRow({ device, onSignOut }: { device: Device; onSignOut: () => void }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const online = useOnline();
  const name = t(`profile.deviceList.kinds.${device.kind}`);
  const since = when.zoned(
    t('profile.deviceList.signedIn', { when: when.inline(device.signedInAt) }),
  );
  return (
    <Row
      icon={device.kind === 'browser' ? 'monitor' : 'smartphone'}
      tone={device.current ? 'good' : 'neutral'}
      title={name}
      subtitle={device.identified ? since : `${since}\n${t('profile.deviceList.unidentified')}`}
      trailing={
        device.current ? (
          <Chip tone="good" icon="check" label={t('profile.deviceList.current')} />
        ) : (
          <TextLink
            label={t('profile.deviceList.signOut')}
            accessibilityLabel={`${t('profile.deviceList.signOut')}: ${name}, ${since}`}
            disabled={!online}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}

interface SignOutSheetProps {
  open: boolean;
  /** Left out for all the others. */
  device?: Device;
  onClose: () => void;
}

function SignOutSheet({ open, device, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [signOutOne, one] = useSignOutDeviceMutation();
  const [signOutOthers, others] = useSignOutOthersMutation();
  const { isLoading, error, reset } = device ? one : others;

  function close(): void {
    reset();
    onClose();
  }
  async function confirm(): Promise<void> {
    const outcome = await (device ? signOutOne({ params: { id: device.id } }) : signOutOthers());
    // A device that is not found has been signed out already.
    if (!outcome.error || failureOf(outcome.error).code === 'not_found') close();
  }

  return (
    <ConfirmSheet
      destructive
      open={open}
      onClose={close}
      title={
        device
          ? t('profile.deviceList.askOne', { device: t(`profile.deviceList.kinds.${device.kind}`) })
          : t('profile.deviceList.askOthers')
      }
      confirmLabel={t('profile.deviceList.signOut')}
      onConfirm={() => void confirm()}
      busy={isLoading}
      disabled={!online}
      error={error}
    >
      {t('profile.deviceList.consequence')}
    </ConfirmSheet>
  );
}
