import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '@/components/ui';
import { DoctorHeader } from './DoctorHeader';

/** One of the desk's columns, which scrolls by itself. */
export function Pane({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <ScrollView contentContainerClassName="grow gap-3 p-4" tabIndex={0}>
        {children}
      </ScrollView>
      {footer ? <View className="mx-4 gap-2 border-t border-line pb-4 pt-3">{footer}</View> : null}
    </>
  );
}

interface DeskProps {
  title: string;
  isTalking?: boolean;
  day: ReactNode;
  record?: ReactNode;
  /** The visit, or its call. */
  children: ReactNode;
}

/** The doctor's wide window: the day, the visit and the record side by side. */
export function Desk({ title, isTalking, day, record, children }: DeskProps): ReactElement {
  return (
    <Screen title={title} header={<DoctorHeader isTalking={isTalking} />} scroll={false}>
      <View className="flex-1 flex-row">
        <View className="w-[28%]">{day}</View>
        <View className="flex-1">{children}</View>
        {record ? <View className="w-[30%]">{record}</View> : null}
      </View>
    </Screen>
  );
}
