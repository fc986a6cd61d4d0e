import { fullName } from '@portal/contract';
import { useNavigationState, useRoute, type NavigationState } from '@react-navigation/native';
import { Fragment, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DependantName, EmptyState, Screen } from '@/components/ui';
import { asProfile, ProfileContext, useProfile, useSetPersonParam } from '@/context/profile';

function personParam({ params }: { params?: object }): string | undefined {
  return (params as { personId?: string } | undefined)?.personId;
}

/** The person named by this screen's address, or by the nearest screen that led to it. */
function inheritedPerson({ routes }: NavigationState, key: string): string | undefined {
  const upToHere = routes.slice(0, routes.findIndex((route) => route.key === key) + 1);
  const tabs = upToHere.findLastIndex(({ name }) => name === '(tabs)');
  return upToHere
    .slice(tabs + 1)
    .map(personParam)
    .findLast(Boolean);
}

/**
 * A screen about one person, whom it names. That is the open profile, unless this screen or one
 * that led to it calls `useActFor`. The tabs keep their profile either way.
 */
export function PersonScreen({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const opened = useProfile();
  const route = useRoute();
  const setParam = useSetPersonParam();
  const personId = useNavigationState((state) => inheritedPerson(state, route.key));

  // In the address, the person outlasts a reload of the web app.
  const isInAddress = personParam(route) === personId;
  useEffect(() => {
    if (personId && !isInAddress) setParam(personId);
  }, [personId, isInAddress, setParam]);

  const profile = useMemo(() => {
    if (!personId) return opened;
    return asProfile(opened.profiles, personId, (other) => {
      opened.open(other);
      setParam(other);
    });
  }, [opened, personId, setParam]);

  // Falling back to the open profile would act for the wrong person.
  if (!profile) {
    return (
      <Screen title={t('frame.appName')}>
        <EmptyState icon="users" title={t('frame.notYourDependant')} />
      </Screen>
    );
  }
  return (
    <ProfileContext value={profile}>
      <DependantName value={profile.relation === 'self' ? null : fullName(profile.person)}>
        <Fragment key={profile.personId}>{children}</Fragment>
      </DependantName>
    </ProfileContext>
  );
}
