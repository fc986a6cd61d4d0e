import type { Moment } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '@/lib/connection';
import { failureOf } from '@/lib/failure';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { ErrorNotice } from './Panel';
import { RevealContext } from './reveal';
import { Text } from './Text';
import { colors, type Tone } from './theme';
import { useWhen } from './when';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: ReactNode;
  tone?: Tone;
  className?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  className = '',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card className={`py-8 ${className}`}>
      <IconDisc icon={icon} tone={tone} size="large" className="self-center" />
      <Text variant="section" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

export function Loading({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" className="items-center gap-2 py-8">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="caption">{label ?? t('common.loading')}</Text>
    </View>
  );
}

export function UpdatedLabel({ at }: { at: Moment }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon inline name="clock" size={12} color="muted" />
      <Text variant="small">{t('common.updated', { when: when.inline(at) })}</Text>
    </View>
  );
}

/** As much of a query hook's result as the states need. */
export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

interface AwaitingProps<Data> {
  query: Query<Data>;
  /** What to say of a failure, in place of the general title and before its cause. */
  ifFailed?: { title: string; hint: string };
}

/** What stands in for data that has not come. A failure is never shown as an empty list. */
export function Awaiting({ query, ifFailed }: AwaitingProps<unknown>): ReactElement {
  const { t } = useTranslation();
  const failure = failureOf(query.error);
  if (!failure || query.isFetching) return <Loading />;
  return (
    <View role="alert">
      <EmptyState
        icon={failure.code === 'offline' ? 'wifi-off' : 'alert-circle'}
        tone="warning"
        title={ifFailed?.title ?? t('common.notLoaded')}
        message={ifFailed ? `${ifFailed.hint} ${failure.message}` : failure.message}
      >
        <Button
          variant="outline"
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      </EmptyState>
    </View>
  );
}

/** Says how old the data on screen is, and why, once it may be out of date. */
export function Staleness({
  query,
  always,
}: {
  query: Query<unknown>;
  always?: boolean;
}): ReactElement | null {
  const online = useOnline();
  const { error, fulfilledTimeStamp } = query;
  if (online && !error && !always) return null;
  return (
    // A refresh that fails in the background must not scroll away what is being read.
    <RevealContext value={null}>
      {online && <ErrorNotice error={error} onRetry={query.refetch} />}
      {fulfilledTimeStamp ? <UpdatedLabel at={fulfilledTimeStamp} /> : null}
    </RevealContext>
  );
}

/** The server's word that something is not the user's to see outranks a saved copy of it. */
export function shownData<Data>({ currentData, error }: Query<Data>): Data | undefined {
  const code = failureOf(error)?.code;
  return code === 'not_found' || code === 'records_closed' ? undefined : currentData;
}

interface QueryStateProps<Data> extends AwaitingProps<Data> {
  alwaysShowUpdated?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({
  query,
  ifFailed,
  alwaysShowUpdated,
  children,
}: QueryStateProps<Data>): ReactElement {
  const data = shownData(query);
  if (data === undefined) return <Awaiting query={query} ifFailed={ifFailed} />;
  return (
    <>
      <Staleness query={query} always={alwaysShowUpdated} />
      {children(data)}
    </>
  );
}
