import { ALL_PARTS, canHoldPrivate, scopeOf, type RecordPart, type Scope } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Notice, SwitchRow, TextLink, useIsCramped } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { usePrivateEntriesQuery } from '@/store/consents';

const MARKS = {
  allergies: { icon: 'alert-circle', tone: 'danger' },
  diagnoses: { icon: 'clipboard', tone: 'info' },
  recentVisits: { icon: 'calendar', tone: 'info' },
  complaint: { icon: 'message-circle', tone: 'info' },
} as const satisfies Record<RecordPart, unknown>;

interface ScopeSwitchesProps {
  scope: Scope;
  onChange: (scope: Scope) => void;
  /** Private entries never reach a doctor through a facility. */
  forFacility?: boolean;
  /** Leaves out the link to Private entries, since opening that screen would hang up. */
  inCall?: boolean;
}

export function ScopeSwitches(props: ScopeSwitchesProps): ReactElement {
  const { scope, onChange, forFacility, inCall } = props;
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const isPatient = useProfile().relation === 'self';
  const entries = usePrivateEntriesQuery({ query: {} }, { skip: !isPatient }).currentData?.items;
  const [hadAllergies] = useState(scope.parts.includes('allergies'));
  const { parts, includePrivate } = scope;

  function toggle(part: RecordPart, shared: boolean): void {
    const others = parts.filter((other) => other !== part);
    onChange(scopeOf(shared ? [...others, part] : others, includePrivate));
  }

  function hintFor(part: RecordPart): string {
    if (!parts.includes(part)) return t('record.withheld');
    const diagnoses = entries?.filter(({ kind, resolved }) => kind === 'diagnosis' && !resolved);
    const hidden = includePrivate ? 0 : (diagnoses?.filter((entry) => entry.private).length ?? 0);
    return part === 'diagnoses' && diagnoses && hidden > 0
      ? t('sharing.shownAndPrivate', { shown: diagnoses.length - hidden, hidden })
      : t(`sharing.hints.${part}`);
  }

  return (
    <View>
      {ALL_PARTS.map((part) => (
        <SwitchRow
          key={part}
          {...MARKS[part]}
          title={t(`record.${part}`)}
          subtitle={hintFor(part)}
          value={parts.includes(part)}
          onChange={(shared) => toggle(part, shared)}
        />
      ))}
      {hadAllergies && !parts.includes('allergies') && (
        <Notice tone="warning" className="my-1.5">
          {t('sharing.allergyWarning')}
        </Notice>
      )}
      {isPatient && (
        <>
          <Divider className="my-1.5" />
          {!forFacility && (
            <SwitchRow
              icon="eye-off"
              title={t('sharing.includePrivate')}
              value={includePrivate}
              disabled={!canHoldPrivate(parts)}
              onChange={(included) => onChange(scopeOf(parts, included))}
            />
          )}
          {!inCall && (
            <TextLink
              label={t('sharing.choosePrivate')}
              className={forFacility || isCramped ? 'self-start' : '-mb-1 -mt-3 ml-14 self-start'}
              onPress={() => router.push('/consents/private')}
            />
          )}
        </>
      )}
    </View>
  );
}
