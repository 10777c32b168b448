import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordMissing } from '@/features/directory';
import { useOpenedRecord } from '@/store';
import { MemberForm } from '../components/MemberForm';

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useOpenedRecord('members', id);
  if (!opened.answer) return <RecordMissing title="Team member" fetched={opened} />;
  return <MemberForm member={opened.answer} />;
}
