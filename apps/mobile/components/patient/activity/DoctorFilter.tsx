import type { AccessLogEntry } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Option, Sheet } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useConsentsQuery } from '@/store/consents';

interface DoctorFilterProps {
  /** The lines loaded so far. Their doctors are offered, with those on the Consents list. */
  entries: AccessLogEntry[];
  value: string | undefined;
  onChange: (doctorId: string | undefined) => void;
}

export function DoctorFilter({ entries, value, onChange }: DoctorFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { personId } = useProfile();
  const listed = useConsentsQuery({ query: { personId } }).currentData?.items ?? [];
  const [open, setOpen] = useState(false);
  const named = [...entries.map((entry) => ({ ...entry, name: entry.granteeName })), ...listed];
  const doctors = named.flatMap(({ granteeType, granteeId, name }) =>
    granteeType === 'doctor' && granteeId && name ? [[granteeId, name] as const] : [],
  );
  const names = new Map<string | undefined, string>([
    [undefined, t('consent.activity.everybody')],
    ...doctors,
  ]);
  const hasChoice = names.size > 2 || value !== undefined;
  if (!hasChoice) return null;

  function choose(doctorId: string | undefined): void {
    setOpen(false);
    onChange(doctorId);
  }

  const title = t('consent.activity.filter');
  return (
    <>
      <Button
        variant="outline"
        icon="filter"
        trailingIcon="chevron-down"
        label={t('consent.actions.named', { action: title, name: names.get(value) })}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title} className="gap-2">
          {[...names].map(([id, name]) => (
            <Option
              key={id ?? ''}
              label={name}
              selected={id === value}
              onPress={() => choose(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
