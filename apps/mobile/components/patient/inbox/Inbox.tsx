import type { Notification, NotificationKind } from '@portal/contract';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import {
  Card,
  Chip,
  EmptyState,
  ErrorNotice,
  IconButton,
  IconDisc,
  Panel,
  Screen,
  Text,
  useIsCramped,
  useWhen,
  type IconName,
  type Tone,
} from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useSignal } from '@/lib/signal';
import {
  useMarkAllReadMutation,
  useMarkReadMutation,
  useNotificationsInfiniteQuery,
  useUnreadQuery,
} from '@/store/notifications';
import { useOpenTarget } from './open-target';
import { pushToken } from './PushBridge';

const LOOKS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  reminder: { icon: 'calendar', tone: 'info' },
  result: { icon: 'activity', tone: 'violet' },
  payment: { icon: 'credit-card', tone: 'info' },
  consent: { icon: 'shield', tone: 'good' },
};

export function Inbox(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const query = useNotificationsInfiniteQuery({ query: {} });
  const hasUnread = Boolean(useUnreadQuery().data?.count);
  const [markAllRead, marking] = useMarkAllReadMutation();
  const isDenied = useSignal(pushToken) === null;
  const settings =
    Platform.OS === 'web' ? undefined : { label: t('inbox.openSettings'), onPress: openSettings };

  return (
    <Screen
      tab
      scroll={false}
      title={t('frame.tabs.notifications')}
      actions={
        hasUnread && (
          <IconButton
            icon="check-square"
            color="primary"
            label={t('inbox.markAllRead')}
            onPress={() => markAllRead()}
          />
        )
      }
    >
      <PagedList
        query={query}
        groupOf={({ createdAt }) => when.day(createdAt)}
        renderItem={(notice) => (
          <NoticeCard notice={notice} time={when.date(notice.createdAt, 'time')} />
        )}
        empty={<EmptyState icon="bell" title={t('inbox.empty')} message={t('inbox.emptyHint')} />}
        header={
          (isDenied || marking.isError) && (
            <>
              {isDenied && (
                <Panel tone="info" icon="bell-off" action={settings}>
                  {t('inbox.denied')}
                </Panel>
              )}
              <ErrorNotice error={marking.error} />
            </>
          )
        }
      />
    </Screen>
  );
}

function NoticeCard({ notice, time }: { notice: Notification; time: string }): ReactElement {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const [markRead] = useMarkReadMutation();
  const { icon, tone } = LOOKS[notice.kind];
  const isCramped = useIsCramped();
  function open(): void {
    if (!notice.read) void markRead({ params: { id: notice.id } });
    openTarget(notice);
  }
  return (
    <Card tone={notice.read ? undefined : tone} onPress={open}>
      <View className="flex-row gap-3">
        {!isCramped && <IconDisc icon={icon} tone={tone} />}
        <View className="flex-1 gap-1">
          <Text variant="subtitle">{notice.title}</Text>
          <Text>{notice.body}</Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="caption">{time}</Text>
            {!notice.read && <Chip tone={tone} label={t('inbox.unread')} />}
          </View>
        </View>
      </View>
    </Card>
  );
}
