import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button';
import { ForWhom } from './ForWhom';
import { ErrorNotice } from './Panel';
import { RevealContext } from './reveal';
import { useIsCramped } from './room';
import { SheetPanel } from './SheetPanel';
import { Modal, Pressable } from './taps';
import { Text } from './Text';
import { GUTTER } from './theme';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: ReactNode;
  /** The subtitle names the patient, so the usual line about a dependant is left out. */
  namesPatient?: boolean;
  leading?: ReactNode;
  /** Keeps it open while something is being saved. */
  locked?: boolean;
  /** Stays in view below the content, however long that is. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Heading({ title, subtitle, namesPatient, leading, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <View className="flex-row items-center gap-3">
      {!isCramped && leading}
      <View className="flex-1">
        <View className="flex-row items-start gap-1">
          <Text variant="title" className="flex-1">
            {title}
          </Text>
          <IconButton
            icon="x"
            color="faint"
            label={t('common.close')}
            onPress={onClose}
            className="-my-2 -mr-2"
          />
        </View>
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
        {!namesPatient && <ForWhom />}
      </View>
    </View>
  );
}

/** The modal around it keeps the focus inside, and hears Escape and Android's back button. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { open, onClose, title, locked, footer, children } = props;
  const insets = useSafeAreaInsets();
  // A modal would stay above the screen that a tapped reminder or a link opens.
  const isFocused = useIsFocused();
  if (!open) return null;
  const bottom = insets.bottom + GUTTER;
  const close = (): void => void (locked || onClose());

  return (
    <RevealContext value={null}>
      <Modal visible={isFocused} transparent aria-label={title} onRequestClose={close}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: '#00000080' }}>
          {/* A browser scrolls what is merely hidden, to show a field that takes the focus. */}
          <View className="w-full max-w-column flex-1 self-center overflow-hidden web:overflow-clip">
            <SheetPanel
              backdrop={
                <Pressable
                  aria-hidden
                  tabIndex={-1}
                  style={StyleSheet.absoluteFill}
                  onPress={close}
                />
              }
              topInset={insets.top + GUTTER}
              locked={locked}
              onClose={onClose}
            >
              <View className="gap-3 px-4" style={{ paddingBottom: footer ? 0 : bottom }}>
                <Heading {...props} onClose={close} />
                {children}
              </View>
            </SheetPanel>
          </View>
          {footer ? (
            <View
              className="w-full max-w-column gap-3 self-center bg-card px-4 pt-3"
              style={{ paddingBottom: bottom }}
            >
              {footer}
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </Modal>
    </RevealContext>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'locked'> {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: unknown;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { children, busy } = props;
  return (
    <Sheet {...props} locked={busy}>
      {typeof children === 'string' ? <Text>{children}</Text> : children}
      <ErrorNotice error={props.error} />
      <Button
        variant={props.destructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        onPress={props.onConfirm}
        busy={busy}
        disabled={props.disabled}
      />
      <Button
        variant="outline"
        label={props.cancelLabel ?? t('common.cancel')}
        onPress={props.onClose}
        disabled={busy}
      />
    </Sheet>
  );
}
