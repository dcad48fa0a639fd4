import { LANGUAGES, LOCALES } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useLeaveFacility } from '@/hooks/data/useOwnAccount';
import { useChangeLanguage } from '@/hooks/useLanguage';
import { useText } from '@/hooks/useText';
import { staffGender } from '@/services/records/people';
import { confirm, ScreenFrame, Row, RowGroup, Section, Segments } from '../kit';
import { useAction } from '../shell/useAction';
import { CreditsRow } from './Credits';
import { DeleteAccountRow } from './DeleteAccount';
import { Notifications } from './Notifications';
import { ProfileSheet } from './ProfileSheet';
import { SignOutRow } from './SignOut';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGES[value].name }));

function FacilityRows() {
  const { t } = useText();
  const directory = useDirectory();
  const { facility, teacher } = directory;
  const archive = <Row icon="archive" title={t('admin.archive')} onPress={() => router.push('/archive')} />;
  if (!teacher.isAdmin) return <RowGroup>{archive}</RowGroup>;
  const teachers = t('admin.teachers', { about: staffGender(directory) });
  return (
    <RowGroup>
      <Row icon="activity" title={t('admin.today')} onPress={() => router.push('/today')} />
      <Row
        icon="layers"
        title={t('admin.levelSetup')}
        detail={t('admin.levelSetupLine')}
        onPress={() => router.push('/levels')}
      />
      <Row
        icon="sliders"
        title={t('admin.facility')}
        detail={t(`facility.${facility.type}`)}
        onPress={() => router.push('/facility')}
      />
      <Row icon="users" title={teachers} onPress={() => router.push('/teachers')} />
      <Row icon="map-pin" title={t('admin.branches')} onPress={() => router.push('/branches')} />
      <Row icon="sun" title={t('admin.holidays')} onPress={() => router.push('/holidays')} />
      {archive}
    </RowGroup>
  );
}

export function SettingsScreen() {
  const { t, locale, format } = useText();
  const { teacher, facility } = useDirectory();
  const changeLanguage = useChangeLanguage();
  const [editing, setEditing] = useState(false);
  const leave = useAction(useLeaveFacility());

  async function askToLeave() {
    const text = t('settings.leaveText', { name: facility.name });
    if (await confirm(t('settings.leave'), text, t('settings.leave'), 'danger')) leave.mutate();
  }

  const role = t(teacher.isAdmin ? 'settings.admin' : 'settings.teacher', { about: teacher.gender });
  return (
    <ScreenFrame kind="tab" title={t('settings.title')}>
      <RowGroup>
        <Row
          icon="user"
          title={teacher.name}
          detail={format.line(role, teacher.email)}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      <Section title={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={(next) => void changeLanguage(next)}
        />
      </Section>
      <Notifications />
      <Section title={facility.name}>
        <FacilityRows />
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          <SignOutRow />
          <Row danger icon="user-minus" title={t('settings.leave')} onPress={() => void askToLeave()} />
          <DeleteAccountRow />
        </RowGroup>
      </Section>
      <RowGroup>
        <CreditsRow />
      </RowGroup>
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </ScreenFrame>
  );
}
