import type { UserProfile } from '@tajhiz/contract';
import type { ComponentType, ReactNode } from 'react';
import { useProfile } from '@/api/account';
import { AccountGate } from './AccountGate';
import { LoadedFor } from './LoadedFor';

interface ProfileGateProps {
  title: string;
  screen: ComponentType<{ profile: UserProfile }>;
}

/** A private screen that is drawn from the profile. */
export function ProfileGate({ title, screen: Content }: ProfileGateProps): ReactNode {
  const query = useProfile();
  return (
    <AccountGate title={title}>
      <LoadedFor title={title} query={query}>
        {(profile) => <Content profile={profile} />}
      </LoadedFor>
    </AccountGate>
  );
}
